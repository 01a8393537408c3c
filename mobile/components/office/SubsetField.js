import { useState } from 'react';
import { formatCount } from '../../utils/format';
import { matchesWords } from '../../utils/search';
import ChoiceField from '../form/ChoiceField';
import FieldFrame from '../form/FieldFrame';
import SwitchField from '../form/SwitchField';
import TextField from '../form/TextField';

/** More options than this are searched, since they would push the rest of the form out of sight. */
const MOST_OFFERED = 12;

/** All of `options`, now and later (null), or only the chosen ones (a list). */
export default function SubsetField({ label, allLabel, options, value, onChange, error }) {
  const [search, setSearch] = useState('');
  const all = value == null;
  const matches = matchesWords(search);
  const found = options.filter((option) => matches(option.label));
  const offered = found.slice(0, MOST_OFFERED);
  const unseen = found.slice(MOST_OFFERED).filter((option) => !value?.includes(option.value)).length;
  const hint = [
    value?.length === 0 && 'None is chosen.',
    found.length === 0 && search && 'Nothing matches.',
    unseen > 0 && `Search to reach ${formatCount(unseen)} more.`,
  ];

  return (
    <FieldFrame error={error}>
      <SwitchField label={allLabel} value={all} onChange={(on) => onChange(on ? null : [])} />
      {!all && options.length > MOST_OFFERED && (
        <TextField hideLabel label="Search by name" placeholder="Search by name" value={search} onChange={setSearch} />
      )}
      {!all && (
        <ChoiceField
          multiple
          label={label}
          options={options.filter((option) => offered.includes(option) || value.includes(option.value))}
          value={value}
          onChange={onChange}
          hint={hint.filter(Boolean).join(' ') || null}
        />
      )}
    </FieldFrame>
  );
}
