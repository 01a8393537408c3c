import { request } from '../../api/client';
import { shareFile } from '../../device/files';
import { api, pagedList } from '../api';
import { writesOf } from './endpoints';

const EXPORT_DEADLINE_MS = 10 * 60_000;

export const { useViolationListInfiniteQuery, useViolationRecordQuery, useActOnViolationMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      violationList: build.infiniteQuery({ ...pagedList('/violations'), providesTags: ['Violation'] }),
      violationRecord: build.query({
        query: (id) => `/violations/${encodeURIComponent(id)}`,
        providesTags: ['Violation'],
      }),
      /** `action` is 'void', 'cash-payment' or 'clear-flags'. */
      actOnViolation: writesOf(build, 'Violation', 'Shift').write(({ id, action, ...body }) => ({
        url: `/violations/${id}/${action}`,
        body,
      })),
    }),
  });

export async function exportViolations(params) {
  const { bytes } = await request('/violations/export', { params, as: 'bytes', timeout: EXPORT_DEADLINE_MS });
  await shareFile({ name: 'violations.csv', type: 'text/csv', bytes });
}
