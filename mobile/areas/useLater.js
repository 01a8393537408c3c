import { parts } from './later';

/** An installed app has all of its code at hand. */
export const useLater = (name) => ({ Part: name && parts[name]().default });
