import { useOutletContext } from 'react-router';
import { apiAddress, request } from '../utils/api.js';

/** Posts about the found ticket. When the ticket has moved on or its token has run out, reloading leads the way. */
export function useTicketPost() {
  const { slug, token, reload } = useOutletContext();
  return async (part, body) => {
    try {
      return await request(apiAddress(slug, part), { token, body });
    } catch (error) {
      if (error.status === 401 || error.status === 409) reload();
      throw error;
    }
  };
}
