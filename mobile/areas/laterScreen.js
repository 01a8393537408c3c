import { useSelector } from 'react-redux';
import EmptyState from '../components/EmptyState';
import Loading from '../components/Loading';
import Screen from '../components/Screen';
import { restartApp } from '../device/crashes';
import { selectIsOffline } from '../store/connection';
import { useLater } from './useLater';

const NO_SIGNAL = { message: 'It opens by itself when there is a signal. Lookups and tickets work meanwhile.' };
// The server may have been updated since this page opened.
const NOT_SERVED = { message: 'Nothing that you saved is lost.', action: { title: 'Reload', onPress: restartApp } };

/** The screen of this name in later.js, with a stand-in until that has arrived. */
export const laterScreen = (name) =>
  function LaterScreen(props) {
    const { Part, failed } = useLater(name);
    const why = useSelector((state) => failed && (selectIsOffline(state) ? NO_SIGNAL : NOT_SERVED));
    if (Part) return <Part {...props} />;
    return (
      <Screen>
        {why ? <EmptyState icon="cloud-offline-outline" title="This screen is not here yet" {...why} /> : <Loading />}
      </Screen>
    );
  };
