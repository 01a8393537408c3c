import { PERMITS_IMPORT } from '../../components/office/imports/importable';
import PeriodChip from '../../components/office/lists/PeriodChip';
import PermitDialog from '../../components/office/lists/PermitDialog';
import PlateListScreen from '../../components/office/lists/PlateListScreen';
import { describeZone } from '../../components/office/lists/zones';
import { useFormat } from '../../hooks/useFormat';
import { usePermitsInfiniteQuery, useRemovePermitMutation } from '../../store/office/lists';
import { useAllLotsQuery } from '../../store/office/lots';
import { vehicleName } from '../../utils/vehicleName';

const EMPTY = {
  icon: 'card-outline',
  title: 'No permits',
  message: 'Add or import your monthly permits, and officers will see them at each lookup.',
};

const standing = (permit) => <PeriodChip from={permit.valid_from} until={permit.valid_until} />;

export default function Permits({ route }) {
  const q = route.params?.q;
  const format = useFormat();
  const permits = usePermitsInfiniteQuery({ q });
  const { data: lots } = useAllLotsQuery();
  const [removePermit] = useRemovePermitMutation();
  const placeOf = ({ zone }) => (zone && !lots ? `Zone ${zone}` : describeZone(zone, lots));
  const firstDay = (permit) => format.date(permit.valid_from);
  // A permit that ends at midnight was last good on the day before.
  const lastDay = ({ valid_until }) => (valid_until ? format.date(Date.parse(valid_until) - 1) : 'No end');

  return (
    <PlateListScreen
      query={permits}
      search={q}
      columns={[
        { title: 'Plate', flex: 1.2, render: vehicleName },
        { title: 'Good in', flex: 2, render: placeOf },
        { title: 'First day', render: firstDay },
        { title: 'Last day', render: lastDay },
        { title: 'Status', render: standing },
      ]}
      row={(permit) => ({
        icon: 'card-outline',
        title: vehicleName(permit),
        subtitle: `${placeOf(permit)}\n${firstDay(permit)} – ${lastDay(permit)}`,
        children: standing(permit),
      })}
      empty={EMPTY}
      noMatch="No permit matches"
      addLabel="Add permit"
      AddDialog={PermitDialog}
      importing={PERMITS_IMPORT}
      nameOf={(permit) => `the permit of ${vehicleName(permit)}`}
      consequence="Lookups will no longer show it, so the vehicle may be cited."
      onDelete={removePermit}
    />
  );
}
