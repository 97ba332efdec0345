import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { keyedHash } from '../config/secret.js';
import { sequelize } from '../database/connection.js';
import { ApiError } from '../utils/errors.js';

/**
 * At most `points` uses for each key in `minutes`, counted in the database across all processes.
 * Call it outside any transaction: it takes a connection of its own.
 */
export function defineLimit(name, points, minutes) {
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
        throw Object.assign(new ApiError(429, 'too_many_requests', `Too many tries. Wait ${retryAfter} seconds.`), {
          retryAfter,
        });
      }
    },
    clear: (key) => limiter().delete(keyedHash(key)),
  };
}
