import type { AxiosInstance } from 'axios';
import type { Operation, Schemas } from '../../types/api';
import type { OperationFilter } from './operationFilter';

export const MAX_EXPORTED_OPERATION_COUNT = 5000;
const EXPORT_PAGE_SIZE = 500;

export interface FetchProgress {
  loadedCount: number;
  totalCount: number;
}

interface FetchOptions {
  signal: AbortSignal;
  onProgress(progress: FetchProgress): void;
}

/** Stops after the first page when `totalCount` exceeds `MAX_EXPORTED_OPERATION_COUNT`. */
export async function fetchAllOperations(
  apiClient: AxiosInstance,
  filter: OperationFilter,
  { signal, onProgress }: FetchOptions,
): Promise<{ operations: Operation[]; totalCount: number }> {
  const operations: Operation[] = [];
  let totalCount = 0;
  let cursor: string | undefined;
  do {
    const { data: page } = await apiClient.get<Schemas['OperationPage']>('/operations', {
      params: { ...filter, cursor, limit: EXPORT_PAGE_SIZE, includeTotalCount: !cursor },
      signal,
    });
    operations.push(...page.items);
    totalCount = page.totalCount ?? totalCount;
    cursor = page.nextCursor ?? undefined;
    onProgress({ loadedCount: operations.length, totalCount });
  } while (cursor && totalCount <= MAX_EXPORTED_OPERATION_COUNT);
  return { operations, totalCount };
}
