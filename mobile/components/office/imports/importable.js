const csv = (...lines) => `${lines.join('\r\n')}\r\n`;

/** What the ImportDialog of each list says, and its sample file. */
export const BLOCK_LIST_IMPORT = {
  list: 'block-list',
  title: 'Import a block list',
  help: 'The file needs columns for plate, state and reason, and may have expires_at. Its rows are added to the list.',
  sample: csv(
    'plate,state,reason,expires_at',
    'SAMPLE1,CA,Property manager,',
    'SAMPLE2,Nevada,"Contractor, roof repairs",2030-06-30',
  ),
};

export const PERMITS_IMPORT = {
  list: 'permits',
  title: 'Import permits',
  help: 'The file needs columns for plate, valid_from and valid_until, and may have state and zone. A permit with the same plate, state, zone and start is replaced.',
  sample: csv(
    'plate,state,zone,valid_from,valid_until',
    'SAMPLE1,CA,A1,2030-01-01,2030-01-31',
    'SAMPLE2,Nevada,,2030-01-01,',
  ),
};
