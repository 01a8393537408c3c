import { formatMoney } from '@lotwarden/rules/money.js';
import { useAllTypesQuery } from '../../../store/office/lots';
import Chip from '../../Chip';
import DataList from '../../DataList';

const RETIRED = <Chip icon="archive-outline" label="Retired" />;

const COLUMNS = [
  { title: 'Violation type', flex: 3, render: (type) => type.label },
  { title: 'Code', render: (type) => type.code },
  { title: 'Status', render: (type) => (type.active ? 'In use' : RETIRED) },
  { title: 'Fine', align: 'right', render: (type) => formatMoney(type.fine_cents) },
];

export default function TypeList({ header, onOpen }) {
  return (
    <DataList
      query={useAllTypesQuery()}
      header={header}
      columns={COLUMNS}
      row={(type) => ({
        icon: 'pricetag-outline',
        tone: type.active ? undefined : 'neutral',
        title: type.label,
        subtitle: `${type.code} · ${formatMoney(type.fine_cents)}`,
        trailing: type.active ? null : RETIRED,
      })}
      onPress={onOpen}
      empty={{
        icon: 'pricetag-outline',
        title: 'No violation types yet',
        message: 'Add what officers can cite for, each with its fine.',
      }}
    />
  );
}
