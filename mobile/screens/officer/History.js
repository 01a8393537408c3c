import { vehicleQuery } from '@lotwarden/rules/schemas/vehicles.js';
import { formatMoney } from '@lotwarden/rules/money.js';
import { isUnresolved } from '@lotwarden/rules/statuses.js';
import { formatDateTime } from '@lotwarden/rules/time.js';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { serverNow } from '../../api/clock';
import Banner from '../../components/Banner';
import DataList from '../../components/DataList';
import Screen from '../../components/Screen';
import Segmented from '../../components/Segmented';
import StatusChip from '../../components/StatusChip';
import Text from '../../components/Text';
import PrintButtons from '../../components/tickets/PrintButtons';
import { historyDocument, INCOMPLETE } from '../../documents/historyDocument';
import { selectLots, selectOperator, selectTypes } from '../../store/reference/selectors';
import { useHistoryQuery, withOwnTickets } from '../../store/tickets/history';
import { selectOwnTickets, shownStatus } from '../../store/tickets/selectors';
import { vehicleName } from '../../utils/vehicleName';

export default function History({ navigation, route: { params = {} } }) {
  const vehicle = vehicleQuery.safeParse(params).data;
  const query = useHistoryQuery(vehicle ?? skipToken);
  const ownTickets = useSelector(selectOwnTickets);
  const operator = useSelector(selectOperator);
  const types = useSelector(selectTypes);
  const lots = useSelector(selectLots);
  const [onlyOpen, setOnlyOpen] = useState(Boolean(params.only_open));

  const history = query.currentData;
  const complete = Boolean(history?.complete && !query.error);
  const violations = (history ? withOwnTickets(history, ownTickets, vehicle) : []).map((item) => ({
    type_label: types.find(({ id }) => id === item.type_id)?.label ?? 'Violation',
    lot_name: lots.find(({ id }) => id === item.lot_id)?.name,
    ...item,
  }));
  const unresolved = violations.filter(isUnresolved);
  const makeDocument = () => historyDocument({ vehicle, violations, complete, operator, now: serverNow() });

  function open({ id, client_uuid }) {
    const own = ownTickets.some((ticket) => ticket.client_uuid === client_uuid && !(ticket.synced && complete));
    return own
      ? () => navigation.navigate('TicketPreview', { client_uuid })
      : id && (() => navigation.navigate('ViolationRecord', { id }));
  }

  const header = vehicle && (
    <>
      <Text variant="plate">{vehicleName(vehicle)}</Text>
      {history?.complete === false ? <Banner tone="alert" icon="cloud-offline-outline" message={INCOMPLETE} /> : null}
      {violations.length > 0 ? (
        <Segmented
          label="Show"
          value={onlyOpen}
          onChange={setOnlyOpen}
          options={[
            { value: false, label: `All (${violations.length})` },
            { value: true, label: `Unresolved (${unresolved.length})` },
          ]}
        />
      ) : null}
    </>
  );

  return (
    <Screen
      layout="fill"
      footer={violations.length > 0 && operator && <PrintButtons title="Print history" makeDocument={makeDocument} />}
    >
      <DataList
        query={vehicle ? query : undefined}
        items={onlyOpen ? unresolved : violations}
        keyOf={({ number }) => number}
        header={header}
        empty={{
          icon: 'documents-outline',
          title: !vehicle
            ? 'That is not a plate'
            : onlyOpen && violations.length > 0
              ? 'Nothing unresolved'
              : 'No violations found',
          message: 'Go back to look up another plate.',
        }}
        row={(item) => ({
          title: item.type_label,
          subtitle: `${item.number}\n${formatDateTime(item.issued_at, operator?.timezone)}`,
          trailing: (
            <>
              <StatusChip status={shownStatus(item)} style={{ alignSelf: 'flex-end', marginBottom: 4 }} />
              {isUnresolved(item) ? <Text variant="strong">{formatMoney(item.amount_due_cents)}</Text> : null}
            </>
          ),
          onPress: open(item),
        })}
      />
    </Screen>
  );
}
