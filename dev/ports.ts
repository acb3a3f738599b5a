export const DEV_PORTS = { api: 8000, phone: 8081, preview: 8082 } as const;

/** A localStorage key. End-to-end tests set it to point the preview at their own server. */
export const API_PORT_STORAGE_KEY = 'pafta.dev.apiPort';
