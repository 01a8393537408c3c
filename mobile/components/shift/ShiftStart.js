import { useState } from 'react';
import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { refreshReference } from '../../store/reference/refresh';
import { selectLots } from '../../store/reference/selectors';
import { startShift } from '../../store/shift/actions';
import { selectLatestShift } from '../../store/shift/selectors';
import Banner from '../Banner';
import Button from '../Button';
import Screen from '../Screen';
import LotChoice from './LotChoice';
import NoLots from './NoLots';
import ShiftEndNotice from './ShiftEndNotice';

// The app stores require this to be said before the system's own question about background location.
const WHEN = Platform.select({ web: 'while this page is open', default: 'also while the app is closed or not in use' });
const DISCLOSURE = `Your location is recorded ${WHEN}, until you end the shift. You and your manager see the same route and figures.`;

export default function ShiftStart() {
  const dispatch = useDispatch();
  const lots = useSelector(selectLots);
  const lastShift = useSelector(selectLatestShift);
  const [chosenId, setChosenId] = useState(null);
  const chosen = lots.length === 1 ? lots[0] : lots.find(({ id }) => id === (chosenId ?? lastShift?.lot_id));
  const refresh = () => dispatch(refreshReference());

  const { run, error, clearError } = useAction(async () => {
    if (!chosen) throw new Error('Choose your lot first.');
    try {
      await dispatch(startShift(chosen));
    } catch (refusal) {
      // The list may have offered a lot that is no longer this officer's.
      refresh();
      throw refusal;
    }
  });

  function choose(id) {
    setChosenId(id);
    clearError();
  }

  const footer = (
    <>
      {error ? <Banner tone="error" message={error.message} /> : null}
      <Button title="Start shift" icon="play" disabled={lots.length === 0} onPress={run} />
    </>
  );
  return (
    <Screen title="Start a shift" onRefresh={refresh} footer={footer}>
      <ShiftEndNotice shift={lastShift} linked />
      {lots.length === 0 ? (
        <NoLots />
      ) : (
        <>
          <Banner icon="navigate-outline" title="Tracked only on shift" message={DISCLOSURE} />
          <LotChoice lots={lots} chosen={chosen} lastLotId={lastShift?.lot_id} onChoose={choose} />
        </>
      )}
    </Screen>
  );
}
