import { setUpStandInServer } from '../../testing/standInServer';
import { createCallApi, runWithTimeout } from './client';
import { ConnectionError, convertErrorBody } from './errors';

const server = setUpStandInServer();

const callApi = (request) => createCallApi(server.createServices().config.apiBaseUrl)(request);
const listListings = (client) => client.GET('/listings');

test('resolves to the response body', async () => {
  await expect(callApi(listListings)).resolves.toEqual({ items: [], nextCursor: null });
});

test('rejects with the error code of a rejected request', async () => {
  const call = callApi((client) =>
    client.GET('/listings/{listingId}', { params: { path: { listingId: 1 } } }),
  );

  await expect(call).rejects.toMatchObject({ name: 'ApiError', code: 'not_found' });
});

test.each([500, 503])('treats status %i as a connection error', async (status) => {
  await server.setFaults({ status });

  await expect(callApi(listListings)).rejects.toThrow(ConnectionError);
});

test('treats an unreachable server as a connection error', async () => {
  server.setReachable(false);

  await expect(callApi(listListings)).rejects.toThrow(ConnectionError);
});

test("treats a proxy's error page as a connection error", () => {
  expect(convertErrorBody('<h1>401 Sign in to the hotel network</h1>')).toBeInstanceOf(
    ConnectionError,
  );
});

describe('timeout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('waits for a response that takes just under 8 s', async () => {
    const call = runWithTimeout(() => new Promise((resolve) => setTimeout(resolve, 7999, 'body')));

    await jest.advanceTimersByTimeAsync(8000);

    await expect(call).resolves.toBe('body');
  });

  test('aborts a request after 8 s', async () => {
    const operation = jest.fn(() => new Promise(() => {}));
    const call = runWithTimeout(operation);

    jest.advanceTimersByTime(8000);

    await expect(call).rejects.toThrow(ConnectionError);
    expect(operation.mock.calls[0][0].aborted).toBe(true);
  });
});
