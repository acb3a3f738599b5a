import type { Location } from '../../src/platform/location';

const POSITION_TIMEOUT_MS = 20_000;

export const previewLocation: Location = {
  async isPermissionDenied() {
    // The Permissions API is absent on a plain HTTP address other than localhost.
    const status = await navigator.permissions?.query({ name: 'geolocation' });
    return status?.state === 'denied';
  },
  requestPosition: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve([coords.longitude, coords.latitude]),
        (error) => (error.code === error.PERMISSION_DENIED ? resolve(null) : reject(error)),
        { timeout: POSITION_TIMEOUT_MS },
      ),
    ),
};
