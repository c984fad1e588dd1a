import {
  customType,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import type { Schemas } from '../http/types.js';
import type { CheckResult } from '../operations/types.js';

const float32Vector = customType<{ data: Float32Array; driverData: Buffer }>({
  dataType: () => 'blob',
  toDriver: vector => Buffer.from(vector.buffer, vector.byteOffset, vector.byteLength),
  // The copy gives the values the 4-byte alignment that Float32Array requires.
  fromDriver: bytes => new Float32Array(new Uint8Array(bytes).buffer),
});

const createTimestampColumn = (name: string) => integer(name, { mode: 'timestamp_ms' }).notNull();

const createOwnerIdColumn = () =>
  text('owner_id')
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });

export const accounts = sqliteTable('accounts', {
  id: text('id').primaryKey(),
  email: text('email').notNull().unique(),
  passwordHash: text('password_hash').notNull(),
  winkEnabled: integer('wink_enabled', { mode: 'boolean' }).notNull().default(true),
  createdAt: createTimestampColumn('created_at'),
});

export const sessions = sqliteTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    ownerId: createOwnerIdColumn(),
    lastUsedAt: createTimestampColumn('last_used_at'),
  },
  table => [index('sessions_owner').on(table.ownerId)],
);

export const resetCodes = sqliteTable('reset_codes', {
  ownerId: createOwnerIdColumn().primaryKey(),
  codeHash: text('code_hash').notNull(),
  remainingAttemptCount: integer('remaining_attempt_count').notNull(),
  expiresAt: createTimestampColumn('expires_at'),
});

/** The columns are those that rate-limiter-flexible expects. */
export const rateLimits = sqliteTable('rate_limits', {
  key: text('key').primaryKey(),
  points: integer('points').notNull().default(0),
  expire: integer('expire'),
});

/** Has a row while copies of erased rows may remain in unused space of the database file. */
export const vacuumRequests = sqliteTable('vacuum_requests', {
  requestedAt: createTimestampColumn('requested_at'),
});

export const people = sqliteTable(
  'people',
  {
    id: text('id').primaryKey(),
    ownerId: createOwnerIdColumn(),
    name: text('name').notNull(),
    uniqueKey: text('unique_key').notNull(),
    searchKey: text('search_key').notNull(),
    idempotencyKey: text('idempotency_key'),
    createdAt: createTimestampColumn('created_at'),
    updatedAt: createTimestampColumn('updated_at'),
  },
  table => [
    uniqueIndex('people_unique_key').on(table.ownerId, table.uniqueKey),
    uniqueIndex('people_idempotency_key').on(table.ownerId, table.idempotencyKey),
    index('people_search_key').on(table.ownerId, table.searchKey, table.id),
    index('people_created_at').on(table.ownerId, table.createdAt, table.id),
  ],
);

/** One row for each image file: an enrolled face, or an input of `operationId`. */
export const images = sqliteTable(
  'images',
  {
    id: text('id').primaryKey(),
    ownerId: createOwnerIdColumn(),
    operationId: text('operation_id').references(() => operations.id, { onDelete: 'cascade' }),
    inputIndex: integer('input_index'),
    width: integer('width').notNull(),
    height: integer('height').notNull(),
    faceBox: text('face_box', { mode: 'json' }).$type<Schemas['Box']>().notNull(),
  },
  table => [
    index('images_owner').on(table.ownerId, table.id),
    index('images_operation').on(table.operationId, table.ownerId),
  ],
);

export const faces = sqliteTable(
  'faces',
  {
    id: text('id')
      .primaryKey()
      .references(() => images.id, { onDelete: 'cascade' }),
    ownerId: createOwnerIdColumn(),
    personId: text('person_id')
      .notNull()
      .references(() => people.id, { onDelete: 'cascade' }),
    consent: integer('consent', { mode: 'boolean' }).notNull(),
    idempotencyKey: text('idempotency_key'),
    createdAt: createTimestampColumn('created_at'),
    embeddingVersion: integer('embedding_version').notNull(),
    embedding: float32Vector('embedding').notNull(),
  },
  table => [
    uniqueIndex('faces_idempotency_key').on(table.ownerId, table.idempotencyKey),
    index('faces_person').on(table.personId, table.ownerId, table.createdAt),
    index('faces_embedding_version').on(table.embeddingVersion, table.ownerId),
  ],
);

export const operations = sqliteTable(
  'operations',
  {
    id: text('id').primaryKey(),
    ownerId: createOwnerIdColumn(),
    type: text('type').$type<Schemas['OperationType']>().notNull(),
    status: text('status', { enum: ['pending', 'done', 'failed'] }).notNull(),
    idempotencyKey: text('idempotency_key'),
    createdAt: createTimestampColumn('created_at'),
    errorCode: text('error_code').$type<Schemas['ErrorCode']>(),
    refusedImageIndex: integer('refused_image_index'),
    /** Holds no name, person id or landmarks: the two tables below supply them on read. */
    result: text('result', { mode: 'json' }).$type<CheckResult>(),
  },
  table => [
    uniqueIndex('operations_idempotency_key').on(table.ownerId, table.idempotencyKey),
    index('operations_created_at').on(table.ownerId, table.createdAt, table.id),
    index('operations_type').on(table.ownerId, table.type, table.createdAt, table.id),
    index('operations_status').on(table.status),
  ],
);

/** The people that an operation named. `personId` becomes null when that person is deleted. */
export const operationMatches = sqliteTable(
  'operation_matches',
  {
    operationId: text('operation_id')
      .notNull()
      .references(() => operations.id, { onDelete: 'cascade' }),
    faceIndex: integer('face_index').notNull(),
    isAlternative: integer('is_alternative', { mode: 'boolean' }).notNull(),
    personId: text('person_id').references(() => people.id, { onDelete: 'set null' }),
    faceId: text('face_id').references(() => faces.id, { onDelete: 'set null' }),
    // Copied from the operation, so that one index answers a filtered name search.
    ownerId: text('owner_id').notNull(),
    type: text('type').$type<Schemas['OperationType']>().notNull(),
    createdAt: createTimestampColumn('created_at'),
  },
  table => [
    primaryKey({ columns: [table.operationId, table.faceIndex, table.isAlternative] }),
    index('operation_matches_person').on(table.personId),
    index('operation_matches_face').on(table.faceId),
    // With `ownerId` first, SQLite would also scan this index for lookups by `operationId`.
    index('operation_matches_search').on(
      table.isAlternative,
      table.ownerId,
      table.createdAt,
      table.operationId,
      table.type,
      table.personId,
    ),
  ],
);

/** The mesh of each analysed face. A separate table, because lists never read it. */
export const operationLandmarks = sqliteTable('operation_landmarks', {
  operationId: text('operation_id')
    .primaryKey()
    .references(() => operations.id, { onDelete: 'cascade' }),
  landmarksByFace: text('landmarks_by_face', { mode: 'json' }).$type<number[][][]>().notNull(),
});
