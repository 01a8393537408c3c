import { judgePlate } from '@lotwarden/rules/verdict.js';
import { createSelector } from '@reduxjs/toolkit';
import { selectLots, selectOperator, selectTypes } from '../reference/selectors';
import { selectUser } from '../session';
import { selectOwnTickets } from '../tickets/selectors';
import { bestAnswer } from './answers';

const RECENT_VEHICLES = 8;
const RECENT_STATES = 3;

const selectHistory = (state) => state.lookups.history;
export const selectLookup = (state) => state.plateResult;

export const selectLookupsOfShift = createSelector([selectHistory, (_, shiftId) => shiftId], (history, shiftId) =>
  history.filter(({ shift_id }) => shift_id === shiftId),
);

/** The latest lookup of each of the last few vehicles, newest first. */
export const selectRecentLookups = createSelector([selectHistory], (history) => {
  const latest = new Map();
  for (const lookup of [...history].reverse()) {
    const key = `${lookup.state} ${lookup.plate}`;
    if (!latest.has(key) && latest.size < RECENT_VEHICLES) latest.set(key, lookup);
  }
  return [...latest.values()];
});

/** The operator's own state, or else the one looked up most. Empty when there is neither: a guess could miss a block. */
export const selectUsualState = createSelector([selectOperator, selectHistory], (operator, history) => {
  if (operator?.default_state) return operator.default_state;
  const counts = new Map();
  for (const { state } of history) counts.set(state, (counts.get(state) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0] ?? '';
});

/** The usual state and then the latest others. */
export const selectRecentStates = createSelector([selectUsualState, selectHistory], (usual, history) =>
  [...new Set([usual, ...history.map(({ state }) => state).reverse()])].filter(Boolean).slice(0, RECENT_STATES),
);

/** What it takes to put an answer into words, and to add this phone's tickets to it. */
export const selectSurroundings = createSelector(
  [selectOperator, selectLots, selectTypes, selectOwnTickets, selectUser],
  (operator, lots, types, tickets, user) => ({ operator, lots, types, tickets, officerId: user?.id }),
);

/** The lookup on screen as it stands at `now`, or null until the phone or the server has answered. */
export const selectPlateResult = createSelector(
  [selectLookup, selectSurroundings, (_, now) => now],
  (lookup, surroundings, now) => {
    if (!lookup?.phone && !lookup?.server) return null;
    const answer = bestAnswer(lookup, surroundings, now);
    return { ...lookup, answer, judgement: judgePlate({ ...lookup, ...answer }, now) };
  },
);
