import { byText } from '../../utils/order';
import { api } from '../api';
import { writesOf } from './endpoints';

export const { useTeamQuery, useSaveUserMutation, useMakePasswordLinkMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    team: build.query({
      query: () => ({ url: '/users', all: true }),
      transformResponse: (team) => team.sort(byText('full_name')),
      providesTags: ['User'],
    }),
    saveUser: writesOf(build, 'User', 'Shift').save('/users'),
    makePasswordLink: writesOf(build, 'User').write((id) => ({ url: `/users/${id}/password-link`, body: {} })),
  }),
});
