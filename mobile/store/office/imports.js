import { readBytes } from '../../device/files';
import { api } from '../api';

const DEADLINE_MS = 5 * 60_000;
const LISTS = {
  'block-list': { url: '/block-entries/import', tag: 'BlockEntry' },
  permits: { url: '/partner/permits/import', tag: 'Permit' },
};

export const { useImportFileMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    importFile: build.mutation({
      async queryFn({ list, file, options }, _api, _extra, send) {
        const body = await readBytes(file);
        return send({ url: LISTS[list].url, params: options, body, contentType: 'text/csv', timeout: DEADLINE_MS });
      },
      invalidatesTags: (_result, _error, { list }) => [LISTS[list].tag],
    }),
  }),
});
