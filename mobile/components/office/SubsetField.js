import ChoiceField from '../form/ChoiceField';
import FieldFrame from '../form/FieldFrame';
import SwitchField from '../form/SwitchField';

/** All of `options`, now and later (null), or only the chosen ones (a list). */
export default function SubsetField({ label, allLabel, options, value, onChange, error }) {
  const all = value == null;
  return (
    <FieldFrame error={error}>
      <SwitchField label={allLabel} value={all} onChange={(on) => onChange(on ? null : [])} />
      {all ? null : (
        <ChoiceField
          multiple
          label={label}
          options={options}
          value={value}
          onChange={onChange}
          hint={value.length === 0 ? 'None is chosen.' : null}
        />
      )}
    </FieldFrame>
  );
}
