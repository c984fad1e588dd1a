import { openAnalysisFiles } from '../../services/history/analysisFiles';
import { MAX_OFFLINE_OPERATION_COUNT } from '../../services/history/offlineHistory';
import type { OperationFilter } from '../../services/history/operationFilter';
import type { Services } from '../../services/ServicesContext';
import type { Operation, Schemas } from '../../types/api';
import { baseApi } from './baseApi';
import { cursorPaging } from './paging';

export const HISTORY_PAGE_SIZE = 50;
export const RECENT_OPERATION_COUNT = 3;
/** Whatever can change an existing operation invalidates this tag. A new check does not. */
export const OFFLINE_HISTORY_TAG = { type: 'Operation', id: 'offlineHistory' } as const;

type OperationPage = Schemas['OperationPage'];

export const operationsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listOperations: build.infiniteQuery<OperationPage, OperationFilter, string | null>({
      // A refetch requests the first page only, however many pages are loaded.
      infiniteQueryOptions: { ...cursorPaging, refetchCachedPages: false },
      query: ({ queryArg: filter, pageParam }) => ({
        url: '/operations',
        params: { ...filter, cursor: pageParam ?? undefined, limit: HISTORY_PAGE_SIZE },
      }),
      providesTags: ['Operations'],
    }),
    listRecentOperations: build.query<OperationPage, void>({
      query: () => ({ url: '/operations', params: { limit: RECENT_OPERATION_COUNT } }),
      providesTags: ['Operations'],
    }),
    listOfflineOperations: build.query<OperationPage, void>({
      query: () => ({ url: '/operations', params: { limit: MAX_OFFLINE_OPERATION_COUNT } }),
      providesTags: [OFFLINE_HISTORY_TAG],
    }),
    getOperation: build.query<Operation, { accountId: string; operationId: string }>({
      // An analysis names nobody and never changes, so its cached file replaces the request.
      async queryFn({ accountId, operationId }, { extra }, _extraOptions, sendRequest) {
        const { files } = (extra as Services).platform;
        const analysis = await openAnalysisFiles(files, accountId).readAnalysis(operationId);
        if (analysis) {
          return { data: analysis };
        }
        const { data, error } = await sendRequest({ url: `/operations/${operationId}` });
        return error ? { error } : { data: data as Operation };
      },
      providesTags: ['Operation'],
    }),
    deleteOperation: build.mutation<unknown, { operationId: string }>({
      query: ({ operationId }) => ({ method: 'DELETE', url: `/operations/${operationId}` }),
      // A listener removes the entry from the loaded pages, so History keeps its scroll position.
      // After an error the pages are refetched, since the operation can still exist.
      invalidatesTags: (_result, error) => ['Stats', OFFLINE_HISTORY_TAG, error && 'Operations'],
    }),
  }),
});

export const {
  useListOperationsInfiniteQuery,
  useListRecentOperationsQuery,
  useGetOperationQuery,
  useDeleteOperationMutation,
} = operationsApi;
