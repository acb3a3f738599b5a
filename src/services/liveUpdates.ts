import type { ApiSchemas } from './api/types';

const CLOSE_UNAUTHORIZED = 4401;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

interface LiveUpdateOptions {
  apiBaseUrl: string;
  /** Adds the account's own events. It is sent in a message, never in the URL. */
  token: string | undefined;
  onMessage(message: ApiSchemas['ServerMessage']): void;
  onTokenRejected(): void;
}

/** Doubles with each failure. The jitter spreads out the clients of a restarted server. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Keeps a WebSocket open, reconnecting with backoff, until the returned function is called. */
export function connectLiveUpdates(options: LiveUpdateOptions): () => void {
  const { apiBaseUrl, token, onMessage, onTokenRejected } = options;
  let socket: WebSocket;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function handleMessage(event: MessageEvent<string>): void {
    const message = JSON.parse(event.data) as ApiSchemas['ServerMessage'];
    if (message.type === 'ready' && token) {
      const reply: ApiSchemas['ClientMessage'] = { type: 'authenticate', token };
      socket.send(JSON.stringify(reply));
    }
    if (message.type === (token ? 'authenticated' : 'ready')) failureCount = 0;
    onMessage(message);
  }

  function handleClose(event: CloseEvent): void {
    if (token && event.code === CLOSE_UNAUTHORIZED) {
      onTokenRejected();
      return;
    }
    retryTimer = setTimeout(openSocket, getRetryDelayMs(failureCount));
    failureCount += 1;
  }

  function openSocket(): void {
    socket = new WebSocket(`${apiBaseUrl.replace(/^http/, 'ws')}/ws`);
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  openSocket();
  return () => {
    clearTimeout(retryTimer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
