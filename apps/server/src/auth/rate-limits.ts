import { getTableName } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Database } from '../database/database';
import { rateLimits } from '../database/tables';
import { ApiError } from '../errors';

interface RateLimit {
  name: string;
  maxCount: number;
  windowSec: number;
}

export function createRateLimiter(database: Database, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSec,
  });
}

/** An IPv6 client controls a whole /64, so the network counts as one client. */
export function getClientKey(ip: string): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString();
}

export async function enforceRateLimit(limiter: RateLimiterPostgres, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSec = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    throw new ApiError('rate_limited', `Too many requests; retry after ${retryAfterSec} s`, {
      headers: { 'retry-after': String(retryAfterSec) },
    });
  }
}

async function refundPoint(limiter: RateLimiterPostgres, key: string): Promise<void> {
  const { consumedPoints } = await limiter.reward(key);
  // If the point's window has ended, the refund must not raise the next window's limit.
  if (consumedPoints < 0) await limiter.penalty(key);
}

/** Runs `action` within the limit. A call that is refused or fails does not count. */
export async function runRateLimited(
  limiter: RateLimiterPostgres,
  key: string,
  action: () => Promise<void>,
): Promise<void> {
  try {
    await enforceRateLimit(limiter, key);
    await action();
  } catch (error) {
    // Any other error comes from PostgreSQL, which may not have counted the call.
    if (error instanceof ApiError) await refundPoint(limiter, key);
    throw error;
  }
}
