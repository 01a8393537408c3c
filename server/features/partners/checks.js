import { RIGHT_KINDS, judgeRights } from '#rules/rights.js';
import { toInstant } from '#rules/time.js';
import { cacheCheck } from './cache.js';
import { LOCAL_SOURCE, localRights, placeOf } from './local.js';
import { flagEarlierTickets } from './records.js';
import { askRemote } from './remote.js';

const WAIT_AT_ISSUE_MS = 1000;
const NOT_ASKED = { rights: [], source: LOCAL_SOURCE };

/** Reads the stored rights, and asks the remote partner if there is one and none of them is active. */
async function ask(scope, question) {
  const local = await localRights(scope, question);
  const isAsked = scope.context.settings.PARTNER_URL && judgeRights(local, question).status !== 'active';
  return { local, remote: isAsked ? askRemote(scope, question) : Promise.resolve(NOT_ASKED) };
}

/** With no answer from the remote partner, nobody knows whether the driver paid. The stored hints still stand. */
function conclude(scope, question, local, answer) {
  const judged = judgeRights([...local, ...(answer?.rights ?? [])], question);
  const outcome = answer
    ? { source: judged.source ?? answer.source }
    : { status: 'unavailable', valid_until: null, source: null };
  return { kind: question.kind, ...judged, ...outcome, checked_at: toInstant(scope.now()) };
}

/** What the partners of one kind say of a vehicle now. */
export async function checkVehicle(scope, { plate, state, kind, lot }) {
  const question = { kind, vehicle: { plate, state }, place: placeOf(lot), time: scope.now() };
  const { local, remote } = await ask(scope, question);
  const answer = await remote;
  // The driver may have paid while the partner was being asked.
  const check = conclude(scope, { ...question, time: scope.now() }, local, answer);
  if (answer) cacheCheck(scope, question.vehicle, check);
  if (answer?.rights.length > 0) scope.context.background(flagEarlierTickets(scope, question.vehicle, answer.rights));
  return check;
}

async function checkWithoutDelay(scope, question) {
  const { local, remote } = await ask(scope, question);
  let timer;
  const timeUp = new Promise((resolve) => {
    timer = setTimeout(resolve, WAIT_AT_ISSUE_MS, null);
  });
  const answer = await Promise.race([remote, timeUp]);
  clearTimeout(timer);
  return {
    check: conclude(scope, question, local, answer),
    late: answer ? [] : remote.then((lateAnswer) => lateAnswer?.rights ?? []),
  };
}

/**
 * Both checks for a ticket issued at `time` (milliseconds), waiting at most a second for the remote partner.
 * `late` resolves to the rights that it reports after that, and never rejects.
 */
export async function checkAtIssue(scope, { plate, state, lot, time }) {
  const question = { vehicle: { plate, state }, place: placeOf(lot), time };
  const kinds = plate ? RIGHT_KINDS : [];
  const results = await Promise.all(kinds.map((kind) => checkWithoutDelay(scope, { ...question, kind })));
  return {
    evidence: results.map(({ check }) => check),
    late: Promise.all(results.map(({ late }) => late)).then((rights) => rights.flat()),
  };
}
