export { getOperator, operatorBySlug, operatorIdByFeedKey } from './settings.js';
export { setupLink } from './setup.js';
