import { createContext, use } from 'react';
import { surfaces, type SurfaceName } from '@/constants/theme';

/** What lies behind a component, so that it can choose colours that show on it. */
export const Surface = createContext<SurfaceName>('ground');

export function useSurface(): (typeof surfaces)[SurfaceName] {
  return surfaces[use(Surface)];
}
