import { lookupBatch, newShift, pingBatch, shiftChanges, shiftEnding, shiftListQuery } from '#rules/schemas/shifts.js';
import { notFound } from '../../http/errors.js';
import { sendJsonText } from '../../http/respond.js';
import { created, route } from '../../http/route.js';
import { perContext } from '../../perContext.js';
import { getOperator } from '../operators/index.js';
import { allowedFilter, ownShift, visibleShift } from './access.js';
import { endShift, startShift } from './duty.js';
import { listShifts } from './list.js';
import { logLookups } from './lookups.js';
import { createPingStore } from './pings.js';
import { changeShift } from './queries.js';
import { presentShift } from './shift.js';
import { routeJsonOf } from './storedFigures.js';

const pingStoreOf = perContext(createPingStore);

export const routes = [
  route(
    'POST /shifts',
    { who: 'officer', summary: 'Start a shift. Safe to repeat with the same id.', body: newShift },
    async ({ scope, body }) => {
      const { shift, isNew } = await startShift(scope, body);
      const record = presentShift(shift, scope.now());
      return isNew ? created(record) : record;
    },
  ),

  route(
    'GET /shifts',
    {
      who: 'officer',
      summary: 'List shifts with their figures. An officer gets only their own.',
      query: shiftListQuery,
    },
    async ({ scope, query }) => {
      const { timezone } = await getOperator(scope);
      return listShifts(scope, await allowedFilter(scope, query, timezone), query);
    },
  ),

  route('GET /shifts/:id', { who: 'officer', summary: 'Read a shift' }, async ({ scope, params }) =>
    presentShift(await visibleShift(scope, params.id), scope.now()),
  ),

  route(
    'PATCH /shifts/:id',
    { who: 'officer', summary: 'Say whether the phone is tracking your shift', body: shiftChanges },
    async ({ scope, params, body }) => {
      const { id } = await ownShift(scope, params.id);
      return presentShift(await changeShift(scope, id, body), scope.now());
    },
  ),

  route(
    'POST /shifts/:id/end',
    { who: 'officer', summary: 'End a shift, as its officer or a manager. Safe to repeat.', body: shiftEnding },
    async ({ scope, params, body }) => presentShift(await endShift(scope, params.id, body.ended_at), scope.now()),
  ),

  route(
    'POST /shifts/:id/pings',
    { who: 'officer', summary: 'Add positions to your shift', body: pingBatch, hot: true },
    async ({ scope, context, params, body }) => {
      const counts = await pingStoreOf(context)(scope.user.id, params.id, body.pings);
      if (!counts) throw notFound('shift');
      return counts;
    },
  ),

  route(
    'POST /shifts/:id/lookups',
    { who: 'officer', summary: 'Log plate lookups made on your shift', body: lookupBatch },
    async ({ scope, params, body }) => logLookups(scope, (await ownShift(scope, params.id)).id, body.lookups),
  ),

  route(
    'GET /shifts/:id/route',
    { who: 'officer', summary: "Read a shift's route, violations, stops and figures" },
    async ({ scope, params, res }) => {
      const { id } = await visibleShift(scope, params.id);
      sendJsonText(res, 200, await routeJsonOf(scope, id));
    },
  ),
];
