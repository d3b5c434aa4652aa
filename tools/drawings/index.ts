import type { Drawer } from './canvas';
import { drawHabit } from './habit';
import { drawLeaf } from './leaf';

/** Every kind of drawing, by the name of its file. */
export const DRAWERS = {
  leaf: drawLeaf,
  habit: drawHabit,
} satisfies Record<string, Drawer>;
