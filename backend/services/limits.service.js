import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { keyedHash } from '../config/secret.js';
import { sequelize } from '../database/connection.js';
import { ApiError } from '../utils/errors.js';

/**
 * At most `points` uses for each key in `minutes`, counted in the database across all processes.
 * Call it outside any transaction: it takes a connection of its own. `explanation` is the `{code, message}` of a
 * refusal that has a remedy other than waiting.
 */
export function defineLimit(name, points, minutes, explanation) {
  const limiter = () =>
    new RateLimiterPostgres({
      storeClient: sequelize,
      storeType: 'sequelize',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points,
      duration: minutes * 60,
    });

  return {
    async spend(key) {
      try {
        await limiter().consume(keyedHash(key));
      } catch (refusal) {
        if (!(refusal instanceof RateLimiterRes)) throw refusal;
        const retryAfter = Math.ceil(refusal.msBeforeNext / 1000);
        const { code = 'too_many_requests', message = `Too many tries. Wait ${retryAfter} seconds.` } =
          explanation ?? {};
        throw Object.assign(new ApiError(429, code, message), { retryAfter });
      }
    },
    refund: (key) => limiter().reward(keyedHash(key)),
    clear: (key) => limiter().delete(keyedHash(key)),
  };
}
