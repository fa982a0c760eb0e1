import { createError } from "@longlead/shared/api/errors";
import type pg from "pg";
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from "rate-limiter-flexible";

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;

export const RATE_LIMITS = {
  signInsPerAddress: { points: 300, duration: 10 * MINUTE_SECONDS },
  linkAttemptsPerAddress: { points: 10, duration: 15 * MINUTE_SECONDS },
  mobileCodesPerMember: { points: 5, duration: HOUR_SECONDS },
  textsPerMember: { points: 3000, duration: DAY_SECONDS },
  callsPerMember: { points: 500, duration: DAY_SECONDS },
  uploadsPerMember: { points: 1000, duration: DAY_SECONDS },
  uploadsPerClient: { points: 100, duration: DAY_SECONDS },
  eventsPerClient: { points: 3000, duration: MINUTE_SECONDS },
};

type LimitName = keyof typeof RATE_LIMITS;

/** Uses its own pool connection, so it must not be called inside a transaction. */
export interface RateLimiter {
  /** Throws `rate_limited` once the limit is exceeded. */
  consumePoint(limit: LimitName, key: string): Promise<void>;
  refundPoint(limit: LimitName, key: string): Promise<void>;
}

export function createRateLimiter(pool: pg.Pool): RateLimiter {
  const limiters = new Map<LimitName, RateLimiterAbstract>();

  function createLimiter(name: LimitName): RateLimiterAbstract {
    const options = { ...RATE_LIMITS[name], keyPrefix: name };
    // A socket lives on one server, so its flood guard needs no shared state.
    if (name === "eventsPerClient") return new RateLimiterMemory(options);
    return new RateLimiterPostgres({
      ...options,
      storeClient: pool,
      storeType: "pool",
      tableName: "rate_limits",
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  }

  function getLimiter(name: LimitName): RateLimiterAbstract {
    const limiter = limiters.get(name) ?? createLimiter(name);
    limiters.set(name, limiter);
    return limiter;
  }

  return {
    async consumePoint(limit, key) {
      try {
        await getLimiter(limit).consume(key);
      } catch (error) {
        throw error instanceof RateLimiterRes ? createError("rate_limited") : error;
      }
    },
    async refundPoint(limit, key) {
      await getLimiter(limit).reward(key);
    },
  };
}
