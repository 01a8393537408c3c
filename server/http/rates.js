import { RateLimiterMemory } from 'rate-limiter-flexible';
import { perContext } from '../perContext.js';
import { addressOf } from './attempts.js';
import { tooMany } from './errors.js';

// A depot of 1,000 officers who sign in or refresh within one minute stays far below this.
const limiterOf = perContext(() => new RateLimiterMemory({ points: 6000, duration: 60 }));

/** Caps the calls that one address makes without signing in. */
export async function limitRate(context, req) {
  try {
    await limiterOf(context).consume(addressOf(req));
  } catch ({ msBeforeNext }) {
    throw tooMany(msBeforeNext);
  }
}
