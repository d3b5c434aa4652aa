import { radians, type Path, type Point, type Random } from '../../canvas';
import type { Texture } from './texture';

const { atan2, cos, PI, sin } = Math;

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

export function isHidden(x: number, y: number, covers: Clump[], aspect: number): boolean {
  for (const { at, radius } of covers) {
    const across = x - at.x;
    const up = y - at.y;
    const core = SOLID_CORE * radius;
    if ((across * across) / aspect + up * up * aspect < core * core) return true;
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
  const count = 2 * Math.max(5, Math.round((PI * radius) / toothGap));
  const lean = radians(tilt);
  const scatter = radians(texture.scatter);
  const leanSin = sin(lean);
  const leanCos = cos(lean);
  const broadPhase = random.jitter(PI);
  const finePhase = random.jitter(PI);
  const outline: Path = [];
  for (let index = 0; index < count; index++) {
    const isNotch = index % 2 === 0;
    const angle = (2 * PI * (index + (isNotch ? random.jitter(0.5) : 0))) / count;
    const reach =
      radius * (0.94 + 0.13 * sin(3 * angle + broadPhase) + 0.12 * sin(7 * angle + finePhase));
    const rise = cos(angle);
    const run = sin(angle);
    const across = run * reach * stretch;
    const up = (rise * reach * (rise < 0 ? FLAT_UNDERSIDE : 1)) / stretch;
    const x = at.x + across * leanCos + up * leanSin;
    const y = at.y - across * leanSin + up * leanCos;
    if (index % HIDDEN_STRIDE !== 0 && isHidden(x, y, covers, aspect)) continue;
    if (isNotch) {
      const depth = toothLength * random.between(0, 0.3);
      outline.push({ x: x - run * depth, y: y - rise * depth, sharp: true });
      continue;
    }
    const tooth = toothLength * random.between(0.4, 1.15);
    const heading = lean + atan2(run, rise + lift) + random.jitter(scatter);
    outline.push({
      x: x + sin(heading) * tooth,
      y: y + cos(heading) * tooth,
      sharp: !leafy,
    });
  }
  return outline;
}
