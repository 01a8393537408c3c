import { useState } from 'react';
import { StyleSheet } from 'react-native';
import DataList from '../../components/DataList';
import ShiftFigures from '../../components/figures/ShiftFigures';
import Charts from '../../components/productivity/Charts';
import ExportDialog from '../../components/productivity/ExportDialog';
import { figureLines, useFigureColumns } from '../../components/productivity/figureRows';
import { rangeFrom } from '../../components/productivity/ranges';
import ReportFilters from '../../components/productivity/ReportFilters';
import RowTitle from '../../components/productivity/RowTitle';
import Screen from '../../components/Screen';
import Segmented from '../../components/Segmented';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useIsWide } from '../../hooks/useIsWide';
import { useNow } from '../../hooks/useNow';
import { useProductivityQuery } from '../../store/oversight';
import { countOf } from '../../utils/format';

const GROUPINGS = {
  officer: {
    value: 'officer',
    label: 'By officer',
    title: 'Officer',
    list: 'items',
    id: 'officer_id',
    name: 'full_name',
  },
  lot: { value: 'lot', label: 'By lot', title: 'Lot', list: 'lots', id: 'lot_id', name: 'name' },
};

const NO_SHIFTS = {
  icon: 'stats-chart-outline',
  title: 'No shifts in this period',
  message: 'Choose other dates, or another lot or officer.',
};

export default function Productivity({ navigation, route: { params = {} } }) {
  const isWide = useIsWide();
  const today = useFormat().day(useNow());
  const [exporting, setExporting] = useState(false);
  const filters = { ...rangeFrom(params, today), lot_id: params.lot_id, officer_id: params.officer_id };
  const query = useProductivityQuery(filters);
  const report = query.currentData;
  const figureColumns = useFigureColumns((row) => row);
  const grouping = params.by === 'lot' ? GROUPINGS.lot : GROUPINGS.officer;

  const openShifts = (narrowing) => navigation.navigate('ProductivityShifts', { ...filters, ...narrowing });
  const titleOf = (row) => <RowTitle title={row[grouping.name]} note={countOf(row.shifts, 'shift')} figures={row} />;

  const header = (
    <>
      <ReportFilters filters={filters} today={today} onChange={(changes) => navigation.setParams(changes)} />
      {report?.totals.shifts > 0 && (
        <>
          <ShiftFigures figures={report.totals} onPage />
          <Charts report={report} range={filters} onOpenRange={openShifts} />
          <Segmented
            label="Rows"
            options={Object.values(GROUPINGS)}
            value={grouping.value}
            onChange={(by) => navigation.setParams({ by })}
            style={isWide && styles.grouping}
          />
        </>
      )}
    </>
  );

  return (
    <Screen layout="fill" action={{ icon: 'download-outline', label: 'Export CSV', onPress: () => setExporting(true) }}>
      <DataList
        query={query}
        items={report?.[grouping.list] ?? []}
        keyOf={(row) => row[grouping.id]}
        row={(row) => ({ title: titleOf(row), subtitle: figureLines(row) })}
        columns={[{ title: grouping.title, flex: 2.4, render: titleOf }, ...figureColumns]}
        onPress={(row) => openShifts({ [grouping.id]: row[grouping.id] })}
        header={header}
        empty={NO_SHIFTS}
        footer={
          report?.totals.shifts > 0 && (
            <Text variant="caption">
              Rows are in order of name and are never ranked by tickets, since some places forbid quotas.
            </Text>
          )
        }
      />
      {exporting && <ExportDialog filters={filters} firstChoice={grouping.value} onClose={() => setExporting(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grouping: { width: 260 },
});
