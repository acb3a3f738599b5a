import { createContext, useContext } from 'react';

import { type SurfaceColors, type SurfaceName, surfaces } from './colors';

export const SurfaceContext = createContext<SurfaceName>('chrome');

/** Returns the colours of the nearest enclosing surface. */
export function useSurfaceColors(): SurfaceColors {
  return surfaces[useContext(SurfaceContext)];
}
