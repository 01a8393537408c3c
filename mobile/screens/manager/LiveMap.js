import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import LiveView from '../../components/live/LiveView';
import { useLiveQuery } from '../../store/live';

export default function LiveMap({ navigation, route }) {
  // A tab stays mounted behind other screens, where redrawing it would only slow them.
  const query = useLiveQuery(undefined, { skip: !useIsFocused() });
  // Deferred, a push is drawn in slices between frames, and never holds up a drag or a key.
  return <LiveView query={useDeferredValue(query)} lotId={route.params?.lot_id} navigation={navigation} />;
}
