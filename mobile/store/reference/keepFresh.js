import { AppState } from 'react-native';
import { selectIsOffline } from '../connection';
import { watchState } from '../watchState';

const EVERY_MS = 60_000;

/**
 * Dispatches `refresh()` now, each minute while online, when the link or the app comes back, and whenever
 * one of the selectors in `triggers` gives something new. Returns the function that stops it.
 */
export function keepFresh(store, refresh, triggers = []) {
  const run = () => store.dispatch(refresh());
  const runIfOnline = () => selectIsOffline(store.getState()) || run();
  const timer = setInterval(() => AppState.currentState === 'background' || runIfOnline(), EVERY_MS);
  const appState = AppState.addEventListener('change', (state) => state === 'active' && runIfOnline());
  const watches = [selectIsOffline, ...triggers].map((select) => watchState(store, select, runIfOnline));
  run();
  return () => {
    clearInterval(timer);
    appState.remove();
    watches.forEach((stop) => stop());
  };
}
