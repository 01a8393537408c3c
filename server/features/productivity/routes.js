import { pipeline } from 'node:stream/promises';
import { oneOf } from '#rules/schemas/fields.js';
import { shiftFilter } from '#rules/schemas/shifts.js';
import { route } from '../../http/route.js';
import { getOperator } from '../operators/index.js';
import { allowedFilter } from '../shifts/index.js';
import { GROUPINGS, reportLines } from './csv.js';
import { productivityReport } from './productivity.js';

async function subjectOf(scope, query) {
  const { timezone } = await getOperator(scope);
  return [scope, await allowedFilter(scope, query, timezone), timezone];
}

export const routes = [
  route(
    'GET /reports/productivity',
    {
      who: 'manager',
      summary: 'Add up the shifts that started in a period, by officer, lot, day and hour',
      query: shiftFilter,
    },
    async ({ scope, query }) => productivityReport(...(await subjectOf(scope, query))),
  ),

  route(
    'GET /reports/productivity/export',
    {
      who: 'manager',
      summary: 'Download the productivity report as CSV',
      query: shiftFilter.extend({ by: oneOf(GROUPINGS).default('officer') }),
    },
    async ({ scope, query, res }) => {
      const lines = reportLines(...(await subjectOf(scope, query)), query.by);
      await pipeline(lines, res.attachment(`productivity-by-${query.by}.csv`));
    },
  ),
];
