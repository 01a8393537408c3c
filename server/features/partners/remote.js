import { partnerReply } from '#rules/schemas/partners.js';
import { getOperator } from '../operators/index.js';

// The app gives up at 5 s, and the reply still has to reach it.
const DEADLINE_MS = 4000;
const MAX_REPLY_BYTES = 256 * 1024;

async function fetchJson(url) {
  const response = await fetch(url, {
    headers: { accept: 'application/json' },
    redirect: 'error',
    signal: AbortSignal.timeout(DEADLINE_MS),
  });
  if (response.status !== 200) {
    await response.body?.cancel();
    throw new Error(`The partner answered ${response.status}.`);
  }
  const chunks = [];
  let size = 0;
  for await (const chunk of response.body) {
    size += chunk.length;
    if (size > MAX_REPLY_BYTES) throw new Error('The reply is too large.');
    chunks.push(chunk);
  }
  return JSON.parse(new TextDecoder().decode(Buffer.concat(chunks)));
}

/** The remote partner's `{rights, source}` for a vehicle, or null if it gave no usable answer in time. Never rejects. */
export async function askRemote(scope, { kind, vehicle, place }) {
  const { settings, log } = scope.context;
  try {
    const { portal_slug } = await getOperator(scope);
    const url = new URL(settings.PARTNER_URL);
    const question = { ...vehicle, kind, zone: place?.zone ?? '', operator: portal_slug };
    for (const [name, value] of Object.entries(question)) url.searchParams.set(name, value);
    const reply = partnerReply.parse(await fetchJson(url));
    const source = reply.source ?? 'partner';
    const rights = reply.records.map(({ valid_from, valid_until = null, zone = null }) => ({
      kind,
      ...vehicle,
      zone,
      valid_from,
      valid_until,
      source,
    }));
    return { rights, source };
  } catch (error) {
    log.warn({ kind, reason: error.message.slice(0, 200) }, 'The partner is unavailable');
    return null;
  }
}
