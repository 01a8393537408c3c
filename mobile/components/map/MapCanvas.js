import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import MapSurface, { canDrawMap } from '../../device/map/MapSurface';
import { boundsOf } from '../../device/map/view';
import { useSteadyCallback } from '../../hooks/useSteadyCallback';
import { selectOperator } from '../../store/reference/selectors';
import { colors } from '../../theme';
import EmptyState from '../EmptyState';
import { MapViewContext } from './gather';
import MapControls from './MapControls';

const NO_INSETS = { top: 0, bottom: 0 };

/**
 * A map that fills its parent, with Area, Line and Pin layers as children. It frames the positions in `fit` when there
 * first are some and whenever `fitKey` changes, and otherwise stays where the user put it. `insets` are the heights
 * that bars cover. A map `inPage` leaves the mouse wheel to the page. The ref has `fitTo(positions)`.
 */
export default function MapCanvas({ ref, label, fit = [], fitKey, insets = NO_INSETS, inPage, onPress, children }) {
  const operator = useSelector(selectOperator);
  const surface = useRef(null);
  const [ready, setReady] = useState(false);
  const [view, setView] = useState(null);
  const tileUrl = Platform.OS === 'web' ? operator?.tile_url : null;
  const canFit = fit.length > 0;

  function show(positions, animated) {
    if (ready && positions.length > 0) surface.current.show(boundsOf(positions), animated);
  }

  const refit = useSteadyCallback(() => show(fit, true));
  const zoomBy = useSteadyCallback((steps) => surface.current.zoomBy(steps));
  const handled = useRef(false);

  function noteHandling() {
    handled.current = true;
    return false;
  }

  useImperativeHandle(ref, () => ({
    fitTo(positions) {
      noteHandling();
      show(positions, true);
    },
  }));

  const frame = useEffectEvent(() => show(fit, false));
  useEffect(() => {
    handled.current = false;
    frame();
  }, [ready, canFit, fitKey]);
  // Bars are measured after the first frame, and grow with what they hold.
  useEffect(() => {
    if (!handled.current) frame();
  }, [insets.top, insets.bottom]);

  if (!canDrawMap()) {
    return (
      <View style={[styles.canvas, styles.missing, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <EmptyState
          icon="map-outline"
          title="No map in this build"
          message="It was built without a Google Maps key. The web console shows the map."
        />
      </View>
    );
  }

  return (
    <View style={styles.canvas} onStartShouldSetResponderCapture={noteHandling}>
      <MapViewContext value={view}>
        <MapSurface
          ref={surface}
          label={label}
          insets={insets}
          inPage={inPage}
          tileUrl={tileUrl}
          onReady={() => setReady(true)}
          onPress={onPress}
          onViewChange={setView}
        >
          {children}
        </MapSurface>
      </MapViewContext>
      <MapControls
        bottom={insets.bottom}
        metresPerPoint={view?.metresPerPoint}
        credit={tileUrl ? operator.tile_attribution : null}
        onFit={canFit ? refit : null}
        onZoom={zoomBy}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: colors.strip },
  missing: { justifyContent: 'center' },
});
