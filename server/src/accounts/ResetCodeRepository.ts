import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Database } from '../database/connection.js';
import { resetCodes } from '../database/schema.js';

type ResetCode = Omit<typeof resetCodes.$inferSelect, 'ownerId'>;

const isCode = (ownerId: string, codeHash: string) =>
  and(eq(resetCodes.ownerId, ownerId), eq(resetCodes.codeHash, codeHash));

export class ResetCodeRepository {
  constructor(private readonly database: Database) {}

  /** An account has one code at a time. */
  replaceCode(ownerId: string, code: ResetCode): void {
    this.database
      .insert(resetCodes)
      .values({ ownerId, ...code })
      .onConflictDoUpdate({ target: resetCodes.ownerId, set: code })
      .run();
  }

  /** Returns the code's hash, or undefined when it has expired or has no attempts left. */
  consumeAttempt(ownerId: string): string | undefined {
    return this.database
      .update(resetCodes)
      .set({ remainingAttemptCount: sql`${resetCodes.remainingAttemptCount} - 1` })
      .where(
        and(
          eq(resetCodes.ownerId, ownerId),
          gt(resetCodes.remainingAttemptCount, 0),
          gt(resetCodes.expiresAt, new Date()),
        ),
      )
      .returning()
      .all()
      .at(0)?.codeHash;
  }

  refundAttempt(ownerId: string, codeHash: string): void {
    this.database
      .update(resetCodes)
      .set({ remainingAttemptCount: sql`${resetCodes.remainingAttemptCount} + 1` })
      .where(isCode(ownerId, codeHash))
      .run();
  }

  /** Returns false when the code has already been used or replaced. */
  deleteCode(ownerId: string, codeHash: string): boolean {
    const { changes } = this.database.delete(resetCodes).where(isCode(ownerId, codeHash)).run();
    return changes > 0;
  }

  deleteExpiredCodes(): void {
    this.database.delete(resetCodes).where(lte(resetCodes.expiresAt, new Date())).run();
  }
}
