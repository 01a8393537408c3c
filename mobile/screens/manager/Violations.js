import { formatMoney } from '@lotwarden/rules/money.js';
import { useWindowDimensions } from 'react-native';
import Banner from '../../components/Banner';
import DataList from '../../components/DataList';
import FilterBar from '../../components/office/violations/FilterBar';
import { isFiltered, queryOf } from '../../components/office/violations/filters';
import Standing from '../../components/office/violations/Standing';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useTimeZone } from '../../hooks/useTimeZone';
import { exportViolations, useViolationListInfiniteQuery } from '../../store/office/violations';
import { vehicleName } from '../../utils/vehicleName';

const EMPTY = {
  icon: 'receipt-outline',
  title: 'No violations yet',
  message: 'They appear here as soon as an officer issues one.',
};
const NO_MATCH = {
  icon: 'search-outline',
  title: 'No violation matches',
  message: 'Search by a plate’s first 3 characters or more, or by a number: 123 finds V-27-000123.',
};

/** In a narrower window the table leaves out the type, lot and officer, which the record still shows. */
const ROOMY_WINDOW = 1200;

const dueOf = (violation) => (violation.amount_due_cents ? formatMoney(violation.amount_due_cents) : '');
const standing = (violation) => <Standing violation={violation} />;

export default function Violations({ navigation, route }) {
  const filters = route.params ?? {};
  const format = useFormat();
  const zone = useTimeZone();
  const roomy = useWindowDimensions().width >= ROOMY_WINDOW;
  const query = queryOf(filters, zone);
  const violations = useViolationListInfiniteQuery(query);
  const exporting = useAction(() => exportViolations(query));
  const issued = (violation) => format.dateTime(violation.issued_at);

  return (
    <Screen layout="fill" action={{ icon: 'download-outline', label: 'Export CSV', onPress: () => exporting.run() }}>
      <DataList
        query={violations}
        header={
          <>
            <FilterBar filters={filters} onChange={navigation.setParams} />
            {exporting.busy ? <Banner icon="download-outline" message="Preparing the file…" /> : null}
            {exporting.error ? (
              <Banner tone="error" title="Could not export" message={exporting.error.message} />
            ) : null}
          </>
        }
        columns={[
          { title: 'Plate', flex: 1.2, render: vehicleName },
          { title: 'Number', flex: 1.15, render: (violation) => violation.number },
          { title: 'Issued', flex: 1.45, render: issued },
          { title: 'Type', flex: 1.4, needsRoom: true, render: (violation) => violation.type_label },
          { title: 'Lot', flex: 1.4, needsRoom: true, render: (violation) => violation.lot_name },
          { title: 'Officer', flex: 1.3, needsRoom: true, render: (violation) => violation.officer_name },
          { title: 'Status', flex: 1.3, render: standing },
          { title: 'Due', flex: 0.9, align: 'right', render: dueOf },
        ].filter((column) => roomy || !column.needsRoom)}
        row={(violation) => ({
          title: vehicleName(violation),
          subtitle: (
            <>
              <Text variant="secondary" numberOfLines={2}>
                {violation.type_label} · {violation.lot_name}
              </Text>
              <Text variant="secondary">
                {violation.number} · {issued(violation)}
              </Text>
            </>
          ),
          children: standing(violation),
          trailing: dueOf(violation),
        })}
        onPress={({ id }) => navigation.navigate('ViolationRecord', { id })}
        empty={isFiltered(filters) ? NO_MATCH : EMPTY}
      />
    </Screen>
  );
}
