import path from 'node:path';
import { digestOf, randomToken } from '../../db/secrets.js';
import { cleanImage } from '../../http/images.js';

const LOGO_SIDE = 512;

export async function getOperator(scope) {
  const { logo_path, feed_key_hash, ...operator } = await scope.db
    .selectFrom('operators')
    .selectAll()
    .where('id', '=', scope.operatorId)
    .executeTakeFirstOrThrow();
  return {
    ...operator,
    logo_url: logo_path && `/logos/${operator.portal_slug}?v=${path.posix.parse(logo_path).name.slice(0, 12)}`,
    portal_url: `${scope.context.baseUrl()}/p/${operator.portal_slug}`,
    has_feed_key: Boolean(feed_key_hash),
    trial: scope.context.settings.isTrial,
  };
}

export async function changeOperator(scope, fields) {
  if (Object.keys(fields).length > 0)
    await scope.db.updateTable('operators').set(fields).where('id', '=', scope.operatorId).execute();
  return getOperator(scope);
}

export async function setLogo(scope, upload) {
  const logo = await cleanImage(upload, LOGO_SIDE);
  const logo_path = `${scope.operatorId}/logos/${digestOf(logo)}.jpg`;
  await scope.context.files.put(logo_path, logo);
  return changeOperator(scope, { logo_path });
}

/** The key is shown once, and the one before it stops working. */
export async function newFeedKey(scope) {
  const feed_key = `feed_${randomToken()}`;
  await changeOperator(scope, { feed_key_hash: digestOf(feed_key) });
  return { feed_key };
}

export const operatorBySlug = async ({ db }, slug) =>
  /^[a-z0-9-]+$/i.test(slug)
    ? db.selectFrom('operators').selectAll().where('portal_slug', '=', slug.toLowerCase()).executeTakeFirst()
    : undefined;

export const operatorIdByFeedKey = async ({ db }, key = '') =>
  (await db.selectFrom('operators').select('id').where('feed_key_hash', '=', digestOf(key)).executeTakeFirst())?.id;
