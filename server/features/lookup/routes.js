import { lookupQuery } from '#rules/schemas/lookups.js';
import { route } from '../../http/route.js';
import { lookUp } from './lookUp.js';

export const routes = [
  route(
    'GET /lookup',
    { who: 'officer', summary: 'Look up the blocks and open violations of a plate', query: lookupQuery, hot: true },
    ({ scope, query }) => lookUp(scope, query),
  ),
];
