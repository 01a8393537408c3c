export { changeViolation } from './changes.js';
export { flagPaidAtIssue } from './flags.js';
export { photosOf } from './photos.js';
export { readViolation } from './records.js';
