import { useAllLotsQuery } from '../../../store/office/lots';
import { countOf } from '../../../utils/format';
import DataList from '../../DataList';

const zoneOf = (lot) => (lot.partner_zone_code ? `Zone ${lot.partner_zone_code}` : 'No partner zone');
const typesOf = (lot) => (lot.type_ids ? countOf(lot.type_ids.length, 'type') : 'Every type');

const COLUMNS = [
  { title: 'Lot', flex: 2, render: (lot) => lot.name },
  { title: 'Partner zone', render: (lot) => lot.partner_zone_code ?? 'None' },
  { title: 'Violation types', render: typesOf },
];

export default function LotList({ header, onOpen }) {
  return (
    <DataList
      query={useAllLotsQuery()}
      header={header}
      columns={COLUMNS}
      row={(lot) => ({ icon: 'shapes-outline', title: lot.name, subtitle: `${zoneOf(lot)} · ${typesOf(lot)}` })}
      onPress={onOpen}
      empty={{ icon: 'shapes-outline', title: 'No lots yet', message: 'Add each place that your officers patrol.' }}
    />
  );
}
