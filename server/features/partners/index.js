export { checkAtIssue } from './checks.js';
export { isCoveredLocally } from './local.js';
export { storeRecords } from './records.js';
