import { blockEntryRequest } from '#rules/schemas/blocks.js';
import * as fields from '#rules/schemas/fields.js';
import { permitRequest } from '#rules/schemas/partners.js';
import { stateCode } from '#rules/states.js';
import { ImportProblem, quoted } from './ImportProblem.js';

const SCIENTIFIC = /^\d([.,]\d+e[+-]?|e\+)\d+$/i;
const SPREADSHEET_ERROR = /^(#(n\/a|[a-z/0]+[!?])|#{3,})$/i;

function readPlate(cell) {
  if (SCIENTIFIC.test(cell) || SPREADSHEET_ERROR.test(cell) || /^\d+([.,]0+|,\d{3}(,\d{3})*)$/.test(cell)) {
    throw new ImportProblem(
      `a spreadsheet has turned the plate into ${quoted(cell)}. Format the column as text and retype it`,
    );
  }
  const { data, error } = fields.plate.safeParse(cell);
  if (error) throw new ImportProblem(`${quoted(cell)} is not a plate, which has 1 to 12 characters`);
  return data;
}

function readState(cell) {
  const code = stateCode(cell);
  if (!code) throw new ImportProblem(`${quoted(cell)} is not a state. Use a code such as CA, or XX for unknown`);
  return code;
}

const readAs = (field, name) => (cell) => {
  const { data, error } = field.safeParse(cell);
  if (error) throw new ImportProblem(`the ${name} cannot be used. ${error.issues[0].message.slice(0, -1)}`);
  return data;
};

const plate = {
  headings: [
    'license plate',
    'plate number',
    'license plate number',
    'plate no',
    'lpn',
    'tag',
    'tag number',
    'license',
  ],
  read: readPlate,
};
const state = { headings: ['plate state', 'license state', 'state/province', 'province', 'st'], read: readState };
const end = {
  headings: [
    ...['expires_at', 'valid_until', 'valid to', 'valid through', 'expires', 'expires on', 'expiry', 'expiry date'],
    ...['expiration', 'expiration date', 'end date', 'last day', 'until', 'end', 'ends', 'to'],
  ],
  date: 'end',
  nullable: true,
};

/* An `optional` column may be missing from a file, and a `nullable` one may have empty cells. */

export const BLOCK_LIST = {
  kind: 'block_list',
  columns: {
    plate,
    state,
    reason: {
      headings: ['note', 'notes', 'comment', 'comments', 'description'],
      read: readAs(blockEntryRequest.shape.reason, 'reason'),
    },
    expires_at: { ...end, optional: true },
  },
  toRecord: (row) => row,
};

export const PERMITS = {
  kind: 'permits',
  columns: {
    plate,
    state: { ...state, optional: true, nullable: true },
    zone: {
      headings: ['zone code', 'partner zone'],
      read: readAs(permitRequest.shape.zone, 'zone'),
      optional: true,
      nullable: true,
    },
    valid_from: { headings: ['start date', 'first day', 'from', 'start', 'starts', 'effective date'], date: 'start' },
    // Its heading is required, or one that is misspelt would make every permit endless.
    valid_until: end,
  },
  toRecord(row) {
    if (row.valid_until && row.valid_until <= row.valid_from)
      throw new ImportProblem('the permit ends before it starts');
    return row;
  },
};
