import type { Point } from '../../canvas';
import { clothe, type Portrait } from '../foliage';
import { tipsOf } from '../foliage/clump';
import { bears, byDensity, grows, isConifer, isLeafless, type Form, type Sitter } from '../sitter';
import type { Limb } from '../wood/paint-wood';
import { forkedTrunk, girthOf, groundStems, leaderTrunk, stiltRoots } from '../wood/trunks';
import { fillEnvelope } from './envelope';

interface Crown {
  profile: number[];
  bareTrunk: number;
  unevenness: number;
}

const ROUND: Crown = {
  profile: [0.55, 0.9, 1, 1, 0.92, 0.74, 0.36],
  bareTrunk: 0.2,
  unevenness: 0.05,
};
const CROWNS: Partial<Record<Form, Crown>> = {
  spreading: { profile: [0.8, 1, 1, 0.92, 0.8, 0.62, 0.32], bareTrunk: 0.2, unevenness: 0.06 },
  oval: { profile: [0.5, 0.86, 1, 1, 0.88, 0.68, 0.3], bareTrunk: 0.2, unevenness: 0.06 },
  vase: { profile: [0.3, 0.62, 0.9, 1, 0.98, 0.82, 0.45], bareTrunk: 0.34, unevenness: 0.03 },
  columnar: { profile: [0.7, 0.95, 1, 1, 0.92, 0.75, 0.35], bareTrunk: 0.25, unevenness: 0.07 },
  pyramidal: { profile: [0.88, 1, 0.86, 0.7, 0.54, 0.36, 0.12], bareTrunk: 0.12, unevenness: 0.05 },
  flame: { profile: [0.7, 1, 0.96, 0.8, 0.6, 0.36, 0.06], bareTrunk: 0.06, unevenness: 0.04 },
  irregular: { profile: [0.6, 0.95, 1, 0.95, 0.88, 0.7, 0.36], bareTrunk: 0.24, unevenness: 0.22 },
  'flat-topped': { profile: [0.4, 0.7, 0.9, 1, 1, 0.95, 0.75], bareTrunk: 0.35, unevenness: 0.08 },
  weeping: { profile: [0.95, 1, 1, 0.96, 0.86, 0.68, 0.3], bareTrunk: 0.12, unevenness: 0.04 },
};

/** Even a round conifer is widest low down, and draws in to a blunt peak. */
const HAYSTACK: Crown = {
  profile: [0.92, 1, 0.97, 0.86, 0.7, 0.48, 0.18],
  bareTrunk: 0.08,
  unevenness: 0.1,
};

const isSquatConifer = (sitter: Sitter) => isConifer(sitter) && sitter.form === 'round';

function keepsLeader(sitter: Sitter): boolean {
  const { form, width, height } = sitter;
  if (form === 'vase') return false;
  return (
    form === 'pyramidal' ||
    isSquatConifer(sitter) ||
    width / height < (isConifer(sitter) ? 0.76 : 0.58)
  );
}

function woodFor(sitter: Sitter, tips: Point[], foot: number): Limb[] {
  const { stems = 1 } = sitter.plant;
  const girth = girthOf(sitter);
  if (grows(sitter, 'stilt-roots'))
    return [...forkedTrunk(sitter, tips, foot), ...stiltRoots(sitter, 0.9 * foot)];
  if (stems > 1)
    return groundStems(sitter, tips, { stems, girth, footprint: 0.6 * girth * Math.sqrt(stems) });
  if (keepsLeader(sitter)) return leaderTrunk(sitter, tips, 0.9 * foot);
  return forkedTrunk(
    sitter,
    tips,
    Math.max(1.5 * girth, foot * (sitter.form === 'vase' ? 0.7 : 1)),
  );
}

/** Any tree whose crown is a cloud of clumps: the broadleaves, pines and junipers. */
export function tree(sitter: Sitter): Portrait {
  const squat = isSquatConifer(sitter);
  const { profile, bareTrunk, unevenness } = squat ? HAYSTACK : (CROWNS[sitter.form] ?? ROUND);
  const leastBare = grows(sitter, 'stilt-roots') ? 0.3 : 0.03;
  const foot =
    sitter.height * Math.min(0.85, Math.max(leastBare, sitter.plant.bare_trunk ?? bareTrunk));
  const isNeedled = bears(sitter, 'bundle');
  const airiness = (isNeedled && !squat) || isLeafless(sitter) ? 0.58 : 1;
  const clumps = fillEnvelope(sitter, {
    profile,
    foot,
    unevenness: isNeedled ? Math.max(0.14, unevenness) : unevenness,
    clumps: isConifer(sitter) && sitter.width > 0.55 * sitter.height ? 60 : 45,
    cover: byDensity(sitter, 0.85, 1.35, 1.8) * airiness,
    window: byDensity(sitter, 0.6, 0.46, 0.22) * (squat ? 0.6 : 1),
  });
  return clothe(sitter, clumps, woodFor(sitter, tipsOf(clumps), foot));
}
