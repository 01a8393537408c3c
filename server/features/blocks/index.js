import { blockAt } from '#rules/blocks.js';
import { toInstant } from '#rules/time.js';
import { prepared } from '../../db/prepared.js';

export { addBlockEntries } from './entries.js';
export { unfinishedEvents } from './events.js';

const entriesOfVehicle = prepared((scope, $) =>
  scope.selectFrom('block_entries').selectAll().where('plate', '=', $.plate).where('state', '=', $.state),
);

const eventsOfLot = prepared((scope, $) =>
  scope.selectFrom('events').selectAll().where('lot_id', '=', $.lot_id).where('ends_at', '>', $.at),
);

/** What stops a ticket issued at `time` (milliseconds), or null. A vehicle without a plate meets only events. */
export async function findBlock(scope, { plate, state, lot_id }, time) {
  const entries = plate ? await scope.run(entriesOfVehicle, { plate, state }) : [];
  const events = await scope.run(eventsOfLot, { lot_id, at: toInstant(time) });
  return blockAt({ entries, events }, time);
}
