import { useCallback } from 'react';
import { FlatList } from 'react-native';
import OfficerRow from './OfficerRow';

const keyOf = (officer) => officer.shift_id;

export default function OfficerList({ officers, empty, onPress, onLocate }) {
  const renderItem = useCallback(
    ({ item }) => <OfficerRow officer={item} onPress={onPress} onLocate={onLocate} />,
    [onPress, onLocate],
  );
  return (
    <FlatList
      strictMode
      data={officers}
      keyExtractor={keyOf}
      tabIndex={0}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={empty}
      renderItem={renderItem}
    />
  );
}
