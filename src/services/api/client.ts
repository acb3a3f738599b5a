import createClient, { type Client } from 'openapi-fetch';

import { ApiError, ConnectionError, convertErrorBody } from './errors';
import type { paths } from './schema.generated';

const REQUEST_TIMEOUT_MS = 8000;

/** One typed call, such as `(client) => client.GET('/wallet')`. */
export type ApiRequest<Data> = (
  client: Client<paths>,
) => Promise<{ data?: Data; error?: unknown; response: Response }>;

/** Resolves to the response body. Rejects with ApiError or ConnectionError. */
export type CallApi = <Data>(request: ApiRequest<Data>) => Promise<Data>;

/** Runs a network operation. A timeout, or any failure but an ApiError, is a ConnectionError. */
export function runWithTimeout<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new ConnectionError(`No response within ${REQUEST_TIMEOUT_MS} ms`));
      controller.abort();
    }, REQUEST_TIMEOUT_MS);
    operation(controller.signal)
      .then(resolve, (cause: unknown) =>
        reject(
          cause instanceof ApiError ? cause : new ConnectionError('The request failed', { cause }),
        ),
      )
      .finally(() => clearTimeout(timer));
  });
}

/** Returns a function that calls the API at `baseUrl`, with the bearer `token` if there is one. */
export function createCallApi(baseUrl: string, token?: string): CallApi {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return <Data>(request: ApiRequest<Data>) =>
    runWithTimeout(async (signal) => {
      const { data, error, response } = await request(createClient({ baseUrl, headers, signal }));
      if (!response.ok) throw convertErrorBody(error);
      return data as Data;
    });
}
