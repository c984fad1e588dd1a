import { asc, desc, sql, type Column, type SQL } from 'drizzle-orm';
import * as v from 'valibot';
import { ApiError } from '../http/ApiError.js';

export interface PageRequest {
  cursor?: string;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** A total order for keyset pagination: by `sortColumn`, then by `idColumn`. */
export interface SortOrder {
  sortColumn: Column;
  idColumn: Column;
  direction: 'ascending' | 'descending';
}

const cursorSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.strictTuple([v.union([v.string(), v.number()]), v.string()]),
);

type CursorKey = v.InferOutput<typeof cursorSchema>;

export function getOrderTerms({ sortColumn, idColumn, direction }: SortOrder): SQL[] {
  return [sortColumn, idColumn].map(direction === 'ascending' ? asc : desc);
}

export function getCursorCondition(order: SortOrder, cursor?: string): SQL | undefined {
  if (cursor === undefined) return undefined;
  const parsed = v.safeParse(cursorSchema, Buffer.from(cursor, 'base64url').toString());
  if (!parsed.success) {
    throw new ApiError('VALIDATION_FAILED', 'cursor is not the nextCursor of a previous page');
  }
  const [sortValue, id] = parsed.output;
  const operator = order.direction === 'ascending' ? sql`>` : sql`<`;
  return sql`(${order.sortColumn}, ${order.idColumn}) ${operator} (${sortValue}, ${id})`;
}

/** `rows` is the result of a query for `limit + 1` rows; the extra row signals a next page. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getCursorKey: (row: Row) => CursorKey,
): Page<Row> {
  if (rows.length <= limit) return { items: rows, nextCursor: null };
  const cursorJson = JSON.stringify(getCursorKey(rows[limit - 1]));
  return { items: rows.slice(0, limit), nextCursor: Buffer.from(cursorJson).toString('base64url') };
}
