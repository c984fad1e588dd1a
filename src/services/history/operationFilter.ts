import type { Operation, OperationType } from '../../types/api';

/** The filter parameters of `GET /operations`. */
export interface OperationFilter {
  type?: OperationType;
  search?: string;
  from?: string;
  to?: string;
}

/** White space, hyphens, brackets, double quotes and slashes. */
const WORD_SEPARATOR_PATTERN = /[\s\u2010-\u2015()[\]"“”„«»/-]+/g;

/** Ignores case, accents, word separators and apostrophe style, as the server's search does. */
function normalizeName(name: string): string {
  return name
    .toUpperCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(WORD_SEPARATOR_PATTERN, ' ');
}

function hasWordPrefix(name: string, search: string): boolean {
  return ` ${normalizeName(name)}`.includes(` ${normalizeName(search)}`);
}

/** Applies the server's filter rules to the entries that are cached on the phone. */
export function filterOperations(
  operations: Operation[],
  { type, search, from, to }: OperationFilter,
): Operation[] {
  return operations.filter(
    operation =>
      (!type || operation.type === type) &&
      (!from || operation.createdAt >= from) &&
      (!to || operation.createdAt < to) &&
      (!search || operation.matchedNames.some(name => hasWordPrefix(name, search))),
  );
}
