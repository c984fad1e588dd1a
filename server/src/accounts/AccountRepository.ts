import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Database } from '../database/connection.js';
import { accounts } from '../database/schema.js';

export type AccountRow = typeof accounts.$inferSelect;

export class AccountRepository {
  constructor(private readonly database: Database) {}

  findAccount(ownerId: string): AccountRow | undefined {
    return this.database.select().from(accounts).where(eq(accounts.id, ownerId)).get();
  }

  findAccountByEmail(email: string): AccountRow | undefined {
    return this.database.select().from(accounts).where(eq(accounts.email, email)).get();
  }

  /** Returns undefined when the email is taken. */
  insertAccount(email: string, passwordHash: string): AccountRow | undefined {
    return this.database
      .insert(accounts)
      .values({ id: randomUUID(), email, passwordHash, createdAt: new Date() })
      .onConflictDoNothing()
      .returning()
      .all()
      .at(0);
  }

  updateAccount(
    ownerId: string,
    changes: Partial<Pick<AccountRow, 'passwordHash' | 'winkEnabled'>>,
  ): void {
    this.database.update(accounts).set(changes).where(eq(accounts.id, ownerId)).run();
  }

  /** Cascades to every row that the account owns. */
  deleteAccount(ownerId: string): void {
    this.database.delete(accounts).where(eq(accounts.id, ownerId)).run();
  }
}
