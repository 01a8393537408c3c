import Constants from 'expo-constants';
import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView from 'react-native-maps';
import { toCoordinate, toPosition } from './coordinates';
import { FIT_MARGIN, viewOf } from './view';

const EDGE_PADDING = { top: FIT_MARGIN, right: FIT_MARGIN, bottom: FIT_MARGIN, left: FIT_MARGIN };

/** Google's map view crashes an Android app that was built without a key, so it must never be mounted there. */
export const canDrawMap = () => Platform.OS !== 'android' || Boolean(Constants.expoConfig?.extra?.hasAndroidMapsKey);

/** The phone's own map. It brings its own streets, so the operator's tiles are for the web alone. */
export default function MapSurface({ ref, label, insets, onReady, onPress, onViewChange, children }) {
  const map = useRef(null);
  const size = useRef(null);
  const [loaded, setLoaded] = useState(false);

  useImperativeHandle(ref, () => ({
    show: (corners, animated) =>
      map.current.fitToCoordinates(corners.map(toCoordinate), { edgePadding: EDGE_PADDING, animated }),
  }));

  // Android can neither pad nor fit a map before it has both loaded and been measured.
  function handleLoad() {
    setLoaded(true);
    if (size.current) onReady();
  }

  function handleLayout({ nativeEvent }) {
    size.current = nativeEvent.layout;
    if (loaded) onReady();
  }

  function handleRegion(region) {
    if (size.current) onViewChange(viewOf(toPosition(region), region.longitudeDelta, size.current));
  }

  function handlePress({ nativeEvent }) {
    if (nativeEvent.action !== 'marker-press') onPress?.(toPosition(nativeEvent.coordinate));
  }

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={label}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      userInterfaceStyle="light"
      mapPadding={loaded ? { left: 0, right: 0, ...insets } : undefined}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      onLayout={handleLayout}
      onMapReady={handleLoad}
      onPress={handlePress}
      onRegionChangeComplete={handleRegion}
    >
      {children}
    </MapView>
  );
}
