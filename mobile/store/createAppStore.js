import { configureStore } from '@reduxjs/toolkit';
import { createTurns } from '../utils/createTurns';
import { api } from './api';
import { createPersistence, persistenceMiddleware } from './persistence';
import { createRootReducer } from './rootReducer';

export function createAppStore({ reducers, persist, outboxKinds }) {
  const persistence = createPersistence(persist);
  const extraArgument = { persistence, outboxKinds, inOutboxTurn: createTurns() };
  return configureStore({
    reducer: createRootReducer(reducers),
    // The development checks walk the whole state on each action, which a cached plate list makes too slow.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }).concat(
        api.middleware,
        persistenceMiddleware(persistence),
      ),
    devTools: __DEV__,
  });
}
