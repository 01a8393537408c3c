import { describeBlock } from '@lotwarden/rules/blocks.js';
import { CHECK_KINDS, judgePlate } from '@lotwarden/rules/verdict.js';
import { serverNow } from '../../api/clock';
import { describeCaution, describeVerdict } from '../../utils/lookupWords';
import { selectIsOffline } from '../connection';
import { bestAnswer } from './answers';
import { partnerAnswered, phoneAnswered, serverAnswered } from './resultSlice';
import { selectLookup, selectPlateResult, selectSurroundings } from './selectors';
import { askPartner, askPhone, askServer, UNAVAILABLE } from './sources';

const askEveryone = (vehicle) => async (dispatch, getState) => {
  const online = !selectIsOffline(getState());
  // The server is asked about a vehicle without a plate when the ticket is sent.
  const [phone, server, ...checks] = await Promise.all([
    dispatch(askPhone(vehicle)),
    online && vehicle.plate ? dispatch(askServer(vehicle)).catch(() => null) : null,
    ...CHECK_KINDS.map((kind) => (online && vehicle.plate ? dispatch(askPartner(vehicle, kind)) : UNAVAILABLE)),
  ]);
  return { phone, server, checks: Object.fromEntries(CHECK_KINDS.map((kind, i) => [kind, checks[i]])) };
};

/** Plate Result, which lies under the ticket form, then shows what Save found. */
const showOnResult =
  (id, { phone, server, checks }) =>
  (dispatch) => {
    dispatch(phoneAnswered({ id, ...phone }));
    if (server) dispatch(serverAnswered({ id, answer: server }));
    for (const kind of CHECK_KINDS) dispatch(partnerAnswered({ id, kind, check: checks[kind] }));
  };

const gistOf = ({ type, kind, plate, state, zone }) => [type, kind, plate, state, zone].join();

/** A second ticket is always asked about. Other doubts are if they are news, but a missing signal alone is not. */
function doubtsAmong(cautions, seen = []) {
  const known = new Set(seen.map(gistOf));
  return cautions.filter(
    (caution) => caution.type === 'cited' || (caution.type !== 'unknown' && !known.has(gistOf(caution))),
  );
}

/**
 * Asks again at Save, as the driver may have paid while the officer took photos. It never rejects, and gives
 * `{blocked, covered, confirm}`: each null, or the sentence that says why to refuse, to want an override, or to ask.
 */
export const checkBeforeSave =
  ({ plate, state, lot_id, no_plate }) =>
  async (dispatch, getState) => {
    const vehicle = { plate: no_plate ? '' : plate, state, lot_id };
    const shown = selectPlateResult(getState(), serverNow());
    const earlier = shown?.plate === vehicle.plate && shown.state === state ? shown : null;
    const fresh = await dispatch(askEveryone(vehicle));
    if (earlier) dispatch(showOnResult(earlier.id, fresh));

    const now = serverNow();
    const surroundings = { ...selectSurroundings(getState()), ...vehicle, now };
    const answer = bestAnswer({ ...vehicle, phone: fresh.phone.answer, server: fresh.server }, surroundings, now);
    const latest = selectLookup(getState());
    const judgement = judgePlate(
      {
        ...answer,
        remembered: fresh.phone.remembered,
        // The result on screen keeps an earlier answer where this one is unavailable.
        checks: earlier && latest?.id === earlier.id ? latest.checks : fresh.checks,
        recent_citations: answer.recent_citations.filter((citation) => citation.lot_id === lot_id),
      },
      now,
    );

    const toConfirm = doubtsAmong(judgement.cautions, earlier?.judgement.cautions);
    const { title } = describeVerdict(judgement, surroundings);
    return {
      blocked: judgement.verdict === 'blocked' ? describeBlock(judgement.block) : null,
      covered: judgement.verdict === 'covered' ? `${title}.` : null,
      confirm: toConfirm.map((caution) => `${describeCaution(caution, surroundings).title}.`).join(' ') || null,
    };
  };
