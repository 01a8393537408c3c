import { useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { currentPosition } from '../../../device/location';
import { selectOperator } from '../../../store/reference/selectors';
import { colors, radii } from '../../../theme';
import Banner from '../../Banner';
import Button from '../../Button';
import FieldFrame from '../../form/FieldFrame';
import { Area, cornersOf, LotOutlines, MapCanvas, Pin } from '../../map';
import Text from '../../Text';
import Toolbar from '../Toolbar';
import CoordinatesDialog from './CoordinatesDialog';
import { useBoundaryDrawing } from './useBoundaryDrawing';

const NO_POSITION = 'Your position is not available. Allow location for this app, or type the corners.';
const NO_BEARINGS =
  'Start from where you stand, or type the corners’ coordinates. To draw over streets, an admin adds a map tile address in Settings.';

/** Draws a GeoJSON polygon. `neighbours` are the other lots, which give bearings on a map without tiles. */
export default function BoundaryField({ value, onChange, error, neighbours }) {
  const drawing = useBoundaryDrawing(value, onChange);
  const [typing, setTyping] = useState(false);
  const [lost, setLost] = useState(false);
  // The map stays put while corners are tapped in, and moves only to what arrives from elsewhere.
  const [framed, setFramed] = useState(0);
  const { corners, selected } = drawing;
  // The map takes the drags made on it, so some of the form must always show around it to scroll by.
  const height = Math.min(380, useWindowDimensions().height * 0.45);
  const hasStreets = Boolean(useSelector(selectOperator)?.tile_url) || Platform.OS !== 'web';
  // A bare grid says nothing of where on Earth a tap would land.
  const hasBearings = hasStreets || corners.length > 0 || neighbours.length > 0;

  function help() {
    if (corners.length > 0) return `Drag a corner to move it. Tap the map to add one after corner ${selected + 1}.`;
    return hasBearings ? 'Tap the map at each corner in turn, or start from where you stand.' : NO_BEARINGS;
  }

  const reframing = (edit) => (input) => {
    edit(input);
    setFramed(framed + 1);
  };

  const fromPosition = (edit) => async () => {
    const position = await currentPosition({ ask: true });
    setLost(!position);
    if (position) reframing(edit)(position);
  };

  const tool = (title, icon, onPress) => <Button compact variant="secondary" {...{ title, icon, onPress }} />;

  return (
    <FieldFrame label="Boundary" error={error && !value ? 'Draw the boundary, with three corners or more.' : error}>
      <Text variant="secondary">{help()}</Text>
      {hasBearings && (
        <View style={[styles.map, { height }]}>
          <MapCanvas
            inPage
            label="Boundary map"
            fit={corners.length > 0 ? corners : neighbours.flatMap((lot) => cornersOf(lot.boundary))}
            fitKey={framed}
            onPress={drawing.add}
          >
            <LotOutlines lots={neighbours} />
            {corners.length > 1 ? <Area geometry={value} color={colors.headerEnd} /> : null}
            {corners.map((corner, index) => (
              <Pin
                key={index}
                position={corner}
                label={`Corner ${index + 1}`}
                text={String(index + 1)}
                color={index === selected ? colors.brand : colors.headerEnd}
                layer={index === selected ? 2 : 1}
                onPress={() => drawing.select(index)}
                onDragEnd={(position) => drawing.move(index, position)}
              />
            ))}
          </MapCanvas>
        </View>
      )}
      {lost ? <Banner tone="alert" message={NO_POSITION} /> : null}
      <Toolbar>
        {drawing.undo ? tool('Undo', 'arrow-undo', drawing.undo) : null}
        {corners.length > 0 ? tool(`Remove corner ${selected + 1}`, 'trash-outline', drawing.removeSelected) : null}
        {corners.length === 0 ? tool('Square around me', 'scan-outline', fromPosition(drawing.squareAround)) : null}
        {tool('Corner at my position', 'locate-outline', fromPosition(drawing.add))}
        {tool('Type or paste', 'create-outline', () => setTyping(true))}
        {corners.length > 0 ? (
          <Button compact variant="text" title="Start again" onPress={() => drawing.replace(null)} />
        ) : null}
      </Toolbar>
      {typing ? (
        <CoordinatesDialog boundary={value} onChange={reframing(drawing.replace)} onClose={() => setTyping(false)} />
      ) : null}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', borderRadius: radii.card, borderWidth: 1, borderColor: colors.outline },
});
