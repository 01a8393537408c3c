import { formatDateTime } from '@lotwarden/rules/time.js';
import { useState } from 'react';
import ImportDialog from '../../components/office/imports/ImportDialog';
import { BLOCK_LIST_SAMPLE } from '../../components/office/imports/samples';
import BlockDialog from '../../components/office/lists/BlockDialog';
import DeletableList from '../../components/office/lists/DeletableList';
import ListTools from '../../components/office/lists/ListTools';
import PeriodChip from '../../components/office/lists/PeriodChip';
import { plateOf } from '../../components/office/options';
import Screen from '../../components/Screen';
import { useTimeZone } from '../../hooks/useTimeZone';
import { useBlockEntriesInfiniteQuery, useRemoveBlockEntryMutation } from '../../store/office/lists';

const EMPTY = {
  icon: 'hand-left-outline',
  title: 'No blocked plates',
  message: 'Add or import the vehicles that must never be cited, such as your clients’.',
};
const NO_MATCH = { icon: 'search-outline', title: 'No entry matches', message: 'Try part of the plate.' };

export default function BlockList({ navigation, route }) {
  const q = route.params?.q;
  const zone = useTimeZone();
  const entries = useBlockEntriesInfiniteQuery({ q });
  const [removeEntry] = useRemoveBlockEntryMutation();
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  const until = (entry) => entry.expires_at && formatDateTime(entry.expires_at, zone);
  const standing = (entry) => <PeriodChip until={entry.expires_at} />;

  return (
    <Screen layout="fill" action={{ icon: 'add', label: 'Block a plate', onPress: () => setDialog('add') }}>
      <DeletableList
        query={entries}
        header={
          <ListTools
            searchLabel="Search plates"
            search={q}
            onSearch={(text) => navigation.setParams({ q: text || undefined })}
            onImport={() => setDialog('import')}
          />
        }
        columns={[
          { title: 'Plate', flex: 1.2, render: plateOf },
          { title: 'Reason', flex: 2.5, render: (entry) => entry.reason },
          { title: 'Until', flex: 1.4, render: (entry) => until(entry) ?? 'No end' },
          { title: 'Status', render: standing },
        ]}
        row={(entry) => ({
          icon: 'hand-left-outline',
          title: plateOf(entry),
          subtitle: entry.expires_at ? `${entry.reason}\nUntil ${until(entry)}` : entry.reason,
          children: entry.expires_at && standing(entry),
        })}
        empty={q ? NO_MATCH : EMPTY}
        nameOf={plateOf}
        consequence="Officers will be able to cite this vehicle, unless another entry blocks it."
        onDelete={removeEntry}
      />
      {dialog === 'add' && zone ? <BlockDialog onClose={close} /> : null}
      {dialog === 'import' ? (
        <ImportDialog
          list="block-list"
          title="Import a block list"
          help="The file needs columns for plate, state and reason, and may have expires_at. Its rows are added to the list. If a row is bad, nothing is imported."
          sample={BLOCK_LIST_SAMPLE}
          onClose={close}
        />
      ) : null}
    </Screen>
  );
}
