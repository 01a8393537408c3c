import { byText } from '../../utils/order';
import { api } from '../api';
import { writesOf } from './endpoints';

export const { useAllLotsQuery, useSaveLotMutation, useAllTypesQuery, useSaveTypeMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    allLots: build.query({
      query: () => ({ url: '/lots', all: true }),
      transformResponse: (lots) => lots.sort(byText('name')),
      providesTags: ['Lot'],
    }),
    saveLot: writesOf(build, 'Lot').save('/lots'),
    allTypes: build.query({ query: () => ({ url: '/violation-types', all: true }), providesTags: ['ViolationType'] }),
    saveType: writesOf(build, 'ViolationType').save('/violation-types'),
  }),
});
