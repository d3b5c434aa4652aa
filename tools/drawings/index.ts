import type { Drawer } from './canvas';
import { drawLeaf } from './leaf';

/** Every kind of drawing, by the name of its file. */
export const DRAWERS = {
  leaf: drawLeaf,
} satisfies Record<string, Drawer>;
