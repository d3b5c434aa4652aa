import {
  along,
  bezier,
  lengthOf,
  lerp,
  lines,
  point,
  series,
  sideOf,
  twigColor,
  darker,
  WEIGHT,
} from '../../canvas';
import { clothe, paintDepths, showsLeaves, type Portrait } from '../foliage';
import { anyFrontLayer, REAR } from '../foliage/clump';
import { bladeOf, leafAt, paintLeaves } from '../foliage/sprigs';
import { bears, byDensity, type Sitter } from '../sitter';

/** Above this height, small leaves are drawn in masses. */
const TREELIKE_FT = 9;
const CANES = 16;
const LEAVES_PER_CANE = 19;

/** A fountain of canes that bow under their leaves. */
export function arching(sitter: Sitter): Portrait {
  const { width, height, random } = sitter;

  const canes = series(CANES, (lean, index) => {
    const reach =
      sideOf(index) *
      (width / 2) *
      lerp(0.16, 1, Math.min(1, 2.2 * lean)) *
      random.between(0.75, 1);
    const crest = height * lerp(1.05, 0.42, lean ** 1.3) * random.between(0.92, 1.08);
    const root = point(reach * random.between(0.02, 0.16), -6);
    const tip = point(reach, crest * lerp(0.9, 0.4, lean));
    return bezier(
      root,
      point(root.x + 0.2 * reach, 0.75 * crest),
      point(0.6 * reach, crest * lerp(1.15, 1.35, lean)),
      tip,
      10,
    );
  });
  const sitesAt = (...shares: number[]) =>
    canes.flatMap((cane) => shares.map((share) => along(cane)(share + random.jitter(0.07)).at));
  const radius = Math.sqrt(width * height) * byDensity(sitter, 0.045, 0.058, 0.07);
  if (sitter.feet > TREELIKE_FT && !showsLeaves(sitter)) {
    const clumps = sitesAt(0.56, 0.76, 0.95).map((at) => ({
      at,
      radius: radius * random.between(0.9, 1.4),
      layer: anyFrontLayer(random),
    }));
    return clothe(
      sitter,
      clumps,
      canes.map((spine) => ({ spine, baseWidth: 20, tipWidth: 10 })),
    );
  }
  const blade = bladeOf(sitter);
  const mostLeaves = LEAVES_PER_CANE * (bears(sitter, 'palmate-lobed') ? 0.6 : 1);
  const leaves = canes.flatMap((cane) => {
    const stationAt = along(cane);
    return series(
      Math.round(Math.min(mostLeaves, (1.8 * lengthOf(cane)) / blade.length)),
      (share, index) => {
        const { at, heading } = stationAt(lerp(0.28, 1, share));
        return leafAt(
          { at, heading: heading + (share < 1 ? sideOf(index) * 58 : 0) },
          blade,
          sitter,
        );
      },
    );
  });
  const depths = sitesAt(0.42, 0.64).map((at) => ({ at, radius, layer: REAR }));
  const wood = [lines(canes, darker(twigColor(sitter), 0.25), { weight: WEIGHT.bold + 2 })];
  return {
    part: [...paintDepths(sitter, depths, wood), ...paintLeaves(sitter, leaves)],
    flowerSites: sitesAt(0.6, 0.78, 0.9),
  };
}
