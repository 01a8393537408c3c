import fs from 'node:fs';
import { openApiOf } from '../../http/openapi.js';
import { route } from '../../http/route.js';
import { loadRoutes } from '../index.js';

const { version } = JSON.parse(fs.readFileSync(new URL('../../../package.json', import.meta.url)));
let document;

export const routes = [
  route('GET /openapi.json', { who: 'anyone', summary: 'This API as an OpenAPI document' }, async () => {
    document ??= openApiOf(await loadRoutes(), version);
    return document;
  }),
];
