import {
  along,
  bow,
  clamp,
  has,
  lens,
  lerp,
  merge,
  ORIGIN,
  place,
  point,
  series,
  SIDES,
  solid,
  WEIGHT,
  type Part,
  type Placement,
} from '../../canvas';
import { blade } from '../blade';
import { SHOWS } from '../blade/half-blade';
import { leafletCutter } from '../blade/leaflet';
import { ratioOf } from '../blade/outline';
import { leafletCount, usualLength, type Sitter } from '../specimen';
import { stalks } from './stalk';

const MOST_PAIRS = 18;

/** Leaflets in pairs along one stalk, in inches. */
export function pinnateLeaf(sitter: Sitter, prominence: number): Part {
  const { leaf, random } = sitter;
  const count = leafletCount(leaf);
  const pairs = clamp(Math.floor(count / 2), 1, MOST_PAIRS);
  const hasEndLeaflet = count % 2 === 1;
  const size = leaf.leaflet_in ?? usualLength(leaf) / 3;
  const breadth = size / ratioOf(leaf);

  // Where the usual length would pile up the leaflets or strand them, the leaf is drawn to suit.
  const bare = pairs === 1 ? 0.7 : clamp(0.85 / pairs, 0.15, 0.4);
  const endStalk = Math.min(
    0.3,
    Math.max(0.3 / pairs, (breadth * breadth * 2.4) / size / usualLength(leaf)),
  );
  const lastPair = hasEndLeaflet ? 1 - endStalk : 1;
  const uncrowded = pairs === 1 ? size * 0.15 : ((pairs - 1) * breadth * 1.12) / (lastPair - bare);
  const reach = Math.max(
    Math.min(usualLength(leaf) - size * 0.85, uncrowded * 1.5 + size * 0.5),
    uncrowded,
  );
  const rachis = bow(ORIGIN, point(0, reach), -0.035);
  const stationAt = along(rachis);
  const nodes = series(pairs, (share) =>
    stationAt(pairs === 1 ? lastPair : lerp(bare, lastPair, share)),
  );

  const scaleAt = (share: number) =>
    has(leaf, 'graded')
      ? lerp(0.62, 1.05, share)
      : lerp(0.78, 1.02, Math.sin(Math.PI * lerp(0.05, 0.85, share)));
  const placements: Placement[] = nodes.flatMap(({ at, heading }, index) => {
    const share = pairs === 1 ? 1 : index / (pairs - 1);
    const spread = lerp(74, hasEndLeaflet ? 60 : 36, share ** 3);
    return SIDES.map((side) => ({
      at,
      heading: heading + side * spread + random.jitter(3),
      scale: size * scaleAt(share),
      squeeze: side,
    }));
  });

  const leafletProminence = Math.min(
    (2.2 * prominence) / pairs,
    (1.3 * prominence * size) / (reach + size),
  );
  const leaflet = blade(sitter, leafletProminence, leafletCutter(leaf, 1));
  const leaflets = placements.map((placement) => place(leaflet, placement));
  if (hasEndLeaflet) {
    const end = has(leaf, 'thumbed') ? blade(sitter, leafletProminence) : leaflet;
    leaflets.push(place(end, { ...stationAt(1), scale: size * scaleAt(1) * 1.06 }));
  }
  const wings = has(leaf, 'winged-stalk')
    ? nodes.slice(1).map(({ at }, index) => lens(nodes[index]?.at ?? at, at, breadth * 0.3, 0.65))
    : [];
  const width = (reach + size) * 0.012;
  return [
    solid(wings, sitter.color, { rounded: true, weight: WEIGHT.fine }),
    stalks(sitter, [rachis], width, width * 0.5),
    ...(leafletProminence < SHOWS.veins ? merge(leaflets) : leaflets.flat()),
  ];
}
