import { radians, type Path, type Point, type Random } from '../../canvas';
import type { Texture } from './texture';

/** A mass of foliage at the end of a limb. */
export interface Clump {
  at: Point;
  radius: number;
  /** `REAR` is behind the wood; the rest are before it, up to `FRONT`. */
  layer: number;
}

export const REAR = 0;
export const FRONT = 3;

export const tipsOf = (clumps: Clump[]): Point[] => clumps.map(({ at }) => at);
export const anyFrontLayer = (random: Random): number => Math.ceil(random.between(REAR, FRONT));

export interface Patch {
  at: Point;
  radius: number;
  /** In degrees, clockwise. */
  tilt: number;
  /** The clumps that are painted over it. */
  covers: Clump[];
}

/** The share of a clump's radius that is solid whatever its lobes do. */
const SOLID_CORE = 0.88;
const HIDDEN_STRIDE = 6;
const FLAT_UNDERSIDE = 0.82;

function isHidden(x: number, y: number, covers: Clump[], aspect: number): boolean {
  for (const { at, radius } of covers) {
    if ((x - at.x) ** 2 / aspect + (y - at.y) ** 2 * aspect < (SOLID_CORE * radius) ** 2)
      return true;
  }
  return false;
}

/** A lobed outline with a ragged edge. It spends no teeth where they would be painted over. */
export function raggedOutline(
  { at, radius, tilt, covers }: Patch,
  texture: Texture,
  random: Random,
): Path {
  const { aspect, toothGap, lift, leafy } = texture;
  // A rounded tooth reaches only halfway to its point.
  const toothLength = texture.toothLength * (leafy ? 2 : 1);
  const stretch = Math.sqrt(aspect);
  const count = 2 * Math.max(5, Math.round((Math.PI * radius) / toothGap));
  const lean = radians(tilt);
  const scatter = radians(texture.scatter);
  const sin = Math.sin(lean);
  const cos = Math.cos(lean);
  const broadPhase = random.jitter(Math.PI);
  const finePhase = random.jitter(Math.PI);
  const outline: Path = [];
  for (let index = 0; index < count; index++) {
    const angle = (2 * Math.PI * (index + random.jitter(0.4))) / count;
    const reach =
      radius *
      (0.94 + 0.13 * Math.sin(3 * angle + broadPhase) + 0.12 * Math.sin(7 * angle + finePhase));
    const rise = Math.cos(angle);
    const run = Math.sin(angle);
    const across = run * reach * stretch;
    const up = (rise * reach * (rise < 0 ? FLAT_UNDERSIDE : 1)) / stretch;
    const x = at.x + across * cos + up * sin;
    const y = at.y - across * sin + up * cos;
    if (index % HIDDEN_STRIDE !== 0 && isHidden(x, y, covers, aspect)) continue;
    const isNotch = index % 2 === 0;
    const tooth = toothLength * (isNotch ? random.between(-0.3, 0) : random.between(0.4, 1.15));
    const heading = lean + Math.atan2(run, rise + lift) + random.jitter(scatter);
    outline.push({
      x: x + Math.sin(heading) * tooth,
      y: y + Math.cos(heading) * tooth,
      sharp: isNotch || !leafy,
    });
  }
  return outline;
}
