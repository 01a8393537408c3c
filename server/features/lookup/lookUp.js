import { amountDue } from '#rules/amounts.js';
import { blockAt } from '#rules/blocks.js';
import { DUPLICATE_WINDOW, isUnresolved } from '#rules/statuses.js';
import { toInstant } from '#rules/time.js';
import { notFound } from '../../http/errors.js';
import { rowsOfLookup } from './query.js';

const toEntry = ({ label, ends_at }) => ({ reason: label, expires_at: ends_at });
const toEvent = ({ label, starts_at, ends_at }) => ({ name: label, starts_at, ends_at });
const toCitation = ({ number, client_uuid, type_id, lot_id, officer_id, label, issued_at }) => ({
  number,
  client_uuid,
  type_id,
  lot_id,
  officer_id,
  officer_name: label,
  issued_at,
});

function countByState(violations) {
  const states = violations.map(({ state }) => state).sort();
  return [...new Set(states)].map((state) => ({ state, count: states.filter((other) => other === state).length }));
}

/** A vehicle's block, debt and recent tickets. It never waits for a partner. */
export async function lookUp(scope, { plate, state, lot_id = null }) {
  const now = scope.now();
  const rows = await scope.run(rowsOfLookup, { plate, state, lot_id, at: toInstant(now) });
  const rowsOf = (part) => rows.filter((row) => row.part === part);
  if (lot_id && rowsOf('lot').length === 0) throw notFound('lot');

  const violations = rowsOf('violation');
  const own = violations
    .filter((violation) => violation.state === state)
    .sort((a, b) => Date.parse(b.issued_at) - Date.parse(a.issued_at));
  const owed = own.filter(isUnresolved);
  return {
    plate,
    state,
    block: blockAt({ entries: rowsOf('entry').map(toEntry), events: rowsOf('event').map(toEvent) }, now),
    open_violations: {
      count: owed.length,
      total_due_cents: owed.reduce((sum, violation) => sum + amountDue(violation, now), 0),
    },
    last_cited_at: own[0]?.issued_at ?? null,
    other_states: countByState(violations.filter((violation) => violation.state !== state && isUnresolved(violation))),
    recent_citations: own.filter(({ issued_at }) => now - Date.parse(issued_at) <= DUPLICATE_WINDOW).map(toCitation),
  };
}
