import * as z from 'zod';
import { id, line, optional, paging, plate, state } from './fields.js';
import { rightKind } from './partners.js';

export const lookupQuery = z.object({ plate, state, lot_id: optional(id) });

export const checkQuery = lookupQuery.extend({ kind: rightKind });

/** A page of a list that is searched by plate. */
export const plateListQuery = z.object({ ...paging, q: optional(line(100)) });
