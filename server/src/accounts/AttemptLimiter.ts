import { hash } from 'node:crypto';
import { lt } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { RateLimiterRes, RateLimiterSQLite } from 'rate-limiter-flexible';
import type { Database } from '../database/connection.js';
import { rateLimits } from '../database/schema.js';
import { ApiError } from '../http/ApiError.js';

interface Policy {
  maxPerAccount: number;
  maxPerAddress: number;
  windowMinutes: number;
  /** True where a success has a cost too: a new account or a sent mail. */
  countsSuccess: boolean;
}

const ACTIONS = ['logIn', 'register', 'requestReset', 'confirmReset', 'deleteAccount'] as const;
type Action = (typeof ACTIONS)[number];

export const ATTEMPT_POLICIES: Record<Action, Policy> = {
  logIn: { maxPerAccount: 10, maxPerAddress: 50, windowMinutes: 15, countsSuccess: false },
  register: { maxPerAccount: 10, maxPerAddress: 30, windowMinutes: 60, countsSuccess: true },
  requestReset: { maxPerAccount: 5, maxPerAddress: 30, windowMinutes: 60, countsSuccess: true },
  confirmReset: { maxPerAccount: 10, maxPerAddress: 50, windowMinutes: 60, countsSuccess: false },
  deleteAccount: { maxPerAccount: 5, maxPerAddress: 30, windowMinutes: 15, countsSuccess: false },
};

interface AttemptSource {
  email: string;
  ipAddress: string;
}

/** Limits attempts per account and per IP address. The counters are stored in the database. */
export class AttemptLimiter {
  constructor(private readonly database: Database) {}

  /** Counts the attempt before running it, so that parallel attempts cannot exceed the limit. */
  async runAttempt<Result>(
    action: Action,
    { email, ipAddress }: AttemptSource,
    attempt: () => Promise<Result>,
  ): Promise<Result> {
    const addressCounter = this.getCounter(action, 'maxPerAddress', getNetworkKey(ipAddress));
    const accountCounter = this.getCounter(action, 'maxPerAccount', email);

    const incrementedCounters = [];
    try {
      for (const counter of [addressCounter, accountCounter]) {
        // A counter is also incremented when it rejects the attempt.
        incrementedCounters.push(counter);
        await counter.increment();
      }
      const result = await attempt();
      if (!ATTEMPT_POLICIES[action].countsSuccess) {
        await Promise.all([addressCounter.decrement(), accountCounter.clear()]);
      }
      return result;
    } catch (error) {
      // Refused retries and server faults are not attempts, or they would lock a shared address.
      const { status } = ApiError.from(error);
      if (status === 429 || status >= 500) {
        await Promise.all(incrementedCounters.map(counter => counter.decrement()));
      }
      throw error;
    }
  }

  async deleteAccountCounters(email: string): Promise<void> {
    await Promise.all(
      ACTIONS.map(action => this.getCounter(action, 'maxPerAccount', email).clear()),
    );
  }

  deleteExpiredCounters(): void {
    this.database.delete(rateLimits).where(lt(rateLimits.expire, Date.now())).run();
  }

  private getCounter(action: Action, limit: 'maxPerAccount' | 'maxPerAddress', subject: string) {
    const policy = ATTEMPT_POLICIES[action];
    const limiter = new RateLimiterSQLite({
      storeClient: this.database.$client,
      storeType: 'better-sqlite3',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: `${action}:${limit}`,
      points: policy[limit],
      duration: policy.windowMinutes * 60,
    });
    const key = hash('sha256', subject);
    return {
      increment: () => limiter.consume(key).catch(throwLimitError),
      decrement: () => limiter.reward(key),
      clear: () => limiter.delete(key),
    };
  }
}

function throwLimitError(rejection: unknown): never {
  if (!(rejection instanceof RateLimiterRes)) throw rejection;
  const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
  throw new ApiError('TOO_MANY_ATTEMPTS', 'Too many attempts', { retryAfterSeconds });
}

/** One IPv6 subscriber controls a whole /64 network, so its addresses share a counter. */
function getNetworkKey(ipAddress: string): string {
  return ipaddr.isValid(ipAddress)
    ? ipaddr.process(ipAddress).toByteArray().slice(0, 8).join('.')
    : ipAddress;
}
