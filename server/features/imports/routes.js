import { normalizeEncoding } from '@exodus/bytes/encoding.js';
import * as z from 'zod';
import { CSV_MAX_BYTES } from '#rules/importLimits.js';
import { line, oneOf, optional } from '#rules/schemas/fields.js';
import { ApiError } from '../../http/errors.js';
import { route } from '../../http/route.js';
import { addBlockEntries } from '../blocks/index.js';
import { getOperator } from '../operators/index.js';
import { storeRecords } from '../partners/index.js';
import { BLOCK_LIST, importCsv, ImportProblem, PERMITS } from './index.js';

// "replacement" is a name in the Encoding Standard, but no text can be decoded with it.
const isEncoding = (label) => ![null, 'replacement'].includes(normalizeEncoding(label));

const query = z.object({
  date_order: optional(oneOf(['mdy', 'dmy'])),
  encoding: optional(line(40).refine(isEncoding, 'Name an encoding, such as utf-8 or windows-1252.')),
});

const importRoute = (path, summary, format, store) =>
  route(`POST ${path}`, { who: 'manager', summary, query, raw: { limit: CSV_MAX_BYTES } }, async (request) => {
    const { scope, body } = request;
    const { timezone } = await getOperator(scope);
    const options = { timezone, date_order: request.query.date_order, encoding: request.query.encoding ?? undefined };
    try {
      return await importCsv(body, format, options, (records) => store(scope, records));
    } catch (error) {
      throw error instanceof ImportProblem ? new ApiError(400, error.code, error.message, error.details) : error;
    }
  });

export const routes = [
  importRoute('/block-entries/import', 'Import a block list from CSV', BLOCK_LIST, addBlockEntries),
  importRoute('/partner/permits/import', 'Import permits from CSV', PERMITS, storeRecords),
];
