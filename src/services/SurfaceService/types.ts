import type { SurfaceSnapshot } from '../../notes/types';

/** The two complications and the tile. */
export interface Surfaces {
  refresh(snapshot: SurfaceSnapshot): Promise<void>;
}
