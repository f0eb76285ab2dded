import sql, { join, type Sql } from 'sql-template-tag';

/** True for an empty list. */
export function joinWithAnd(conditions: readonly Sql[]): Sql {
  return conditions.length === 0 ? sql`TRUE` : join(conditions, ') AND (', '((', '))');
}

/** False for an empty list. */
export function joinWithOr(conditions: readonly Sql[]): Sql {
  return conditions.length === 0 ? sql`FALSE` : join(conditions, ') OR (', '((', '))');
}
