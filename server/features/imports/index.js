import { readTable } from './table.js';

export { BLOCK_LIST, PERMITS } from './formats.js';
export { ImportProblem } from './ImportProblem.js';

/**
 * Hands a file's records to `store`, a slice at a time and only once every row has passed. One transaction for a large
 * file would hold up every ticket being saved; as storing twice adds nothing, an import that is cut short can be repeated.
 */
export async function importCsv(bytes, format, { timezone, date_order, encoding }, store) {
  const table = await readTable({ bytes, encoding }, format, { timezone, dateOrder: date_order });
  for await (const records of table.batches()) await store(records);
  return { imported: table.count, ...(table.ignoredColumns.length > 0 && { ignored_columns: table.ignoredColumns }) };
}
