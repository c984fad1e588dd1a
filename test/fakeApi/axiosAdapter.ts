import axios, { AxiosError, type AxiosAdapter } from 'axios';
import type { FakeApi } from './FakeApi';

function parseBody(data: FormData | string | undefined): Record<string, unknown> {
  if (!(data instanceof FormData)) {
    return data ? JSON.parse(data) : {};
  }
  return Object.fromEntries(
    [...data.keys()].map(fieldName => {
      const values = data.getAll(fieldName);
      return [fieldName, values.length > 1 ? values : values[0]];
    }),
  );
}

/** Sends requests to `api`, and settles them as axios's XMLHttpRequest adapter does. */
export function createAxiosAdapter(api: FakeApi): AxiosAdapter {
  return async config => {
    const request = {
      method: config.method!,
      url: axios.getUri(config),
      headers: new Headers(config.headers.toJSON(true) as Record<string, string>),
      body: parseBody(config.data),
      timeoutMs: config.timeout,
    };
    const {
      status,
      headers = {},
      body,
    } = await api.sendRequest(request).catch(error => {
      if (error.code === AxiosError.ECONNABORTED && config.transitional?.clarifyTimeoutError) {
        error.code = AxiosError.ETIMEDOUT;
      }
      throw Object.assign(error, { config, request });
    });

    const response = { status, statusText: '', headers, data: body, config, request };
    if (config.validateStatus?.(status) === false) {
      const code = status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
      throw new AxiosError(
        `Request failed with status code ${status}`,
        code,
        config,
        request,
        response,
      );
    }
    return response;
  };
}
