import { request } from '../../api/client';
import { referenceReceived } from './slice';

/** Fetches the operator, lots, types and events. Resolves to whether it could; if not, the saved ones stay. */
export const refreshReference = () => async (dispatch) => {
  try {
    dispatch(referenceReceived(await request('/sync/reference')));
    return true;
  } catch {
    return false;
  }
};
