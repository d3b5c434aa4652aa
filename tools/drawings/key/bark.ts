import { trunkPart, type BarkType } from '../bark';
import { point, warp, type Part } from '../canvas';
import { typical, type Icons, type Sketch } from './typical';

/** Turned over, because a frame's y runs down and an icon is drawn with y up. */
const trunk = (type: BarkType, sketch: Sketch<'bark'>): Part =>
  warp(trunkPart(typical({ bark: { relief: 'coarse', ...sketch } }), type), ({ x, y }) =>
    point(x, -y),
  );

export const bark: Icons<'bark'> = () => ({
  smooth: trunk('smooth', { color: 'gray' }),
  rough: trunk('furrowed', { color: 'gray-brown' }),
  papery: trunk('peeling', { color: 'white', inner: 'orange', details: ['curls', 'scars'] }),
  shaggy: trunk('shaggy', { color: 'gray' }),
  warty: trunk('warty', { color: 'gray' }),
});
