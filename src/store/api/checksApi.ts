import type { CompletedOperation, Side } from '../../types/api';
import { baseApi } from './baseApi';

/** The operation type and the multipart body of its route. */
export type CheckRequest =
  | { type: 'recognize' | 'analyze' | 'wink'; imageUris: { image: string } }
  | { type: 'verify'; imageUris: { firstImage: string; secondImage: string } }
  | { type: 'verify'; imageUris: { firstImage: string }; fields: { personId: string } }
  | {
      type: 'liveness';
      imageUris: { image: string; challengeFrames: string[] };
      fields: { challengeDirections: Side[] };
    };

export const checksApi = baseApi.injectEndpoints({
  endpoints: build => ({
    runCheck: build.mutation<CompletedOperation, CheckRequest & { idempotencyKey: string }>({
      query: ({ type, idempotencyKey, ...multipart }) => ({
        method: 'POST',
        url: `/${type}`,
        multipart,
        idempotencyKey,
      }),
      invalidatesTags: ['Operations', 'Stats'],
    }),
  }),
});

export const { useRunCheckMutation } = checksApi;
