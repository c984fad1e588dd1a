import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../database/connection.js';
import { operationLandmarks, operationMatches, operations } from '../database/schema.js';
import type { Schemas } from '../http/types.js';
import type { CheckOutcome } from './types.js';

export type OperationRow = typeof operations.$inferSelect;

const isOperation = (ownerId: string, operationId: string) =>
  and(eq(operations.ownerId, ownerId), eq(operations.id, operationId));

/** Reads and writes single operations. HistoryRepository answers the list queries. */
export class OperationRepository {
  constructor(private readonly database: Database) {}

  findOperation(ownerId: string, operationId: string): OperationRow | undefined {
    return this.database.select().from(operations).where(isOperation(ownerId, operationId)).get();
  }

  findOperationByIdempotencyKey(ownerId: string, idempotencyKey: string): OperationRow | undefined {
    return this.database
      .select()
      .from(operations)
      .where(and(eq(operations.ownerId, ownerId), eq(operations.idempotencyKey, idempotencyKey)))
      .get();
  }

  /** Inserts a pending operation, or resets the one that has this idempotency key. */
  startOperation(
    ownerId: string,
    type: Schemas['OperationType'],
    idempotencyKey?: string,
  ): OperationRow {
    const pendingState = {
      type,
      status: 'pending',
      createdAt: new Date(),
      errorCode: null,
      refusedImageIndex: null,
    } as const;
    return this.database
      .insert(operations)
      .values({ id: randomUUID(), ownerId, idempotencyKey, ...pendingState })
      .onConflictDoUpdate({
        target: [operations.ownerId, operations.idempotencyKey],
        set: pendingState,
      })
      .returning()
      .all()[0];
  }

  /** Must run in a transaction. */
  completeOperation(ownerId: string, operation: OperationRow, outcome: CheckOutcome): void {
    const { id: operationId, type, createdAt } = operation;
    const { result, matches = [], landmarksByFace } = outcome;
    this.database
      .update(operations)
      .set({ status: 'done', result })
      .where(isOperation(ownerId, operationId))
      .run();
    if (matches.length > 0) {
      this.database
        .insert(operationMatches)
        .values(matches.map(match => ({ ...match, operationId, ownerId, type, createdAt })))
        .run();
    }
    if (landmarksByFace) {
      this.database.insert(operationLandmarks).values({ operationId, landmarksByFace }).run();
    }
  }

  failOperation(
    ownerId: string,
    operationId: string,
    errorCode: Schemas['ErrorCode'],
    refusedImageIndex?: number,
  ): void {
    this.database
      .update(operations)
      .set({ status: 'failed', errorCode, refusedImageIndex })
      .where(isOperation(ownerId, operationId))
      .run();
  }

  /** Covers every account. */
  listPendingOperations(): OperationRow[] {
    return this.database.select().from(operations).where(eq(operations.status, 'pending')).all();
  }

  deleteOperation(ownerId: string, operationId: string): void {
    this.database.delete(operations).where(isOperation(ownerId, operationId)).run();
  }
}
