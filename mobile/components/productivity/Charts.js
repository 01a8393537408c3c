import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { space } from '../../theme';
import { FIGURES } from '../figures/catalogue';
import SelectField from '../form/SelectField';
import Segmented from '../Segmented';
import { barsByDay, barsByHour } from './bars';
import ChartCard from './ChartCard';

const MEASURES = ['active_s', 'distance_m', 'lookups', 'violations'].map((value) => ({
  value,
  label: FIGURES[value].label,
}));

export default function Charts({ report, range, onOpenRange }) {
  const isWide = useIsWide();
  const [measure, setMeasure] = useState(MEASURES[0].value);
  const { unit, bars } = barsByDay(report.days, range, measure);
  const choice = { label: 'Chart of', options: MEASURES, value: measure, onChange: setMeasure };
  const card = { measure, style: isWide && styles.half };
  return (
    <>
      {isWide ? <Segmented {...choice} style={styles.measures} /> : <SelectField {...choice} />}
      <View key={`${range.from} ${range.to}`} style={[styles.charts, isWide && styles.row]}>
        <ChartCard unit={unit} bars={bars} onOpen={onOpenRange} {...card} />
        <ChartCard unit="hour" bars={barsByHour(report, measure)} {...card} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  measures: { width: 480 },
  charts: { gap: space.lg },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
});
