import { route } from '../../http/route.js';
import { liveMarkers } from './markers.js';

export const routes = [
  route(
    'GET /live',
    { who: 'manager', summary: 'List open shifts with their newest positions' },
    async ({ scope }) => ({
      items: await liveMarkers(scope),
    }),
  ),
];
