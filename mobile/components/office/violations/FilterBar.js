import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useIsWide } from '../../../hooks/useIsWide';
import { space } from '../../../theme';
import Button from '../../Button';
import Dialog from '../../Dialog';
import ChoiceField from '../../form/ChoiceField';
import SearchField from '../SearchField';
import Toolbar from '../Toolbar';
import FilterFields from './FilterFields';
import { FIELD_FILTERS, isFiltered, NO_FILTERS } from './filters';

const FIELD_WIDTH = 170;
const NEEDS_REVIEW = [{ value: 'any', label: 'Needs review' }];

/** On a phone the fields are behind a button, which counts those that are set. */
export default function FilterBar({ filters, onChange }) {
  const isWide = useIsWide();
  const [open, setOpen] = useState(false);
  const count = FIELD_FILTERS.filter((name) => filters[name]).length;

  return (
    <>
      <Toolbar>
        <SearchField label="Search plate or number" value={filters.q} onSearch={(q) => onChange({ q })} />
        <Toolbar>
          <ChoiceField
            multiple
            options={NEEDS_REVIEW}
            value={filters.flag ? ['any'] : []}
            onChange={([flag]) => onChange({ flag })}
          />
          {isWide ? null : (
            <Button
              compact
              variant="secondary"
              icon="options-outline"
              title={count ? `Filters (${count})` : 'Filters'}
              onPress={() => setOpen(true)}
            />
          )}
          {isFiltered(filters) ? (
            <Button compact variant="text" title="Clear" onPress={() => onChange(NO_FILTERS)} />
          ) : null}
        </Toolbar>
      </Toolbar>
      {isWide ? (
        <Toolbar style={styles.fields}>
          <FilterFields filters={filters} onChange={onChange} fieldStyle={styles.field} periodStyle={styles.period} />
        </Toolbar>
      ) : (
        <Dialog visible={open} title="Filters" onClose={() => setOpen(false)}>
          <FilterFields filters={filters} onChange={onChange} />
          <Button title="Show violations" onPress={() => setOpen(false)} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexBasis: FIELD_WIDTH },
  period: { flexDirection: 'row', gap: space.sm, flexGrow: 2, flexBasis: 2 * FIELD_WIDTH + space.sm },
});
