import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/connection.js';
import { equalsPlaceholder, isInPlaceholder } from '../database/placeholders.js';
import { operationLandmarks, operationMatches, operations, people } from '../database/schema.js';
import type { Schemas } from '../http/types.js';
import type { CheckOutcome, NamedMatch } from './types.js';

export type OperationRow = typeof operations.$inferSelect;

function prepareQueries(database: Database) {
  const hasOwner = equalsPlaceholder(operations.ownerId, 'ownerId');
  const hasOwnerAndId = and(hasOwner, equalsPlaceholder(operations.id, 'operationId'));
  const { operationId, faceIndex, isAlternative, personId, faceId } = operationMatches;

  return {
    findOperation: database.select().from(operations).where(hasOwnerAndId).prepare(),
    findByIdempotencyKey: database
      .select()
      .from(operations)
      .where(and(hasOwner, equalsPlaceholder(operations.idempotencyKey, 'idempotencyKey')))
      .prepare(),
    findLandmarks: database
      .select({ landmarksByFace: operationLandmarks.landmarksByFace })
      .from(operationLandmarks)
      .innerJoin(operations, eq(operations.id, operationLandmarks.operationId))
      .where(hasOwnerAndId)
      .prepare(),
    listMatches: database
      .select({ operationId, faceIndex, isAlternative, personId, faceId, name: people.name })
      .from(operationMatches)
      .leftJoin(people, eq(people.id, personId))
      .where(
        and(
          equalsPlaceholder(operationMatches.ownerId, 'ownerId'),
          isInPlaceholder(operationId, 'operationIds'),
        ),
      )
      .orderBy(operationId, faceIndex)
      .prepare(),
    startOperation: database
      .insert(operations)
      .values({
        id: sql.placeholder('id'),
        ownerId: sql.placeholder('ownerId'),
        idempotencyKey: sql.placeholder('idempotencyKey'),
        type: sql.placeholder('type'),
        createdAt: sql.placeholder('createdAt'),
        status: 'pending',
      })
      .onConflictDoUpdate({
        target: [operations.ownerId, operations.idempotencyKey],
        set: {
          type: sql`excluded.type`,
          createdAt: sql`excluded.created_at`,
          status: 'pending',
          errorCode: null,
          refusedImageIndex: null,
        },
      })
      .returning()
      .prepare(),
  };
}

const isOperation = (ownerId: string, operationId: string) =>
  and(eq(operations.ownerId, ownerId), eq(operations.id, operationId));

/** Reads and writes operations by id. HistoryRepository answers the filtered queries. */
export class OperationRepository {
  private readonly queries: ReturnType<typeof prepareQueries>;

  constructor(private readonly database: Database) {
    this.queries = prepareQueries(database);
  }

  findOperation(ownerId: string, operationId: string): OperationRow | undefined {
    return this.queries.findOperation.get({ ownerId, operationId });
  }

  findOperationByIdempotencyKey(ownerId: string, idempotencyKey: string): OperationRow | undefined {
    return this.queries.findByIdempotencyKey.get({ ownerId, idempotencyKey });
  }

  findLandmarks(ownerId: string, operationId: string): number[][][] | undefined {
    return this.queries.findLandmarks.get({ ownerId, operationId })?.landmarksByFace;
  }

  listMatches(ownerId: string, operationIds: string[]): NamedMatch[] {
    return this.queries.listMatches.all({ ownerId, operationIds: JSON.stringify(operationIds) });
  }

  /** Inserts a pending operation, or resets the one that has this idempotency key. */
  startOperation(
    ownerId: string,
    type: Schemas['OperationType'],
    idempotencyKey?: string,
  ): OperationRow {
    const values = { id: randomUUID(), ownerId, idempotencyKey, type, createdAt: new Date() };
    return this.queries.startOperation.all(values)[0];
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
