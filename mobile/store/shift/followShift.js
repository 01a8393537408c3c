import { AppState } from 'react-native';
import { keepFresh } from '../reference/keepFresh';
import { watchState } from '../watchState';
import { refreshShifts } from './actions';
import { selectOpenShift, selectShiftRecordedHere } from './selectors';
import { steerTracking } from './steer';

// Location can be switched off from the quick settings, which the app is never told of.
const CHECK_EVERY_MS = 5000;

/** While the app is open, keeps the shift in step with the server, and tracking in step with the shift. */
export function followShift(store) {
  const steer = () => store.dispatch(steerTracking());
  const resume = () => store.dispatch(steerTracking({ restart: true }));
  const timer = setInterval(() => AppState.currentState === 'background' || steer(), CHECK_EVERY_MS);
  const appState = AppState.addEventListener('change', (state) => state === 'active' && resume());
  const stops = [
    keepFresh(store, refreshShifts, [(state) => selectOpenShift(state)?.id]),
    watchState(store, (state) => selectShiftRecordedHere(state)?.id, steer),
  ];
  resume();
  return () => {
    clearInterval(timer);
    appState.remove();
    stops.forEach((stop) => stop());
    // This stops tracking after a sign-out, and leaves it on when Android only tears the screens down.
    steer();
  };
}
