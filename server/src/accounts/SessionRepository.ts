import { and, eq, gt, lte } from 'drizzle-orm';
import type { Database } from '../database/connection.js';
import { sessions } from '../database/schema.js';

export type SessionRow = typeof sessions.$inferSelect;

const isSession = (ownerId: string, tokenHash: string) =>
  and(eq(sessions.ownerId, ownerId), eq(sessions.tokenHash, tokenHash));

export class SessionRepository {
  constructor(private readonly database: Database) {}

  findSession(tokenHash: string, usedAfter: Date): SessionRow | undefined {
    return this.database
      .select()
      .from(sessions)
      .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.lastUsedAt, usedAfter)))
      .get();
  }

  insertSession(ownerId: string, tokenHash: string): void {
    this.database.insert(sessions).values({ ownerId, tokenHash, lastUsedAt: new Date() }).run();
  }

  touchSession(ownerId: string, tokenHash: string): void {
    this.database
      .update(sessions)
      .set({ lastUsedAt: new Date() })
      .where(isSession(ownerId, tokenHash))
      .run();
  }

  deleteSession(ownerId: string, tokenHash: string): void {
    this.database.delete(sessions).where(isSession(ownerId, tokenHash)).run();
  }

  deleteAllSessions(ownerId: string): void {
    this.database.delete(sessions).where(eq(sessions.ownerId, ownerId)).run();
  }

  deleteIdleSessions(idleSince: Date): void {
    this.database.delete(sessions).where(lte(sessions.lastUsedAt, idleSince)).run();
  }
}
