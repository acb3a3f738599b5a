import { notifyManager } from '@tanstack/react-query';

import { createDevApi } from '../../dev/devApi';
import { startServerProcess } from '../../dev/serverProcess';
import { serializeSession } from '../services/storedSession';
import { reachableHosts } from './network';
import { TEST_CONFIG } from './services';
import { createTestTokenStorage } from './tokenStorage';

/** A response updates the app at any time, so tests wait for its effect instead of using `act`. */
function allowUpdatesOutsideAct() {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  notifyManager.setNotifyFunction((notify) => notify());
}

/**
 * Runs the in-memory API for the tests of one file, and empties it before each test. Call it at
 * the top of the file, then `renderApp({ services: await server.createSignedInServices() })`.
 */
export function setUpStandInServer() {
  let serverProcess;
  const getHost = () => new URL(serverProcess.url).host;
  const devApi = createDevApi(() => serverProcess.url);

  beforeAll(async () => {
    serverProcess = await startServerProcess('dev.stand_in', ['--port', '0']);
  });
  beforeEach(async () => {
    allowUpdatesOutsideAct();
    reachableHosts.add(getHost());
    await devApi.send('POST', '/dev/reset');
  });
  afterAll(() => serverProcess?.stop());

  /** Returns the services of a device that uses this server, with `session` stored if given. */
  function createServices(session = null) {
    const storedText = session && serializeSession({ session, tokensToRevoke: [] });
    return {
      config: { ...TEST_CONFIG, apiBaseUrl: serverProcess.url },
      tokenStorage: createTestTokenStorage(storedText),
    };
  }

  return {
    ...devApi,
    createServices,
    createSignedInServices: async (email?: string) =>
      createServices(await devApi.createSession(email)),
    /** Takes `{ delayMs, status, code, pathPrefix }`. An empty object removes the faults. */
    setFaults: (faults) => devApi.send('PUT', '/dev/faults', faults),
    /** While false, every new request fails as in airplane mode, including those of the test. */
    setReachable(isReachable: boolean) {
      if (isReachable) reachableHosts.add(getHost());
      else reachableHosts.delete(getHost());
    },
  };
}
