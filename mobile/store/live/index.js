import { original } from '@reduxjs/toolkit';
import { listenForPositions } from '../../api/positions';
import { api } from '../api';
import { byName, latestOf, mergePositions } from './merge';
import { liveSlice } from './slice';

/** However many positions arrive, the screen is redrawn at most this often. */
const REDRAW_MS = 300;
/** A console on a wall has nobody to press Try again. */
const RETRY_MS = 10_000;
/** The link is remade whenever its token runs out, and so short a gap is not worth a notice. */
const LINK_GRACE_MS = 2000;

async function followPositions(_, { dispatch, getCacheEntry, updateCachedData, cacheEntryRemoved }) {
  const waiting = new Map();
  const showLink = (linked) => dispatch(liveSlice.actions.linkChanged(linked));
  let stale = false;
  let grace;

  // A reply on its way may be older than what was pushed meanwhile, so pushes wait for it and are applied on top.
  function redraw() {
    const { isLoading, isError, startedTimeStamp, data } = getCacheEntry();
    if (isLoading) return;
    if (stale || (isError && Date.now() - startedTimeStamp > RETRY_MS)) {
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
      if (!linked) {
        grace ??= setTimeout(() => showLink(false), LINK_GRACE_MS);
        return;
      }
      clearTimeout(grace);
      grace = undefined;
      showLink(true);
      // What changed while the link was down was never pushed, and what was waiting may have been overtaken.
      waiting.clear();
      stale = true;
    },
  });

  await cacheEntryRemoved;
  clearInterval(timer);
  clearTimeout(grace);
  stop();
  showLink(null);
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
