import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import { toApiError, type ApiError } from '../../services/api/apiError';
import { createFormData, type MultipartBody } from '../../services/api/createFormData';
import type { Services } from '../../services/ServicesContext';

interface ApiRequest extends Pick<AxiosRequestConfig, 'url' | 'method' | 'params' | 'data'> {
  multipart?: MultipartBody;
  idempotencyKey?: string;
}

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { multipart, idempotencyKey, ...config },
  { extra, signal },
) => {
  const { apiClient, platform } = extra as Services;
  try {
    const { data } = await apiClient.request<unknown>({
      ...config,
      ...(multipart && { data: await createFormData(platform.files, multipart) }),
      headers: {
        ...(multipart && { 'Content-Type': 'multipart/form-data' }),
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
      },
      signal,
    });
    return { data: data ?? null };
  } catch (error) {
    const apiError = toApiError(error);
    // A retry after a timeout gets a 404 when the first attempt was committed.
    const isAlreadyDeleted = config.method === 'DELETE' && apiError.errorCode === 'NOT_FOUND';
    return isAlreadyDeleted ? { data: null } : { error: apiError };
  }
};

/** Each resource adds its endpoints with `injectEndpoints`. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  tagTypes: ['Account', 'People', 'Person', 'Stats', 'Operations', 'Operation'],
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
