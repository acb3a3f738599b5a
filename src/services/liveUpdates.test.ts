import { connectLiveUpdates } from './liveUpdates';

let sockets;

function connect(token?) {
  const options = { onMessage: jest.fn(), onTokenRejected: jest.fn() };
  const disconnect = connectLiveUpdates({ apiBaseUrl: 'https://api.example', token, ...options });
  return { ...options, disconnect };
}

const receiveMessage = (type) => sockets.at(-1).onmessage({ data: JSON.stringify({ type }) });
const closeSocket = (code = 1006) => sockets.at(-1).onclose({ code });

/** Closes the socket and returns the time until the next one opens. */
function measureRetryDelay() {
  const startMs = jest.now();
  closeSocket();
  jest.advanceTimersToNextTimer();
  return jest.now() - startMs;
}

beforeEach(() => {
  sockets = [];
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  jest.spyOn(globalThis, 'WebSocket').mockImplementation((url) => {
    sockets.push({ url, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  });
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('sends the token in a message, not in the URL', () => {
  connect('secret');

  receiveMessage('ready');

  expect(sockets[0].url).toBe('wss://api.example/ws');
  expect(sockets[0].send).toHaveBeenCalledWith('{"type":"authenticate","token":"secret"}');
});

test('doubles the delay after each failure, up to a minute', () => {
  connect();

  const delaysMs = Array.from({ length: 8 }, measureRetryDelay);

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
});

test('resets the delay after a successful connection', () => {
  connect();
  measureRetryDelay();

  receiveMessage('ready');

  expect(measureRetryDelay()).toBe(1000);
});

test('keeps backing off while the server cannot check the token', () => {
  connect('secret');
  measureRetryDelay();

  receiveMessage('ready');

  expect(measureRetryDelay()).toBe(2000);
});

test('reports a rejected token and does not reconnect with it', () => {
  const { onTokenRejected } = connect('secret');

  closeSocket(4401);
  jest.runAllTimers();

  expect(onTokenRejected).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

test('cancels a pending reconnection when it is disconnected', () => {
  const { disconnect } = connect();
  closeSocket();

  disconnect();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
