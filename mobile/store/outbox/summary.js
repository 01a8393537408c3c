import { createSelector } from '@reduxjs/toolkit';
import { outboxKinds } from '../../areas/stores';
import { selectIsOffline } from '../connection';
import { sendableEntries } from './plan';
import { selectOutbox } from './slice';

function stateOf(entry, { failures, sending }, sendable) {
  if (entry.refused) return 'refused';
  if (sending.includes(entry.id)) return 'sending';
  if (!sendable.has(entry)) return 'held';
  return failures[entry.id] && !failures[entry.id].offline ? 'failing' : 'waiting';
}

/** The queue as an officer reads it: a line for each entry, but one line for all routine entries of a kind. */
export const selectQueueLines = createSelector([selectOutbox], (outbox) => {
  const sendable = new Set(sendableEntries(outbox.entries, outboxKinds));
  const lines = new Map();
  for (const entry of outbox.entries) {
    const kind = outboxKinds[entry.kind];
    const id = kind?.quiet ? `${entry.kind}:${entry.refused?.message ?? ''}` : entry.id;
    if (!lines.has(id)) {
      lines.set(id, {
        id,
        label: kind?.label(entry.payload) ?? 'Saved by a newer version of the app',
        detail: kind?.detail?.(entry.payload),
        icon: kind?.icon,
        advice: kind?.refusalAdvice,
        quiet: Boolean(kind?.quiet),
        state: stateOf(entry, outbox, sendable),
        reason: (entry.refused ?? outbox.failures[entry.id])?.message,
        created_at: entry.created_at,
        entries: [],
      });
    }
    lines.get(id).entries.push(entry);
  }
  return [...lines.values()];
});

/** Routine entries come and go every few seconds, so they count only when they are stuck. */
export const selectQueueCounts = createSelector([selectQueueLines, selectIsOffline], (lines, offline) => ({
  refused: lines.filter(({ state }) => state === 'refused').length,
  waiting: lines.filter(({ state, quiet }) => state !== 'refused' && (!quiet || offline || state === 'failing')).length,
}));
