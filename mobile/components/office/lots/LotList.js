import { useAllLotsQuery } from '../../../store/office/lots';
import { countOf } from '../../../utils/format';
import { matchesWords } from '../../../utils/search';
import DataList from '../../DataList';

const zoneOf = (lot) => (lot.partner_zone_code ? `Zone ${lot.partner_zone_code}` : 'No partner zone');
const typesOf = (lot) => (lot.type_ids ? countOf(lot.type_ids.length, 'type') : 'Every type');

const COLUMNS = [
  { title: 'Lot', flex: 2, render: (lot) => lot.name },
  { title: 'Partner zone', render: (lot) => lot.partner_zone_code ?? 'None' },
  { title: 'Violation types', render: typesOf },
];

const EMPTY = { icon: 'shapes-outline', title: 'No lots yet', message: 'Add each place that your officers patrol.' };
const NO_MATCH = { icon: 'search-outline', title: 'No lot matches', message: 'Try part of its name or zone.' };

export default function LotList({ header, search, onOpen }) {
  const lots = useAllLotsQuery();
  const matches = matchesWords(search);
  return (
    <DataList
      query={lots}
      items={lots.data?.filter((lot) => matches(`${lot.name} ${lot.partner_zone_code ?? ''}`))}
      header={header}
      columns={COLUMNS}
      row={(lot) => ({ icon: 'shapes-outline', title: lot.name, subtitle: `${zoneOf(lot)} · ${typesOf(lot)}` })}
      onPress={onOpen}
      empty={search ? NO_MATCH : EMPTY}
    />
  );
}
