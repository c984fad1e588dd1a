import type { Operation, Schemas } from '../../types/api';

/** The largest page of `GET /operations`, so that one request revalidates every cached entry. */
export const MAX_OFFLINE_OPERATION_COUNT = 500;
/** Keeps the stored value under Android's 2 MB limit, also with multibyte names. */
const MAX_OFFLINE_JSON_LENGTH = 700_000;

/** The server's order: by `createdAt` and then by `id`. */
function isOlder(operation: Operation, reference: Operation): boolean {
  return operation.createdAt === reference.createdAt
    ? operation.id < reference.id
    : operation.createdAt < reference.createdAt;
}

function trimOperations(operations: Operation[]): Operation[] {
  let jsonLength = 0;
  return operations.slice(0, MAX_OFFLINE_OPERATION_COUNT).filter(operation => {
    jsonLength += JSON.stringify(operation).length;
    return jsonLength <= MAX_OFFLINE_JSON_LENGTH;
  });
}

/** Replaces the interval that the unfiltered first page covers, which drops deleted entries. */
export function mergeFirstPage(
  operations: Operation[],
  { items, nextCursor }: Schemas['OperationPage'],
): Operation[] {
  const lastItem = items.at(-1);
  const olderOperations =
    nextCursor && lastItem ? operations.filter(operation => isOlder(operation, lastItem)) : [];
  return trimOperations([...items, ...olderOperations]);
}

export function upsertOperation(operations: Operation[], operation: Operation): Operation[] {
  const others = operations.filter(({ id }) => id !== operation.id);
  return trimOperations([
    ...others.filter(other => !isOlder(other, operation)),
    operation,
    ...others.filter(other => isOlder(other, operation)),
  ]);
}
