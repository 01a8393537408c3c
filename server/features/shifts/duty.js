import { randomUUID } from 'node:crypto';
import { worksInLot } from '#rules/roles.js';
import { toInstant } from '#rules/time.js';
import { forbidden, notFound } from '../../http/errors.js';
import { visibleShift } from './access.js';
import { closeShift, placeShift } from './lifecycle.js';
import { findShiftAnywhere } from './queries.js';

/** A phone's clock may run ahead, and that must not cost the officer a shift. */
const noLaterThan = (now, instant) => (instant ? Math.min(now, Date.parse(instant)) : now);

async function checkLot(scope, { lot_id, offline }) {
  await scope.find('lots', lot_id, 'lot');
  // A shift that began out of signal has been worked already, so it is kept even if the lots changed meanwhile.
  if (!offline && !worksInLot(scope.user, lot_id)) {
    throw forbidden('You are not assigned to this lot. Choose another, or ask your manager.');
  }
}

/** Gives `{shift, isNew}`. Repeating an id gives the shift that it started. */
export async function startShift(scope, request) {
  const { user } = scope;
  const draft = {
    id: request.id ?? randomUUID(),
    officer_id: user.id,
    lot_id: request.lot_id,
    tracking: request.tracking,
    started_at: toInstant(noLaterThan(scope.now(), request.started_at)),
  };
  if (!(await findShiftAnywhere(scope, draft.id))) {
    await checkLot(scope, request);
    const shift = await scope.transaction((scope) => placeShift(scope, draft));
    if (shift) return { shift, isNew: true };
  }
  const known = await findShiftAnywhere(scope, draft.id);
  if (known?.officer_id !== user.id) throw notFound('shift');
  return { shift: known, isNew: false };
}

export async function endShift(scope, id, endedAt) {
  const shift = await visibleShift(scope, id);
  const reason = shift.officer_id === scope.user.id ? 'officer' : 'manager';
  return scope.transaction((scope) => closeShift(scope, id, noLaterThan(scope.now(), endedAt), reason));
}
