import { api, pagedList } from './api';

export const { useDisputesInfiniteQuery, useDisputeQuery, useReviewDisputeMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    disputes: build.infiniteQuery({ ...pagedList('/disputes'), providesTags: ['Dispute'] }),
    dispute: build.query({ query: (id) => `/disputes/${encodeURIComponent(id)}`, providesTags: ['Dispute', 'Mail'] }),
    reviewDispute: build.mutation({
      query: ({ id, ...body }) => ({ url: `/disputes/${id}/review`, method: 'POST', body }),
      invalidatesTags: ['Dispute', 'Violation', 'Mail'],
    }),
  }),
});
