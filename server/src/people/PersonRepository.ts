import { randomUUID } from 'node:crypto';
import {
  and,
  between,
  count,
  eq,
  getTableColumns,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import type { Database } from '../database/connection.js';
import {
  createPage,
  getCursorCondition,
  getOrderTerms,
  type Page,
  type PageRequest,
  type SortOrder,
} from '../database/pagination.js';
import { equalsPlaceholder } from '../database/placeholders.js';
import { faces, people } from '../database/schema.js';
import type { PersonName } from './names.js';

export type PersonRow = typeof people.$inferSelect & {
  faceCount: number;
  thumbnailImageId: string | null;
};

export interface PeopleQuery extends PageRequest {
  sort: 'name' | 'newest';
  searchKey: string;
}

const SORT_ORDERS: Record<PeopleQuery['sort'], SortOrder> = {
  name: { sortColumn: people.searchKey, idColumn: people.id, direction: 'ascending' },
  newest: { sortColumn: people.createdAt, idColumn: people.id, direction: 'descending' },
};

const MAX_CODE_POINT = '\u{10ffff}';

const isPerson = (ownerId: string, personId: string) =>
  and(eq(people.ownerId, ownerId), eq(people.id, personId));

export class PersonRepository {
  private readonly findPersonQuery;

  constructor(private readonly database: Database) {
    const hasId = equalsPlaceholder(people.id, 'personId');
    this.findPersonQuery = this.selectPeople(sql.placeholder('ownerId'), hasId).prepare();
  }

  findPerson(ownerId: string, personId: string): PersonRow | undefined {
    return this.findPersonQuery.get({ ownerId, personId });
  }

  findPersonByUniqueKey(ownerId: string, uniqueKey: string): PersonRow | undefined {
    return this.selectPeople(ownerId, eq(people.uniqueKey, uniqueKey)).get();
  }

  findPersonByIdempotencyKey(ownerId: string, idempotencyKey: string): PersonRow | undefined {
    return this.selectPeople(ownerId, eq(people.idempotencyKey, idempotencyKey)).get();
  }

  listPeople(ownerId: string, { sort, searchKey, cursor, limit }: PeopleQuery): Page<PersonRow> {
    const order = SORT_ORDERS[sort];
    const hasPrefix = searchKey
      ? between(people.searchKey, searchKey, searchKey + MAX_CODE_POINT)
      : undefined;
    const rows = this.selectPeople(ownerId, and(hasPrefix, getCursorCondition(order, cursor)))
      .orderBy(...getOrderTerms(order))
      .limit(limit + 1)
      .all();
    return createPage(rows, limit, person => [
      sort === 'name' ? person.searchKey : person.createdAt.getTime(),
      person.id,
    ]);
  }

  countPeople(ownerId: string): number {
    const [{ personCount }] = this.database
      .select({ personCount: count() })
      .from(people)
      .where(eq(people.ownerId, ownerId))
      .all();
    return personCount;
  }

  insertPerson(ownerId: string, name: PersonName, idempotencyKey?: string): PersonRow {
    const now = new Date();
    const person = this.database
      .insert(people)
      .values({
        id: randomUUID(),
        ownerId,
        ...name,
        idempotencyKey,
        createdAt: now,
        updatedAt: now,
      })
      .returning()
      .all()[0];
    return { ...person, faceCount: 0, thumbnailImageId: null };
  }

  /** Always sets `updatedAt`. */
  updatePerson(ownerId: string, personId: string, name?: PersonName): void {
    this.database
      .update(people)
      .set({ ...name, updatedAt: new Date() })
      .where(isPerson(ownerId, personId))
      .run();
  }

  deletePerson(ownerId: string, personId: string): void {
    this.database.delete(people).where(isPerson(ownerId, personId)).run();
  }

  /** The face count and the thumbnail (the oldest face) are derived, so they cannot go stale. */
  private selectPeople(ownerId: string | Placeholder, condition?: SQL) {
    const isFaceOfPerson = and(eq(faces.personId, people.id), eq(faces.ownerId, people.ownerId));
    const oldestFaceId = this.database
      .select({ id: faces.id })
      .from(faces)
      .where(isFaceOfPerson)
      .orderBy(faces.createdAt)
      .limit(1);
    return this.database
      .select({
        ...getTableColumns(people),
        faceCount: this.database.$count(faces, isFaceOfPerson),
        thumbnailImageId: sql<string | null>`${oldestFaceId}`,
      })
      .from(people)
      .where(and(eq(people.ownerId, ownerId), condition));
  }
}
