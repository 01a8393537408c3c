import DataList from '../../components/DataList';
import ShiftFigures from '../../components/figures/ShiftFigures';
import { figureLines, useFigureColumns } from '../../components/productivity/figureRows';
import { rangeFrom, writeRange } from '../../components/productivity/ranges';
import RowTitle from '../../components/productivity/RowTitle';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useProductivityQuery, useShiftsInfiniteQuery } from '../../store/oversight';
import { countOf } from '../../utils/format';

/** The shifts behind a row or a bar of the Productivity screen. */
export default function ProductivityShifts({ navigation, route: { params = {} } }) {
  const format = useFormat();
  const today = format.day(useNow());
  const { lot_id, officer_id } = params;
  const filters = { ...rangeFrom(params, today), lot_id, officer_id };
  const query = useShiftsInfiniteQuery(filters);
  const report = useProductivityQuery(filters).currentData;
  const figureColumns = useFigureColumns((shift) => shift.figures);
  const names = [officer_id && report?.items[0]?.full_name, lot_id && report?.lots[0]?.name].filter(Boolean);

  function titleOf(shift) {
    const date = format.date(shift.started_at);
    const note = [!officer_id && date, format.hours(shift), !lot_id && shift.lot_name].filter(Boolean).join(' · ');
    return <RowTitle title={officer_id ? date : shift.full_name} note={note} figures={shift.figures} />;
  }

  const header = report?.totals.shifts > 0 && (
    <>
      <Text variant="secondary">
        {countOf(report.totals.shifts, 'shift')}, {writeRange(filters)}
      </Text>
      <ShiftFigures figures={report.totals} onPage />
    </>
  );

  return (
    <Screen layout="fill" title={names.join(' · ') || undefined}>
      <DataList
        query={query}
        row={(shift) => ({ title: titleOf(shift), subtitle: figureLines(shift.figures) })}
        columns={[{ title: 'Shift', flex: 2.4, render: titleOf }, ...figureColumns]}
        onPress={(shift) => navigation.navigate('OfficerDetail', { officer_id: shift.officer_id, shift_id: shift.id })}
        header={header}
        empty={{ icon: 'walk-outline', title: 'No shifts in this period', message: 'Go back to choose other dates.' }}
      />
    </Screen>
  );
}
