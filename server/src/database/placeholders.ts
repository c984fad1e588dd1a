// Drizzle spends more time building a query than SQLite spends running it, so the queries that
// every check runs are prepared once, with these conditions.
import { eq, sql, type Column, type SQL } from 'drizzle-orm';

export function equalsPlaceholder(column: Column, placeholderName: string): SQL {
  return eq(column, sql.placeholder(placeholderName));
}

/** The placeholder's value is a JSON array, so one statement serves lists of any length. */
export function isInPlaceholder(column: Column, placeholderName: string): SQL {
  return sql`${column} in (select value from json_each(${sql.placeholder(placeholderName)}))`;
}
