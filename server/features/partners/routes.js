import { checkQuery, plateListQuery } from '#rules/schemas/lookups.js';
import { feedRequest, permitRequest } from '#rules/schemas/partners.js';
import { scopeFor } from '../../db/scope.js';
import { bearerOf, signedIn } from '../../http/guard.js';
import { created, route } from '../../http/route.js';
import { operatorIdByFeedKey } from '../operators/index.js';
import { checkVehicle } from './checks.js';
import { listPermits, removePermit, storeRecords, takeFeed } from './records.js';

const managerOrFeedKey = {
  name: 'manager or feed key',
  async identify(context, req) {
    const key = bearerOf(req);
    const operatorId = key && (await operatorIdByFeedKey(context, key));
    return operatorId ? scopeFor(context, operatorId) : signedIn(context, req, 'manager');
  },
};

export const routes = [
  route(
    'GET /partner/check',
    { who: 'officer', summary: 'Ask whether a vehicle has paid or holds a permit', query: checkQuery, hot: true },
    async ({ scope, query }) => {
      const lot = query.lot_id && (await scope.find('lots', query.lot_id, 'lot'));
      return checkVehicle(scope, { ...query, lot });
    },
  ),
  route(
    'POST /partner/records',
    { who: managerOrFeedKey, summary: 'Feed payments and permits', body: feedRequest },
    ({ scope, body }) => takeFeed(scope, body.records),
  ),
  route(
    'GET /partner/permits',
    { who: 'manager', summary: 'List permits, newest first', query: plateListQuery },
    ({ scope, query }) => listPermits(scope, query),
  ),
  route(
    'POST /partner/permits',
    { who: 'manager', summary: 'Add a permit', body: permitRequest },
    async ({ scope, body }) => created((await storeRecords(scope, [body]))[0]),
  ),
  route('DELETE /partner/permits/:id', { who: 'manager', summary: 'Remove a permit' }, ({ scope, params }) =>
    removePermit(scope, params.id),
  ),
];
