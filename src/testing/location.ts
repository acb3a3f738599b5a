import type { Position } from '../domain/geometry';

/** By default, the user denies the permission when asked. */
export function createTestLocation(position: Position | null = null) {
  let isDenied = false;
  return {
    isPermissionDenied: jest.fn(async () => isDenied),
    requestPosition: jest.fn(async () => {
      isDenied = position === null;
      return position;
    }),
  };
}
