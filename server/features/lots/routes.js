import { lotChange, lotRequest, typeChange, typeRequest } from '#rules/schemas/lots.js';
import { created, route } from '../../http/route.js';
import { addLot, addType, changeLot, changeType, listLots, listTypes } from './index.js';

// An operator has few lots and types, and every screen needs them all.
const onePage = (items) => ({ items, next_cursor: null });

export const routes = [
  route('GET /lots', { who: 'officer', summary: 'Lots; for an officer, those assigned' }, ({ scope }) =>
    listLots(scope).then(onePage),
  ),
  route('POST /lots', { who: 'manager', summary: 'Add a lot', body: lotRequest }, ({ scope, body }) =>
    addLot(scope, body).then(created),
  ),
  route('PATCH /lots/:id', { who: 'manager', summary: 'Change a lot', body: lotChange }, ({ scope, params, body }) =>
    changeLot(scope, params.id, body),
  ),
  route('GET /violation-types', { who: 'officer', summary: 'Violation types, retired ones too' }, ({ scope }) =>
    listTypes(scope).then(onePage),
  ),
  route(
    'POST /violation-types',
    { who: 'manager', summary: 'Add a violation type', body: typeRequest },
    ({ scope, body }) => addType(scope, body).then(created),
  ),
  route(
    'PATCH /violation-types/:id',
    { who: 'manager', summary: 'Change a violation type', body: typeChange },
    ({ scope, params, body }) => changeType(scope, params.id, body),
  ),
  route(
    'DELETE /violation-types/:id',
    { who: 'manager', summary: 'Retire a type, which a ticket still queued on a phone may use' },
    async ({ scope, params }) => {
      await changeType(scope, params.id, { active: false });
    },
  ),
];
