/** Every issuer of plates that a lookup accepts, by code. */
export const STATE_NAMES = {
  AL: 'Alabama',
  AK: 'Alaska',
  AZ: 'Arizona',
  AR: 'Arkansas',
  CA: 'California',
  CO: 'Colorado',
  CT: 'Connecticut',
  DE: 'Delaware',
  DC: 'District of Columbia',
  FL: 'Florida',
  GA: 'Georgia',
  HI: 'Hawaii',
  ID: 'Idaho',
  IL: 'Illinois',
  IN: 'Indiana',
  IA: 'Iowa',
  KS: 'Kansas',
  KY: 'Kentucky',
  LA: 'Louisiana',
  ME: 'Maine',
  MD: 'Maryland',
  MA: 'Massachusetts',
  MI: 'Michigan',
  MN: 'Minnesota',
  MS: 'Mississippi',
  MO: 'Missouri',
  MT: 'Montana',
  NE: 'Nebraska',
  NV: 'Nevada',
  NH: 'New Hampshire',
  NJ: 'New Jersey',
  NM: 'New Mexico',
  NY: 'New York',
  NC: 'North Carolina',
  ND: 'North Dakota',
  OH: 'Ohio',
  OK: 'Oklahoma',
  OR: 'Oregon',
  PA: 'Pennsylvania',
  RI: 'Rhode Island',
  SC: 'South Carolina',
  SD: 'South Dakota',
  TN: 'Tennessee',
  TX: 'Texas',
  UT: 'Utah',
  VT: 'Vermont',
  VA: 'Virginia',
  WA: 'Washington',
  WV: 'West Virginia',
  WI: 'Wisconsin',
  WY: 'Wyoming',
  AS: 'American Samoa',
  GU: 'Guam',
  MP: 'Northern Mariana Islands',
  PR: 'Puerto Rico',
  VI: 'U.S. Virgin Islands',
  AB: 'Alberta',
  BC: 'British Columbia',
  MB: 'Manitoba',
  NB: 'New Brunswick',
  NL: 'Newfoundland and Labrador',
  NT: 'Northwest Territories',
  NS: 'Nova Scotia',
  NU: 'Nunavut',
  ON: 'Ontario',
  PE: 'Prince Edward Island',
  QC: 'Quebec',
  SK: 'Saskatchewan',
  YT: 'Yukon',
  MX: 'Mexico',
  DP: 'Diplomatic',
  GV: 'Government',
  XX: 'Other or unknown',
};

export const STATE_CODES = Object.keys(STATE_NAMES);

const OTHER_SPELLINGS = {
  'Washington DC': 'DC',
  'Virgin Islands': 'VI',
  Newfoundland: 'NL',
  PEI: 'PE',
  'Yukon Territory': 'YT',
  Other: 'XX',
  Unknown: 'XX',
};

const spelling = (text) =>
  text
    .normalize('NFD')
    .replaceAll('&', 'and')
    .replace(/[\s.,\p{M}-]/gu, '')
    .toUpperCase();

const CODE_BY_SPELLING = new Map([
  ...STATE_CODES.flatMap((code) => [
    [code, code],
    [spelling(STATE_NAMES[code]), code],
  ]),
  ...Object.entries(OTHER_SPELLINGS).map(([name, code]) => [spelling(name), code]),
]);

/** The code for a state written as a code or a name, in any case; null if there is none. */
export const stateCode = (text) => CODE_BY_SPELLING.get(text) ?? CODE_BY_SPELLING.get(spelling(text)) ?? null;
