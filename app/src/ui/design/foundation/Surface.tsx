import { createContext, use, type ReactNode } from 'react';
import { surfaces, type SurfaceName } from '../tokens';

const SurfaceContext = createContext<SurfaceName>('dark');

/** Tells the components inside which ground they stand on. It paints nothing itself. */
export function Surface({ name, children }: { name: SurfaceName; children: ReactNode }) {
  return <SurfaceContext value={name}>{children}</SurfaceContext>;
}

export const useSurface = () => surfaces[use(SurfaceContext)];
