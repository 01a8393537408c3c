import { amountDue } from '@lotwarden/rules/amounts.js';
import { blockAt } from '@lotwarden/rules/blocks.js';
import { DUPLICATE_WINDOW } from '@lotwarden/rules/statuses.js';

// An answer has the shape of GET /lookup, with `as_of`: when it was true.

const sumDue = (violations, now) => violations.reduce((sum, violation) => sum + amountDue(violation, now), 0);

/** A ticket from this phone owes what was printed on it, until the server says otherwise. */
const withTerms = (ticket) => ({ late_fee_at: ticket.due_at, paid_cents: 0, ...ticket });

function countByState(violations) {
  const counts = new Map();
  for (const { state } of violations) counts.set(state, (counts.get(state) ?? 0) + 1);
  return [...counts].map(([state, count]) => ({ state, count }));
}

/** What the phone can say by itself. `cached` is the server's last answer for this vehicle, if there was one. */
export function answerFromIndex(vehicle, { blocks, violations, partial, as_of, events, cached }, now) {
  const entries = blocks.filter(({ state }) => state === vehicle.state);
  const own = violations.filter(({ state }) => state === vehicle.state);
  // The state is preselected, so it is the likeliest slip, and it would hide a client's block.
  const elsewhere = blocks.filter(
    (entry) => entry.state !== vehicle.state && blockAt({ entries: [entry], events: [] }, now),
  );
  const blocked_states = [...new Set(elsewhere.map(({ state }) => state))];
  const answer = {
    blocked_states,
    block: blockAt({ entries, events: events.filter(({ lot_id }) => lot_id === vehicle.lot_id) }, now),
    open_violations: { count: own.length, total_due_cents: sumDue(own, now) },
    other_states: countByState(violations.filter(({ state }) => state !== vehicle.state)),
    recent_citations: own,
    partial,
    as_of,
  };
  const isNewer = cached && (!as_of || cached.as_of > as_of);
  if (!isNewer && !(cached && partial)) return answer;
  // The cached block has no end date, so it counts only where the phone's own list has not heard of it.
  const isNewBlock = isNewer && entries.length === 0 && cached.block?.kind === 'plate';
  return { ...cached, blocked_states, block: answer.block ?? (isNewBlock ? cached.block : null) };
}

/** This phone's tickets for the vehicle that `answer` cannot know of. `known` are violations that it does count. */
function ticketsMissingFrom({ as_of }, known, tickets, { plate, state }) {
  const counted = new Set(known.map(({ client_uuid }) => client_uuid));
  return tickets.filter(
    (ticket) =>
      ticket.plate === plate &&
      ticket.state === state &&
      !ticket.no_plate &&
      !ticket.refused &&
      !counted.has(ticket.client_uuid) &&
      (!ticket.synced || !as_of || ticket.synced_at > as_of),
  );
}

/** The server's answer if there is one, else the phone's, with each of this phone's tickets counted exactly once. */
export function bestAnswer({ phone, server, ...vehicle }, { tickets, officerId }, now) {
  const answer = server ?? phone;
  const known = [...(phone?.recent_citations ?? []), ...(server?.recent_citations ?? [])];
  const missing = ticketsMissingFrom(answer, known, tickets, vehicle).map(withTerms);
  const { count, total_due_cents } = answer.open_violations;
  return {
    ...answer,
    blocked_states: phone?.blocked_states,
    open_violations: { count: count + missing.length, total_due_cents: total_due_cents + sumDue(missing, now) },
    recent_citations: [...answer.recent_citations, ...missing.map((ticket) => ({ ...ticket, officer_id: officerId }))]
      .filter(({ issued_at }) => now - Date.parse(issued_at) <= DUPLICATE_WINDOW)
      .sort((a, b) => b.issued_at.localeCompare(a.issued_at)),
  };
}
