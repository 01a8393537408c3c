import { request } from '../api/client';
import { shareFile } from '../device/files';
import { api, pagedList } from './api';

/** What managers read of shifts and figures. A void changes a shift's figures, hence the Violation tag. */
export const { useShiftsInfiniteQuery, useShiftRouteQuery, useProductivityQuery, useEndOfficerShiftMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      shifts: build.infiniteQuery({ ...pagedList('/shifts'), providesTags: ['Shift', 'Violation'] }),
      shiftRoute: build.query({
        query: (id) => `/shifts/${encodeURIComponent(id)}/route`,
        providesTags: ['Shift', 'Violation'],
      }),
      productivity: build.query({
        query: (params) => ({ url: '/reports/productivity', params }),
        providesTags: ['Shift', 'Violation'],
      }),
      endOfficerShift: build.mutation({
        query: (id) => ({ url: `/shifts/${id}/end`, method: 'POST', body: {} }),
        invalidatesTags: ['Shift'],
      }),
    }),
  });

const EXPORT_DEADLINE_MS = 120_000;

/** Downloads the report as CSV, or on a phone offers to share it. */
export async function exportProductivity(params) {
  const { bytes } = await request('/reports/productivity/export', { params, as: 'bytes', timeout: EXPORT_DEADLINE_MS });
  await shareFile({ name: `productivity-by-${params.by}-${params.from}-to-${params.to}.csv`, type: 'text/csv', bytes });
}
