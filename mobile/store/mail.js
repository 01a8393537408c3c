import { api, pagedList } from './api';

export const { useUnsentMailInfiniteQuery, useOutboxMailInfiniteQuery, useResendMailMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    unsentMail: build.infiniteQuery({ ...pagedList('/mail'), providesTags: ['Mail'] }),
    outboxMail: build.infiniteQuery({ ...pagedList('/mail/outbox'), providesTags: ['Mail'] }),
    resendMail: build.mutation({
      query: (id) => ({ url: `/mail/${id}/resend`, method: 'POST', body: {} }),
      invalidatesTags: ['Mail'],
    }),
  }),
});
