import { giveWay } from '../../turns.js';
import { REFRESH_BUDGET_MS, matching, refreshFigures, shiftsWithFigures, staleOnly } from '../shifts/index.js';
import { startReport } from './report.js';

const SHIFTS_A_READ = 50;
const MOST_REFRESHED = 500;

/**
 * Brings the figures that a report needs up to date, finished shifts first. A city's worth of open shifts would take
 * too long, so those that it does not reach are read as the background work last left them.
 */
async function refreshWhatFits(scope, filter) {
  const stale = await staleOnly(matching(shiftsWithFigures(scope), filter))
    .clearSelect()
    .select('shifts.id')
    .orderBy((shift) => shift('ended_at', 'is', null))
    .orderBy((shift) => shift.fn.coalesce('computed_at', 'started_at'))
    .limit(MOST_REFRESHED)
    .execute();
  const deadline = performance.now() + REFRESH_BUDGET_MS;
  for (const shift of stale) {
    if (performance.now() > deadline) return;
    await refreshFigures(scope, shift.id);
  }
}

/** The shifts that match, oldest first, with their stored figures. Other requests are served between pages. */
export async function* shiftsOfReport(scope, filter) {
  await refreshWhatFits(scope, filter);
  for (let last; ; await giveWay()) {
    const page = await matching(shiftsWithFigures(scope), {
      ...filter,
      from: last ? null : filter.from,
    })
      .select('hours')
      .$if(Boolean(last), (rest) =>
        rest.where(({ eb, refTuple, tuple }) =>
          eb(refTuple('shifts.started_at', 'shifts.id'), '>', tuple(last.started_at, last.id)),
        ),
      )
      .orderBy('shifts.started_at')
      .orderBy('shifts.id')
      .limit(SHIFTS_A_READ)
      .execute();
    for (const shift of page) {
      const { tallies, hours } = shift.tallies ? shift : await refreshFigures(scope, shift.id);
      yield { ...shift, tallies, hours };
    }
    if (page.length < SHIFTS_A_READ) return;
    last = page.at(-1);
  }
}

/** `filter` is `{from, to, officer_id, lot_id}`, with instants in UTC. */
export async function productivityReport(scope, filter, timezone) {
  const report = startReport(timezone);
  for await (const shift of shiftsOfReport(scope, filter)) report.add(shift);
  return { from: filter.from, to: filter.to, timezone, ...(await report.finish()) };
}
