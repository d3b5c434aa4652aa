import {
  along,
  bow,
  clamp,
  has,
  lengthOf,
  lerp,
  ORIGIN,
  place,
  point,
  series,
  sideOf,
  step,
  type Part,
  type Path,
} from '../../canvas';
import { withCloseUp } from '../beside';
import { blade } from '../blade';
import { ratioOf } from '../blade/outline';
import { bluntNeedle, clothe, sharpNeedle } from '../conifer/needles';
import { usualLength, type FoliageType, type Sitter } from '../specimen';
import { twigs } from '../twig';

const narrow = (sitter: Sitter): Sitter => ({
  ...sitter,
  leaf: { ...sitter.leaf, veins: 'faint', outline: [sitter.leaf.outline[0] ?? 'linear'] },
});

function turnsAt({ leaf }: Sitter, node: number): number[] {
  const side = sideOf(node);
  if (leaf.arrangement[0] === 'whorled') return [-64, 64, side * 22];
  if (leaf.arrangement[0] === 'opposite')
    return has(leaf, 'clustered') ? [-62, 62, -30, 30] : [-48, 48];
  return has(leaf, 'clustered') ? [side * 24, side * 50, side * 76] : [side * 44];
}

/** Leaves one unit long. */
function leavesAlong(spine: Path, sitter: Sitter): Path[] {
  const { leaf, random } = sitter;
  const stationAt = along(spine);
  const shape = leaf.tip[0] === 'round' ? bluntNeedle : sharpNeedle;
  // Leaves that might be taken for scales lie close against the twig.
  const openness = leaf.type.includes('scale') ? 0.45 : 1;
  const gap = 0.08 + 0.13 * turnsAt(sitter, 0).length;
  return series(Math.round((lengthOf(spine) * 0.8) / gap), (share, node) => {
    const { at, heading } = stationAt(lerp(0.2, 1, share));
    return turnsAt(sitter, node).map((turn) =>
      shape(
        { at, heading: heading + (turn * lerp(1, 0.5, share ** 6) + random.jitter(8)) * openness },
        random.between(0.85, 1.08),
        clamp(1 / ratioOf(leaf), 0.07, 0.4),
      ),
    );
  }).flat();
}

function shoots(sitter: Sitter, length: number, branchCount: number): Part {
  const leader = bow(ORIGIN, point(0, length), -0.04);
  const branches = series(branchCount, (share, index) => {
    const { at, heading } = along(leader)(lerp(0.14, 0.3, share));
    return bow(at, step(at, heading - sideOf(index) * 36, length * 0.6), -sideOf(index) * 0.09);
  });
  const spines = [...branches, leader];
  return clothe(
    twigs(sitter, spines, length * 0.018),
    spines.flatMap((spine) => leavesAlong(spine, sitter)),
    sitter.color,
  );
}

/** The needle-like leaves of a flowering plant. */
export const heath: FoliageType = {
  specimen(sitter) {
    const size = usualLength(sitter.leaf);
    const twig = place(shoots(narrow(sitter), clamp(4.5 / Math.sqrt(size), 4, 10), 2), {
      scale: size,
    });
    return {
      part: withCloseUp(twig, blade(narrow(sitter), 0.35), 0.32),
      notes: ['One leaf is enlarged beside the twig.'],
    };
  },
  sample: (sitter) => shoots(narrow(sitter), 5, 0),
};
