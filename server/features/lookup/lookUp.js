import { amountDue } from '#rules/amounts.js';
import { blockAt } from '#rules/blocks.js';
import { DUPLICATE_WINDOW } from '#rules/statuses.js';
import { toInstant } from '#rules/time.js';
import { notFound } from '../../http/errors.js';
import { recentCitations, rowsOfLookup } from './query.js';

const toEntry = ({ label, ends_at }) => ({ reason: label, expires_at: ends_at });
const toEvent = ({ label, starts_at, ends_at }) => ({ name: label, starts_at, ends_at });

function countByState(violations) {
  const states = violations.map(({ state }) => state).sort();
  return [...new Set(states)].map((state) => ({ state, count: states.filter((other) => other === state).length }));
}

/** A vehicle's block, debt and recent tickets. It never waits for a partner. */
export async function lookUp(scope, { plate, state, lot_id = null }) {
  const now = scope.now();
  const rows = await scope.run(rowsOfLookup, { plate, state, lot_id, at: toInstant(now) });
  const rowsOf = (part) => rows.filter((row) => row.part === part);
  const [{ label: lotName, starts_at: newestSettled }] = rowsOf('facts');
  if (lot_id && lotName === null) throw notFound('lot');

  const owed = rowsOf('owed');
  const own = owed.filter((violation) => violation.state === state);
  const citedAt = [newestSettled, ...own.map(({ starts_at }) => starts_at)].filter(Boolean);
  const last_cited_at = citedAt.sort().at(-1) ?? null;
  const since = now - DUPLICATE_WINDOW;
  const isRecent = last_cited_at && Date.parse(last_cited_at) >= since;
  return {
    plate,
    state,
    block: blockAt({ entries: rowsOf('entry').map(toEntry), events: rowsOf('event').map(toEvent) }, now),
    open_violations: {
      count: own.length,
      total_due_cents: own.reduce((sum, violation) => sum + amountDue(violation, now), 0),
    },
    last_cited_at,
    other_states: countByState(owed.filter((violation) => violation.state !== state)),
    recent_citations: isRecent ? await scope.run(recentCitations, { plate, state, since: toInstant(since) }) : [],
  };
}
