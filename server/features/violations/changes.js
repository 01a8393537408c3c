import { canBecome } from '#rules/statuses.js';
import { toInstant } from '#rules/time.js';
import { nextRevision } from '../../db/revisions.js';
import { refused } from '../../http/errors.js';
import { touchShift } from '../shifts/index.js';

export const addHistory = (scope, { id, revision }, action, note) =>
  scope
    .insertInto('violation_history', {
      violation_id: id,
      revision,
      action,
      note,
      actor_id: scope.user?.id,
      actor_name: scope.user?.full_name,
      at: toInstant(scope.now()),
    })
    .execute();

const wrongStatus = ({ status }) => refused('invalid_status', `This cannot be done: the violation is ${status}.`);

/**
 * The one way to change a violation. `decide` sees it under lock and gives `{set, raise, drop, action, note}`, where
 * `raise` and `drop` are flags, or null to leave it as it is.
 */
export const changeViolation = (scope, id, decide) =>
  scope.transaction(async (scope) => {
    const revision = await nextRevision(scope);
    const violation = await scope.find('violations', id, 'violation');
    const change = await decide(violation, scope);
    if (!change) return violation;
    const { set = {}, raise = [], drop = [], action, note } = change;
    const changesStatus = set.status && set.status !== violation.status;
    if (changesStatus && !canBecome(violation.status, set.status)) throw wrongStatus(violation);
    const flags = [...new Set([...violation.flags, ...raise])].filter((flag) => !drop.includes(flag));
    const changed = await scope.change('violations', id, { ...set, flags, needs_review: flags.length > 0, revision });
    await addHistory(scope, changed, action, note);
    if (changesStatus) await touchShift(scope, violation.shift_id);
    return changed;
  });

export const voidViolation = (scope, id, reason) =>
  changeViolation(scope, id, (violation) => {
    if (violation.status !== 'open') throw wrongStatus(violation);
    const raise = violation.paid_cents > 0 ? ['refund_due'] : [];
    return { set: { status: 'void' }, raise, drop: ['underpaid'], action: 'voided', note: reason };
  });

/** With `flags`, only those are cleared, so that one raised while the manager was reading still gets its review. */
export const clearFlags = (scope, id, { note, flags: reviewed }) =>
  changeViolation(scope, id, ({ flags, cleared_flags }) => {
    const drop = flags.filter((flag) => reviewed?.includes(flag) ?? true);
    if (drop.length === 0) return null;
    return { set: { cleared_flags: [...new Set([...cleared_flags, ...drop])] }, drop, action: 'flags_cleared', note };
  });
