import { useEffect } from 'react';
import { Navigate, Outlet, useLocation, useOutletContext, useSearchParams } from 'react-router';
import { useResource } from '../hooks/useResource.js';
import { apiAddress, pageAddress } from '../utils/api.js';
import { accessKey, recall } from '../utils/tabStorage.js';
import Loading from './Loading.jsx';

/** Hands the ticket that this tab has found to the pages below, or sends the reader back to find it. */
export default function TicketLoader() {
  const { slug, operator } = useOutletContext();
  const { pathname } = useLocation();
  const [query] = useSearchParams();
  const access = recall(accessKey(slug));
  const { data: ticket, error, reload, replace } = useResource(apiAddress(slug, '/violation'), access?.token);

  // A page that the browser restores on Back, or a tab left open, must not offer to pay what is already paid.
  useEffect(() => {
    const refresh = () => document.visibilityState === 'visible' && reload();
    document.addEventListener('visibilitychange', refresh);
    return () => document.removeEventListener('visibilitychange', refresh);
  }, [reload]);

  // A checkout returns with its ticket's number, and this tab may have found another ticket since.
  const number = query.get('number') ?? access?.number ?? '';
  if (number !== access?.number || error?.status === 401) {
    const to = `${pageAddress(slug)}?${new URLSearchParams({ number })}`;
    return <Navigate to={to} state={{ returnTo: pathname }} replace />;
  }
  if (!ticket) return <Loading error={error} onRetry={reload} />;
  return <Outlet context={{ slug, operator, token: access.token, ticket, reload, setTicket: replace }} />;
}
