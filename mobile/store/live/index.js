import { original } from '@reduxjs/toolkit';
import { listenForPositions } from '../../api/positions';
import { api } from '../api';
import { byName, latestOf, mergePositions } from './merge';
import { liveSlice } from './slice';

/** However many positions arrive, the screen is redrawn at most this often. */
const REDRAW_MS = 300;

async function followPositions(_, { dispatch, getCacheEntry, updateCachedData, cacheEntryRemoved }) {
  const waiting = new Map();
  let stale = false;

  // A reply on its way may be older than what was pushed meanwhile, so pushes wait for it and are applied on top.
  function redraw() {
    const { isLoading, data } = getCacheEntry();
    if (isLoading) return;
    if (stale) {
      stale = false;
      dispatch(liveApi.endpoints.live.initiate(undefined, { subscribe: false, forceRefetch: true }));
    } else if (data && waiting.size > 0) {
      updateCachedData((items) => mergePositions(original(items), waiting.values()));
      waiting.clear();
    }
  }

  const timer = setInterval(redraw, REDRAW_MS);
  const stop = listenForPositions({
    onPositions(items) {
      for (const item of items) waiting.set(item.shift_id, latestOf(waiting.get(item.shift_id), item));
    },
    onLink(linked) {
      dispatch(liveSlice.actions.linkChanged(linked));
      // What changed while the link was down was never pushed, and what was waiting may have been overtaken.
      if (linked) waiting.clear();
      stale ||= linked;
    },
  });

  await cacheEntryRemoved;
  clearInterval(timer);
  stop();
  dispatch(liveSlice.actions.linkChanged(null));
}

const liveApi = api.injectEndpoints({
  endpoints: (build) => ({
    live: build.query({
      query: () => '/live',
      transformResponse: ({ items }) => items.sort(byName),
      providesTags: ['Shift', 'Lot'],
      keepUnusedDataFor: 10,
      onCacheEntryAdded: followPositions,
    }),
  }),
});

/** The open shifts by officer's name, kept current over one socket for as long as anything shows them. */
export const { useLiveQuery } = liveApi;
