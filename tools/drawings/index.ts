import type { Drawer } from './canvas';

/** Every kind of drawing, by the name of its file. */
export const DRAWERS = {} satisfies Record<string, Drawer>;
