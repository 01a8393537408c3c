import { freshnessOf } from '@lotwarden/rules/tracking/freshness.js';
import { FlatList } from 'react-native';
import OfficerRow from './OfficerRow';
import { ageOf } from './officerStatus';

const keyOf = (officer) => officer.shift_id;

export default function OfficerList({ officers, now, header, empty, onPress, onLocate }) {
  return (
    <FlatList
      data={officers}
      keyExtractor={keyOf}
      tabIndex={0}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      renderItem={({ item }) => (
        <OfficerRow
          officer={item}
          freshness={freshnessOf(item.position, now)}
          age={ageOf(item.position, now)}
          onPress={onPress}
          onLocate={onLocate}
        />
      )}
    />
  );
}
