import { createApi } from '@reduxjs/toolkit/query/react';
import { request, requestAll } from '../api/client';

/** An endpoint's `query` gives a path, or `{url, all?, ...options of request()}`; `all` fetches every page. */
async function baseQuery(args, { signal }) {
  const { url, all, ...options } = typeof args === 'string' ? { url: args } : args;
  try {
    return { data: await (all ? requestAll : request)(url, { signal, ...options }) };
  } catch ({ status, code, message, details, offline }) {
    return { error: { status, code, message, details, offline } };
  }
}

/** Server data that screens read. Each area adds its endpoints with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery,
  tagTypes: [
    'BlockEntry',
    'Dispute',
    'Event',
    'Lot',
    'Mail',
    'Operator',
    'Permit',
    'Shift',
    'User',
    'Violation',
    'ViolationType',
  ],
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  refetchOnFocus: true,
  endpoints: () => ({}),
});

/** Options for `build.infiniteQuery` over a list that answers `{items, next_cursor}`. Its argument is the filters. */
export const pagedList = (url) => ({
  infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.next_cursor ?? undefined },
  query: ({ queryArg, pageParam }) => ({ url, params: { ...queryArg, cursor: pageParam } }),
});
