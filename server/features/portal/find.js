import { isValidPlate, normalizePlate } from '#rules/plates.js';
import { normalizeNumber } from '#rules/ticketNumbers.js';
import { HOUR } from '#rules/time.js';
import { limitFailures } from '../../http/attempts.js';
import { ApiError } from '../../http/errors.js';

const MAX_FAILED_FINDS = 10;
const NOT_FOUND =
  'No ticket matches that number and plate. Check both against the paper. ' +
  'A ticket issued offline (its number starts with T-) may take a while to appear, so try again later.';
const WITHDRAWN = 'This ticket was withdrawn. You owe nothing, and need do nothing.';

async function match(scope, typed) {
  const number = normalizeNumber(typed.number);
  const plate = normalizePlate(typed.plate);
  if (!number || !isValidPlate(plate)) return null;
  const isTemporary = number.startsWith('T');
  const firstIn = (table) =>
    scope
      .selectFrom(table)
      .selectAll()
      .where(isTemporary ? 'temp_key' : 'number', '=', number)
      .where((where) => where('plate', '=', plate).or('find_code', '=', plate))
      .executeTakeFirst();

  const violation = await firstIn('violations');
  if (violation) return { violation };
  return isTemporary && (await firstIn('withdrawn_tickets')) ? { isWithdrawn: true } : null;
}

/** Every mismatch gets the same answer, so that a guess confirms neither a number nor a plate. */
export async function findTicket(scope, typed, address) {
  const limits = [{ key: `find:${address}`, max: MAX_FAILED_FINDS, windowMs: HOUR }];
  const found = await limitFailures(scope.context, limits, () => match(scope, typed));
  if (!found) throw new ApiError(404, 'not_found', NOT_FOUND);
  if (found.isWithdrawn) throw new ApiError(410, 'withdrawn', WITHDRAWN);
  return found.violation;
}
