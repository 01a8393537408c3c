import { useNavigation } from '@react-navigation/native';
import { shallowEqual, useSelector } from 'react-redux';
import { selectIsOffline } from '../../store/connection';
import { selectQueueCounts } from '../../store/outbox/summary';
import Banner from '../Banner';
import RefusalNotice from './RefusalNotice';

/** Says when the figures on the phone are ahead of the manager's. `settled` is shown when they are not. */
export default function SyncNotice({ settled = null }) {
  const navigation = useNavigation();
  const { waiting, refused } = useSelector(selectQueueCounts, shallowEqual);
  const offline = useSelector(selectIsOffline);
  const action = { title: 'Queue', onPress: () => navigation.navigate('Queue') };
  if (refused > 0) return <RefusalNotice />;
  if (waiting > 0) {
    const message = 'It is safe on this phone and counted here. Open the app with a signal to send it.';
    return (
      <Banner tone="alert" icon="cloud-upload-outline" title="Not all sent yet" message={message} action={action} />
    );
  }
  return offline ? <Banner icon="cloud-offline-outline" message="Worked out from what this phone holds." /> : settled;
}
