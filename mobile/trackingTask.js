import { onLocations } from './device/location';
import { store, storeReady } from './store';
import { takeLocations } from './store/shift/tracking';

// The system may start the app for this alone, with no screen mounted and nothing yet in memory.
onLocations(async (locations) => {
  await storeReady();
  await store.dispatch(takeLocations(locations));
});
