import { STATUSES } from '@lotwarden/rules/statuses.js';
import { StyleSheet, View } from 'react-native';
import { useAllLotsQuery } from '../../../store/office/lots';
import { useTeamQuery } from '../../../store/office/team';
import { space } from '../../../theme';
import { STATUS_LOOKS } from '../../../utils/statusLooks';
import DateTimeField from '../../form/DateTimeField';
import SelectField from '../../form/SelectField';
import { optionsOf } from '../options';
import { isBackwards } from './filters';

const STATUS_OPTIONS = STATUSES.map((value) => ({
  value,
  label: STATUS_LOOKS[value].label,
}));

const orAny = (label, options) => [{ value: '', label }, ...options];

export default function FilterFields({ filters, onChange, fieldStyle, periodStyle }) {
  const { data: lots } = useAllLotsQuery();
  const { data: team } = useTeamQuery();
  const bind = (name) => ({
    value: filters[name] ?? '',
    onChange: (value) => onChange({ [name]: value || undefined }),
    style: fieldStyle,
  });
  return (
    <>
      <SelectField label="Status" options={orAny('Any status', STATUS_OPTIONS)} {...bind('status')} />
      <SelectField label="Lot" options={orAny('Any lot', optionsOf(lots))} {...bind('lot_id')} />
      <SelectField
        label="Officer"
        options={orAny('Any officer', optionsOf(team, 'full_name'))}
        {...bind('officer_id')}
      />
      <View style={[styles.period, periodStyle]}>
        <DateTimeField label="From" mode="date" {...bind('from')} />
        <DateTimeField
          label="To"
          mode="date"
          error={isBackwards(filters) ? 'It is before From.' : null}
          {...bind('to')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  period: { gap: space.lg },
});
