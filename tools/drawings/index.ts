import { drawBark } from './bark';
import type { Drawer } from './canvas';
import { drawFlower } from './flower';
import { drawFruit } from './fruit';
import { drawHabit } from './habit';
import { drawLeaf } from './leaf';

/** Every kind of drawing, by the name of its file. */
export const DRAWERS = {
  leaf: drawLeaf,
  habit: drawHabit,
  fruit: drawFruit,
  flower: drawFlower,
  bark: drawBark,
} satisfies Record<string, Drawer>;
