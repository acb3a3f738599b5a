import type { Position } from '../domain/geometry';

export interface Location {
  /** Never shows a prompt. */
  isPermissionDenied(): Promise<boolean>;
  /** Asks for permission if necessary. Resolves to null if it is denied; rejects without a fix. */
  requestPosition(): Promise<Position | null>;
}
