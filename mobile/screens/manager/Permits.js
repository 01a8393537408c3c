import { formatDate } from '@lotwarden/rules/time.js';
import { useState } from 'react';
import ImportDialog from '../../components/office/imports/ImportDialog';
import { PERMITS_SAMPLE } from '../../components/office/imports/samples';
import DeletableList from '../../components/office/lists/DeletableList';
import ListTools from '../../components/office/lists/ListTools';
import PeriodChip from '../../components/office/lists/PeriodChip';
import PermitDialog from '../../components/office/lists/PermitDialog';
import { plateOf } from '../../components/office/options';
import Screen from '../../components/Screen';
import { useTimeZone } from '../../hooks/useTimeZone';
import { usePermitsInfiniteQuery, useRemovePermitMutation } from '../../store/office/lists';

const EMPTY = {
  icon: 'card-outline',
  title: 'No permits',
  message: 'Add or import your monthly permits, and officers will see them at each lookup.',
};
const NO_MATCH = { icon: 'search-outline', title: 'No permit matches', message: 'Try part of the plate.' };

const placeOf = (permit) => (permit.zone ? `Zone ${permit.zone}` : 'Every lot');
const standing = (permit) => <PeriodChip from={permit.valid_from} until={permit.valid_until} />;

export default function Permits({ navigation, route }) {
  const q = route.params?.q;
  const timeZone = useTimeZone();
  const permits = usePermitsInfiniteQuery({ q });
  const [removePermit] = useRemovePermitMutation();
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  const firstDay = (permit) => formatDate(permit.valid_from, timeZone);
  // A permit that ends at midnight was last good on the day before.
  const lastDay = ({ valid_until }) => (valid_until ? formatDate(Date.parse(valid_until) - 1, timeZone) : 'No end');

  return (
    <Screen layout="fill" action={{ icon: 'add', label: 'Add permit', onPress: () => setDialog('add') }}>
      <DeletableList
        query={permits}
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
          { title: 'Good in', render: placeOf },
          { title: 'First day', render: firstDay },
          { title: 'Last day', render: lastDay },
          { title: 'Status', render: standing },
        ]}
        row={(permit) => ({
          icon: 'card-outline',
          title: plateOf(permit),
          subtitle: `${placeOf(permit)}\n${firstDay(permit)} – ${lastDay(permit)}`,
          children: standing(permit),
        })}
        empty={q ? NO_MATCH : EMPTY}
        nameOf={(permit) => `the permit of ${plateOf(permit)}`}
        consequence="Lookups will no longer show it, so the vehicle may be cited."
        onDelete={removePermit}
      />
      {dialog === 'add' && timeZone ? <PermitDialog onClose={close} /> : null}
      {dialog === 'import' ? (
        <ImportDialog
          list="permits"
          title="Import permits"
          help="The file needs columns for plate, valid_from and valid_until, and may have state and zone. A permit with the same plate, state, zone and start is replaced. If a row is bad, nothing is imported."
          sample={PERMITS_SAMPLE}
          onClose={close}
        />
      ) : null}
    </Screen>
  );
}
