import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectLot } from '../../../store/reference/selectors';
import Card from '../../Card';
import { cornersOf, LotOutlines, MapCanvas, Pin } from '../../map';
import Section from '../../Section';
import Text from '../../Text';

export default function RecordPlace({ violation: { lot_id, lat, lng } }) {
  const lot = useSelector((state) => selectLot(state, lot_id));
  if (lat == null || lng == null) {
    return (
      <Section title="Place">
        <Text variant="secondary">The phone had no position when this was issued.</Text>
      </Section>
    );
  }

  const position = { lat, lng };
  return (
    <Section title="Place">
      <Card flush>
        <View style={styles.map}>
          <MapCanvas
            inPage
            label="Where it was issued"
            fit={[position, ...(lot ? cornersOf(lot.boundary) : [])]}
            fitKey={lot?.id}
          >
            <LotOutlines lots={lot ? [lot] : []} />
            <Pin position={position} label="The vehicle" size={22} />
          </MapCanvas>
        </View>
      </Card>
      <Text variant="caption" selectable>
        {lat.toFixed(6)}, {lng.toFixed(6)}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  map: { height: 240 },
});
