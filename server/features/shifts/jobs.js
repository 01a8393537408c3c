import { keepUp } from './upkeep.js';

export const jobs = [{ name: 'shifts', everyMs: 5000, run: keepUp }];
