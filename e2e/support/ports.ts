/** Nothing listens on `closedApi`: a test that starts no server runs without one. */
export const E2E_PORTS = { preview: 8182, closedApi: 8189 };
