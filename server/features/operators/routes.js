import { operatorChange, setupRequest } from '#rules/schemas/operators.js';
import { sendImage } from '../../http/images.js';
import { created, route } from '../../http/route.js';
import { changeOperator, getOperator, newFeedKey, operatorBySlug, setLogo } from './settings.js';
import { createOperator, needsSetup } from './setup.js';

export const routes = [
  route(
    'GET /setup',
    { who: 'anyone', summary: 'Whether the first operator is still to be set up' },
    async ({ context }) => ({ needed: await needsSetup(context) }),
  ),
  route(
    'POST /operators',
    { who: 'anyone', summary: 'Create an operator with the set-up token', body: setupRequest },
    async ({ context, body }) => created(await createOperator(context, body)),
  ),
  route('GET /operator', { who: 'officer', summary: 'The operator and its settings' }, ({ scope }) =>
    getOperator(scope),
  ),
  route('PATCH /operator', { who: 'admin', summary: 'Change settings', body: operatorChange }, ({ scope, body }) =>
    changeOperator(scope, body),
  ),
  route(
    'POST /operator/logo',
    { who: 'admin', summary: 'Set the logo', images: { field: 'logo', max: 1 } },
    ({ scope, images }) => setLogo(scope, images[0]),
  ),
  route('DELETE /operator/logo', { who: 'admin', summary: 'Remove the logo' }, async ({ scope }) => {
    await changeOperator(scope, { logo_path: null });
  }),
  route(
    'POST /operator/feed-key',
    { who: 'admin', summary: 'Replace the key with which partners push records' },
    ({ scope }) => newFeedKey(scope),
  ),
  route('GET /logos/:slug', { who: 'anyone', summary: "An operator's logo" }, async ({ context, params, res }) =>
    sendImage(context, res, (await operatorBySlug(context, params.slug))?.logo_path),
  ),
];
