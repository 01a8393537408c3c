import { memo } from 'react';
import { useSelector } from 'react-redux';
import { selectLots } from '../store/reference/selectors';
import SelectField from './form/SelectField';

/** A choice of one lot or all, which is an undefined `value`. */
function LotFilter({ value, onChange, ...field }) {
  const lots = useSelector(selectLots);
  const options = [{ value: '', label: 'All lots' }, ...lots.map((lot) => ({ value: lot.id, label: lot.name }))];
  return (
    <SelectField
      label="Lot"
      options={options}
      value={value ?? ''}
      onChange={(id) => onChange(id || undefined)}
      {...field}
    />
  );
}

export default memo(LotFilter);
