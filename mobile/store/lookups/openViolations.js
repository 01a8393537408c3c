import { amountDue } from '@lotwarden/rules/amounts.js';
import { serverNow } from '../../api/clock';
import { openPlates } from '../plates';

/** A vehicle's open and disputed violations as the phone's index has them, newest first. */
export const readOpenViolations =
  ({ plate, state }) =>
  async (dispatch) => {
    const { index } = await dispatch(openPlates());
    return index
      .find(plate)
      .violations.filter((violation) => violation.state === state)
      .map((violation) => ({ ...violation, amount_due_cents: amountDue(violation, serverNow()) }))
      .sort((a, b) => b.issued_at.localeCompare(a.issued_at));
  };
