import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';
import { selectOwnTicket } from '../../store/tickets/selectors';
import { space } from '../../theme';
import ShiftFigures from '../figures/ShiftFigures';
import MapWithPanel from '../map/MapWithPanel';
import RouteMap from '../route/RouteMap';
import RouteNotices from '../route/RouteNotices';
import Section from '../Section';
import Text from '../Text';
import EndShiftButton from './EndShiftButton';
import OwnViolationRow from './OwnViolationRow';
import ShiftEndNotice from './ShiftEndNotice';
import SyncNotice from './SyncNotice';

/** An officer's shift on the map, over a panel with the manager's own figures and the violations, newest first. */
export default function OwnRoute({ route, picker }) {
  const { navigate } = useNavigation();
  const store = useStore();
  const [open, setOpen] = useState(false);
  // A ticket that is still on the phone opens with no signal, and can be printed again while it is open.
  const openViolation = useCallback(
    ({ id, client_uuid, status }) =>
      status === 'open' && selectOwnTicket(store.getState(), client_uuid)
        ? navigate('TicketPreview', { client_uuid })
        : navigate('ViolationRecord', { id }),
    [navigate, store],
  );
  const numbered = route.violations.map((violation, index) => ({ violation, order: index + 1 })).reverse();

  const header = (
    <View style={styles.padded}>
      <ShiftFigures figures={route.figures} />
      <SyncNotice />
      <ShiftEndNotice shift={route.shift} />
      {route.shift.ended_at ? <RouteNotices route={route} /> : null}
      <Section title="Violations issued">
        {numbered.length === 0 ? <Text variant="secondary">None in this shift.</Text> : null}
      </Section>
    </View>
  );

  return (
    <MapWithPanel
      name="figures and violations"
      open={open}
      onOpenChange={setOpen}
      heading={picker}
      renderMap={(insets) => <RouteMap route={route} insets={insets} onViolationPress={openViolation} />}
    >
      <FlatList
        data={numbered}
        keyExtractor={({ violation }) => violation.client_uuid}
        tabIndex={0}
        ListHeaderComponent={header}
        ListFooterComponent={<View style={styles.padded}>{route.shift.ended_at ? null : <EndShiftButton />}</View>}
        renderItem={({ item }) => <OwnViolationRow {...item} onPress={openViolation} />}
      />
    </MapWithPanel>
  );
}

const styles = StyleSheet.create({
  padded: { gap: space.md, padding: space.md },
});
