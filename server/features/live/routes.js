import { scopeFor } from '../../db/scope.js';
import { together } from '../../db/together.js';
import { sendJsonText } from '../../http/respond.js';
import { route } from '../../http/route.js';
import { perContext } from '../../perContext.js';
import { liveMarkers } from './markers.js';

/** Every console asks at once when a server comes back, so those of one operator share a read and its reply. */
const replyReaderOf = perContext((context) =>
  together(
    async (operatorIds) => {
      const replies = new Map();
      for (const id of new Set(operatorIds))
        replies.set(id, Buffer.from(JSON.stringify({ items: await liveMarkers(scopeFor(context, id)) })));
      return operatorIds.map((id) => replies.get(id));
    },
    { limit: 100 },
  ),
);

export const routes = [
  route(
    'GET /live',
    { who: 'manager', summary: 'List open shifts with their newest positions' },
    async ({ context, scope, res }) => sendJsonText(res, 200, await replyReaderOf(context)(scope.operatorId)),
  ),
];
