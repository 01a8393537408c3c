import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimeZone } from '../../hooks/useTimeZone';
import { useTeamQuery } from '../../store/office/team';
import { space } from '../../theme';
import SelectField from '../form/SelectField';
import LotFilter from '../LotFilter';
import { optionsOf, zoneName } from '../office/options';
import Text from '../Text';
import RangeDialog from './RangeDialog';
import { presetsOn, writeRange } from './ranges';

const CHOOSE = 'Choose dates…';

/** `onChange` gets only the filters that changed. */
export default function ReportFilters({ filters: { from, to, lot_id, officer_id }, today, onChange }) {
  const timeZone = useTimeZone();
  const [choosing, setChoosing] = useState(false);
  const { data: staff = [] } = useTeamQuery();
  const dates = writeRange({ from, to });
  const presets = presetsOn(today);
  const period = presets.find((preset) => preset.from === from && preset.to === to)?.label ?? dates;
  const periods = [...new Set([...presets.map(({ label }) => label), period, CHOOSE])];

  function choosePeriod(label) {
    const preset = presets.find((one) => one.label === label);
    if (preset) onChange({ from: preset.from, to: preset.to });
    else if (label === CHOOSE) setChoosing(true);
  }

  return (
    <View style={styles.filters}>
      <View style={styles.fields}>
        <SelectField
          hideLabel
          label="Period"
          options={periods.map((label) => ({ value: label, label }))}
          value={period}
          onChange={choosePeriod}
          style={styles.period}
        />
        <LotFilter hideLabel value={lot_id} onChange={(id) => onChange({ lot_id: id })} style={styles.field} />
        <SelectField
          hideLabel
          label="Officer"
          options={[{ value: '', label: 'All officers' }, ...optionsOf(staff, 'full_name')]}
          value={officer_id ?? ''}
          onChange={(id) => onChange({ officer_id: id || undefined })}
          style={styles.field}
        />
      </View>
      <Text variant="secondary">
        Shifts that began {dates}
        {timeZone ? `, ${zoneName(timeZone)} time` : ''}
      </Text>
      {choosing && <RangeDialog range={{ from, to }} onChange={onChange} onClose={() => setChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.sm },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  period: { flexGrow: 1, flexBasis: 260 },
  field: { flexGrow: 1, flexBasis: 150 },
});
