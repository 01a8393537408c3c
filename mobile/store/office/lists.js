import { api, pagedList } from '../api';
import { writesOf } from './endpoints';

export const {
  useBlockEntriesInfiniteQuery,
  useAddBlockEntryMutation,
  useRemoveBlockEntryMutation,
  useEventsInfiniteQuery,
  useAddEventMutation,
  useRemoveEventMutation,
  usePermitsInfiniteQuery,
  useAddPermitMutation,
  useRemovePermitMutation,
} = api.injectEndpoints({
  endpoints(build) {
    const listOf = (url, tag) => [
      build.infiniteQuery({ ...pagedList(url), providesTags: [tag] }),
      writesOf(build, tag).save(url),
      writesOf(build, tag).remove(url),
    ];
    const [blockEntries, addBlockEntry, removeBlockEntry] = listOf('/block-entries', 'BlockEntry');
    const [events, addEvent, removeEvent] = listOf('/events', 'Event');
    const [permits, addPermit, removePermit] = listOf('/partner/permits', 'Permit');
    return {
      blockEntries,
      addBlockEntry,
      removeBlockEntry,
      events,
      addEvent,
      removeEvent,
      permits,
      addPermit,
      removePermit,
    };
  },
});
