import axios, { isAxiosError, type AxiosInstance } from 'axios';
import { REQUEST_TIMEOUT_MS } from '../../config/limits';

interface ApiClientOptions {
  baseUrl: string;
  getToken(): string | null;
  onUnauthorized(): void;
}

export function formatAuthorization(token: string): string {
  return `Bearer ${token}`;
}

export function createApiClient({
  baseUrl,
  getToken,
  onUnauthorized,
}: ApiClientOptions): AxiosInstance {
  const client = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });

  client.interceptors.request.use(config => {
    const token = getToken();
    if (token) {
      config.headers.Authorization = formatAuthorization(token);
    }
    return config;
  });

  client.interceptors.response.use(undefined, (error: unknown) => {
    const token = getToken();
    // A late 401 for an earlier token must not end the current session.
    const isCurrentTokenRejected =
      token !== null &&
      isAxiosError(error) &&
      error.response?.status === 401 &&
      error.config?.headers.Authorization === formatAuthorization(token);
    if (isCurrentTokenRejected) {
      onUnauthorized();
    }
    throw error;
  });

  return client;
}
