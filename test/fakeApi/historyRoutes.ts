import type { Schemas } from '../factories';
import { findById } from './errors';
import { compareNewestFirst, getPage, isInInterval, toSearchKey } from './queries';
import type { Route } from './types';

function matchesSearch({ matchedNames }: Schemas['Operation'], search?: string): boolean {
  const prefix = toSearchKey(search);
  return !prefix || matchedNames.some(name => ` ${toSearchKey(name)}`.includes(` ${prefix}`));
}

function omitMeshes(operation: Schemas['Operation']): Schemas['Operation'] {
  if (operation.status !== 'done' || operation.type !== 'analyze') {
    return operation;
  }
  const faces = operation.resultJson.faces.map(face => ({
    ...face,
    landmarks: undefined,
    meshTriangles: undefined,
  }));
  return { ...operation, resultJson: { ...operation.resultJson, faces } };
}

export const historyRoutes = {
  listOperations: {
    endpoint: 'GET /operations',
    handleRequest({ account, query }) {
      const operations = account.operations
        .filter(operation => !query.type || operation.type === query.type)
        .filter(operation => isInInterval(operation, query))
        .filter(operation => matchesSearch(operation, query.search))
        .sort(compareNewestFirst);
      return {
        ...getPage(operations.map(omitMeshes), query),
        totalCount: query.includeTotalCount === 'true' ? operations.length : undefined,
      };
    },
  },

  getOperation: {
    endpoint: 'GET /operations/:id',
    handleRequest: ({ account, id }) => findById(account.operations, id),
  },

  deleteOperation: {
    endpoint: 'DELETE /operations/:id',
    status: 204,
    handleRequest({ account, id }) {
      const operation = findById(account.operations, id);
      account.operations = account.operations.filter(other => other !== operation);
    },
  },
} satisfies Record<string, Route>;
