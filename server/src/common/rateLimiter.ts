import { getTableName } from 'drizzle-orm';
import { millisecondsInSecond } from 'date-fns/constants';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './ApiError.js';
import { hashWithKey } from './secrets.js';
import { rateLimits } from './tables.js';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** Counts in PostgreSQL, so limits hold across instances. It uses the pool: never call it inside a transaction. */
export interface RateLimiter {
  /** Counts one attempt by `subject`, and throws `rate_limited` above `limit.maxCount`. */
  consume(limit: RateLimit, subject: string): Promise<void>;
  /** Takes back one attempt, for limits that count only failures. */
  restore(limit: RateLimit, subject: string): Promise<void>;
}

export function createRateLimiter(pool: pg.Pool, hashSecret: string): RateLimiter {
  function createStore(limit: RateLimit): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.maxCount,
      duration: limit.windowSeconds,
    });
  }

  return {
    async consume(limit, subject) {
      try {
        await createStore(limit).consume(hashWithKey(hashSecret, subject));
      } catch (error) {
        if (error instanceof RateLimiterRes) {
          throw new ApiError('rate_limited', {
            retryAfterSeconds: Math.ceil(error.msBeforeNext / millisecondsInSecond),
          });
        }
        throw error;
      }
    },
    async restore(limit, subject) {
      await createStore(limit).reward(hashWithKey(hashSecret, subject));
    },
  };
}
