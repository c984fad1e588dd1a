import { and, eq, lte } from 'drizzle-orm';
import type { Database } from '../database/connection.js';
import { equalsPlaceholder } from '../database/placeholders.js';
import { sessions } from '../database/schema.js';

export type SessionRow = typeof sessions.$inferSelect;

const isSession = (ownerId: string, tokenHash: string) =>
  and(eq(sessions.ownerId, ownerId), eq(sessions.tokenHash, tokenHash));

export class SessionRepository {
  private readonly findSessionQuery;

  constructor(private readonly database: Database) {
    const hasTokenHash = equalsPlaceholder(sessions.tokenHash, 'tokenHash');
    this.findSessionQuery = database.select().from(sessions).where(hasTokenHash).prepare();
  }

  findSession(tokenHash: string): SessionRow | undefined {
    return this.findSessionQuery.get({ tokenHash });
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
