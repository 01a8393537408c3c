import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import TextField from '../form/TextField';
import LotFilter from '../LotFilter';

function LiveFilters({ lotId, search, onLot, onSearch }) {
  return (
    <View style={styles.filters}>
      <TextField
        hideLabel
        label="Find an officer"
        placeholder="Find an officer"
        autoCorrect={false}
        returnKeyType="search"
        value={search}
        onChange={onSearch}
        style={styles.field}
      />
      <LotFilter hideLabel value={lotId} onChange={onLot} style={styles.field} />
    </View>
  );
}

export default memo(LiveFilters);

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, padding: space.sm, paddingTop: 0 },
  field: { flexGrow: 1, flexBasis: 160 },
});
