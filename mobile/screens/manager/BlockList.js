import { BLOCK_LIST_IMPORT } from '../../components/office/imports/importable';
import BlockDialog from '../../components/office/lists/BlockDialog';
import PeriodChip from '../../components/office/lists/PeriodChip';
import PlateListScreen from '../../components/office/lists/PlateListScreen';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useBlockEntriesInfiniteQuery, useRemoveBlockEntryMutation } from '../../store/office/lists';
import { vehicleName } from '../../utils/vehicleName';

const EMPTY = {
  icon: 'hand-left-outline',
  title: 'No blocked plates',
  message: 'Add or import the vehicles that must never be cited, such as your clients’.',
};

// A table cuts plain text short, and a row here opens nothing that would show the rest.
const wholeReason = (entry) => <Text variant="secondary">{entry.reason}</Text>;
const standing = (entry) => <PeriodChip until={entry.expires_at} />;

export default function BlockList({ route }) {
  const q = route.params?.q;
  const format = useFormat();
  const entries = useBlockEntriesInfiniteQuery({ q });
  const [removeEntry] = useRemoveBlockEntryMutation();
  const until = (entry) => entry.expires_at && format.dateTime(entry.expires_at);

  return (
    <PlateListScreen
      query={entries}
      search={q}
      columns={[
        { title: 'Plate', flex: 1.2, render: vehicleName },
        { title: 'Reason', flex: 2.5, render: wholeReason },
        { title: 'Until', flex: 1.4, render: (entry) => until(entry) ?? 'No end' },
        { title: 'Status', render: standing },
      ]}
      row={(entry) => ({
        icon: 'hand-left-outline',
        title: vehicleName(entry),
        subtitle: entry.expires_at ? `${entry.reason}\nUntil ${until(entry)}` : entry.reason,
        children: entry.expires_at && standing(entry),
      })}
      empty={EMPTY}
      noMatch="No entry matches"
      addLabel="Block a plate"
      AddDialog={BlockDialog}
      importing={BLOCK_LIST_IMPORT}
      nameOf={vehicleName}
      consequence="Officers will be able to cite this vehicle, unless another entry blocks it."
      onDelete={removeEntry}
    />
  );
}
