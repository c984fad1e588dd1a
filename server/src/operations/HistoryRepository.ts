import { and, count, eq, gte, inArray, lt, sql } from 'drizzle-orm';
import type { Database } from '../database/connection.js';
import {
  createPage,
  getCursorCondition,
  getOrderTerms,
  type Page,
  type PageRequest,
  type SortOrder,
} from '../database/pagination.js';
import { operationMatches, operations, people } from '../database/schema.js';
import type { Schemas } from '../http/types.js';
import type { OperationRow } from './OperationRepository.js';

export interface HistoryFilter {
  type?: Schemas['OperationType'];
  from?: Date;
  to?: Date;
  searchKey?: string;
}

const OPERATION_ORDER: SortOrder = {
  sortColumn: operations.createdAt,
  idColumn: operations.id,
  direction: 'descending',
};

const MATCH_ORDER: SortOrder = {
  sortColumn: operationMatches.createdAt,
  idColumn: operationMatches.operationId,
  direction: 'descending',
};

function getFilterCondition(
  table: typeof operations | typeof operationMatches,
  ownerId: string,
  { type, from, to }: HistoryFilter,
) {
  return and(
    eq(table.ownerId, ownerId),
    type && eq(table.type, type),
    from && gte(table.createdAt, from),
    to && lt(table.createdAt, to),
  );
}

export class HistoryRepository {
  constructor(private readonly database: Database) {}

  listOperations(ownerId: string, filter: HistoryFilter, page: PageRequest): Page<OperationRow> {
    const condition = filter.searchKey
      ? inArray(operations.id, this.searchOperationIds(ownerId, filter, page))
      : and(
          getFilterCondition(operations, ownerId, filter),
          getCursorCondition(OPERATION_ORDER, page.cursor),
        );
    const rows = this.database
      .select()
      .from(operations)
      .where(condition)
      .orderBy(...getOrderTerms(OPERATION_ORDER))
      .limit(page.limit + 1)
      .all();
    return createPage(rows, page.limit, operation => [operation.createdAt.getTime(), operation.id]);
  }

  countOperations(ownerId: string, filter: HistoryFilter): number {
    const selection = this.database.select({ operationCount: count() });
    const [{ operationCount }] = filter.searchKey
      ? selection.from(this.selectSearchResults(ownerId, filter).as('search_results')).all()
      : selection
          .from(operations)
          .where(getFilterCondition(operations, ownerId, filter))
          .all();
    return operationCount;
  }

  private searchOperationIds(ownerId: string, filter: HistoryFilter, page: PageRequest): string[] {
    return this.selectSearchResults(ownerId, filter, page.cursor)
      .orderBy(...getOrderTerms(MATCH_ORDER))
      .limit(page.limit + 1)
      .all()
      .map(match => match.operationId);
  }

  /** Selects each operation that matched a person with a word that starts with the search key. */
  private selectSearchResults(ownerId: string, filter: HistoryFilter, cursor?: string) {
    const hasWordPrefix = sql`instr(' ' || ${people.searchKey}, ' ' || ${filter.searchKey}) > 0`;
    const personIds = this.database
      .select({ id: people.id })
      .from(people)
      .where(and(eq(people.ownerId, ownerId), hasWordPrefix));
    return this.database
      .select({ operationId: operationMatches.operationId })
      .from(operationMatches)
      .where(
        and(
          getFilterCondition(operationMatches, ownerId, filter),
          getCursorCondition(MATCH_ORDER, cursor),
          eq(operationMatches.isAlternative, false),
          inArray(operationMatches.personId, personIds),
        ),
      )
      .groupBy(operationMatches.createdAt, operationMatches.operationId);
  }
}
