const csv = (...lines) => `${lines.join('\r\n')}\r\n`;

export const BLOCK_LIST_SAMPLE = csv(
  'plate,state,reason,expires_at',
  'SAMPLE1,CA,Property manager,',
  'SAMPLE2,Nevada,"Contractor, roof repairs",2030-06-30',
);

export const PERMITS_SAMPLE = csv(
  'plate,state,zone,valid_from,valid_until',
  'SAMPLE1,CA,A1,2030-01-01,2030-01-31',
  'SAMPLE2,Nevada,,2030-01-01,',
);
