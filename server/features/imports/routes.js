import { normalizeEncoding } from '@exodus/bytes/encoding.js';
import * as z from 'zod';
import { CSV_MAX_BYTES } from '#rules/importLimits.js';
import { line, oneOf, optional } from '#rules/schemas/fields.js';
import { ApiError } from '../../http/errors.js';
import { route } from '../../http/route.js';
import { getOperator } from '../operators/index.js';
import { BLOCK_LIST, PERMITS } from './formats.js';
import { ImportProblem } from './ImportProblem.js';
import { IMPORT_JOB } from './jobs.js';
import { importRecords } from './staging.js';
import { readTable } from './table.js';

// "replacement" is a name in the Encoding Standard, but no text can be decoded with it.
const isEncoding = (label) => ![null, 'replacement'].includes(normalizeEncoding(label));

const query = z.object({
  date_order: optional(oneOf(['mdy', 'dmy'])),
  encoding: optional(line(40).refine(isEncoding, 'Name an encoding, such as utf-8 or windows-1252.')),
});

async function importCsv(scope, format, bytes, { date_order, encoding }) {
  const { timezone } = await getOperator(scope);
  const file = { bytes, encoding: encoding ?? undefined };
  const table = await readTable(file, format, { timezone, dateOrder: date_order }).catch((error) => {
    throw error instanceof ImportProblem ? new ApiError(400, error.code, error.message, error.details) : error;
  });
  const isStored = await importRecords(scope, format.kind, table.batches());
  if (!isStored) scope.context.jobs.nudge(IMPORT_JOB);
  return {
    imported: table.count,
    ...(!isStored && { still_storing: true }),
    ...(table.ignoredColumns.length > 0 && { ignored_columns: table.ignoredColumns }),
  };
}

const importRoute = (path, summary, format) =>
  route(`POST ${path}`, { who: 'manager', summary, query, raw: { limit: CSV_MAX_BYTES } }, (request) =>
    importCsv(request.scope, format, request.body, request.query),
  );

export const routes = [
  importRoute('/block-entries/import', 'Import a block list from CSV', BLOCK_LIST),
  importRoute('/partner/permits/import', 'Import permits from CSV', PERMITS),
];
