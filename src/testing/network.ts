import { runInThisContext } from 'node:vm';

import NodeWebSocket from 'ws';

// jest-expo replaces fetch with one that needs a native module. Node's is outside Jest's sandbox.
const nodeFetch = runInThisContext('fetch');

/** The host and port of each running stand-in. No other host is ever contacted. */
export const reachableHosts = new Set<string>();

const isReachable = (url: string) => reachableHosts.has(new URL(url).host);

async function fetchFromStandIn(input, options) {
  if (!isReachable(input.url ?? String(input))) throw new TypeError('Network request failed');
  return nodeFetch(input, options);
}

/** A socket to any other host stays in the connecting state. */
function StandInWebSocket(url: string) {
  if (!isReachable(url)) return { close() {} };
  // Unlike a phone's socket, this one throws an error that has no listener.
  return new NodeWebSocket(url).on('error', () => {});
}

Object.assign(globalThis, { fetch: fetchFromStandIn, WebSocket: StandInWebSocket });
