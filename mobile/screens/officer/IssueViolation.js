import { vehicleQuery } from '@lotwarden/rules/schemas/vehicles.js';
import { useSelector } from 'react-redux';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import TicketForm from '../../components/tickets/TicketForm';
import { selectTypesOfLot } from '../../store/reference/selectors';
import { selectOpenShift } from '../../store/shift/selectors';
import { draftKey } from '../../store/tickets/drafts';

function obstacleTo({ shift, vehicle, types }) {
  if (!shift) return { title: 'No shift is open', message: 'Start a shift to issue a violation.' };
  if (!vehicle) return { title: 'No vehicle chosen', message: 'Look up a plate first.' };
  if (types.length > 0) return null;
  return { title: 'No violation types', message: `Ask a manager to add one for ${shift.lot_name} under Lots & rules.` };
}

export default function IssueViolation({ navigation, route: { params = {} } }) {
  const shift = useSelector(selectOpenShift);
  const types = useSelector((state) => selectTypesOfLot(state, shift?.lot_id));
  const vehicle = params.no_plate ? { no_plate: true } : vehicleQuery.safeParse(params).data;
  const obstacle = obstacleTo({ shift, vehicle, types });

  if (obstacle) {
    return (
      <Screen>
        <EmptyState
          icon="receipt-outline"
          {...obstacle}
          action={{ title: 'Go to Patrol', onPress: () => navigation.navigate('Patrol') }}
        />
      </Screen>
    );
  }
  const key = draftKey(shift.id, vehicle);
  const { override_reason } = params;
  return (
    <TicketForm
      key={key}
      draftKey={key}
      shift={shift}
      vehicle={{ ...vehicle, ...(override_reason && { override_reason }) }}
      types={types}
    />
  );
}
