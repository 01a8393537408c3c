import { useState } from 'react';
import DeletableList from '../../components/office/lists/DeletableList';
import EventDialog from '../../components/office/lists/EventDialog';
import PeriodChip from '../../components/office/lists/PeriodChip';
import { zoneName } from '../../components/office/options';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useTimeZone } from '../../hooks/useTimeZone';
import { useEventsInfiniteQuery, useRemoveEventMutation } from '../../store/office/lists';
import { useAllLotsQuery } from '../../store/office/lots';

const standing = (event) => <PeriodChip from={event.starts_at} until={event.ends_at} />;

export default function Events({ navigation }) {
  const format = useFormat();
  const zone = useTimeZone();
  const events = useEventsInfiniteQuery({});
  const { data: lots } = useAllLotsQuery();
  const [removeEvent] = useRemoveEventMutation();
  const [adding, setAdding] = useState(false);
  const starts = (event) => format.dateTime(event.starts_at);
  const ends = (event) => format.dateTime(event.ends_at);
  const noLots = lots?.length === 0;

  return (
    <Screen layout="fill" action={noLots ? null : { icon: 'add', label: 'Add event', onPress: () => setAdding(true) }}>
      <DeletableList
        query={events}
        header={
          <Text variant="secondary">
            Nobody is cited in a lot during its event. {zone ? `Times are ${zoneName(zone)} time.` : ''}
          </Text>
        }
        columns={[
          { title: 'Event', flex: 1.8, render: (event) => event.name },
          { title: 'Lot', flex: 1.3, render: (event) => event.lot_name },
          { title: 'Starts', flex: 1.5, render: starts },
          { title: 'Ends', flex: 1.5, render: ends },
          { title: 'Status', render: standing },
        ]}
        row={(event) => ({
          title: event.name,
          subtitle: `${event.lot_name}\nFrom ${starts(event)}\nUntil ${ends(event)}`,
          children: standing(event),
        })}
        empty={{
          icon: 'calendar-outline',
          title: 'No events',
          message: noLots ? 'An event belongs to a lot, so add a lot first.' : 'Add a game, a market or a free day.',
          action: noLots ? { title: 'Add lot', onPress: () => navigation.navigate('LotEditor', { id: 'new' }) } : null,
        }}
        nameOf={(event) => event.name}
        consequence="Officers will be able to cite in this lot during that time."
        onDelete={removeEvent}
      />
      {adding && zone ? <EventDialog lots={lots ?? []} onClose={() => setAdding(false)} /> : null}
    </Screen>
  );
}
