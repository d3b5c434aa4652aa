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
const SOLID_CORE = 0.82;
const HIDDEN_STRIDE = 6;
const FLAT_UNDERSIDE = 0.82;

function isHidden(x: number, y: number, covers: Clump[], aspect: number): boolean {
  return covers.some(
    ({ at, radius }) =>
      (x - at.x) ** 2 / aspect + (y - at.y) ** 2 * aspect < (SOLID_CORE * radius) ** 2,
  );
}

/** A lobed outline with a ragged edge. It spends no teeth where they would be painted over. */
export function raggedOutline(
  { at, radius, tilt, covers }: Patch,
  texture: Texture,
  random: Random,
): Path {
  const { aspect, toothGap, toothLength, lift } = texture;
  const stretch = Math.sqrt(aspect);
  const count = 2 * Math.max(5, Math.round((Math.PI * radius) / toothGap));
  const [lean, scatter] = [radians(tilt), radians(texture.scatter)];
  const [sin, cos] = [Math.sin(lean), Math.cos(lean)];
  const [broadPhase, finePhase] = [random.jitter(Math.PI), random.jitter(Math.PI)];
  const outline: Path = [];
  for (let index = 0; index < count; index++) {
    const angle = (2 * Math.PI * (index + random.jitter(0.4))) / count;
    const reach =
      radius *
      (0.94 + 0.13 * Math.sin(3 * angle + broadPhase) + 0.12 * Math.sin(7 * angle + finePhase));
    const rise = Math.cos(angle);
    const across = Math.sin(angle) * reach * stretch;
    const up = (rise * reach * (rise < 0 ? FLAT_UNDERSIDE : 1)) / stretch;
    const x = at.x + across * cos + up * sin;
    const y = at.y - across * sin + up * cos;
    if (index % HIDDEN_STRIDE !== 0 && isHidden(x, y, covers, aspect)) continue;
    const tooth = (index % 2) * toothLength * random.between(0.4, 1.2);
    const heading =
      Math.atan2(Math.sin(angle + lean), Math.cos(angle + lean) + lift) + random.jitter(scatter);
    outline.push({ x: x + Math.sin(heading) * tooth, y: y + Math.cos(heading) * tooth });
  }
  return outline;
}
