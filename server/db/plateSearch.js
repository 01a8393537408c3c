import { sql } from 'kysely';
import { normalizePlate } from '#rules/plates.js';

/** Narrows a query to rows whose plate holds what was typed, if anything was. A % or _ is a character like any other. */
export function withPlateLike(query, typed) {
  const part = normalizePlate(typed ?? '').replace(/[!%_]/g, '!$&');
  return part ? query.where(sql`plate like ${`%${part}%`} escape '!'`) : query;
}
