import {
  along,
  bow,
  clamp,
  inked,
  lens,
  lerp,
  lines,
  merge,
  mix,
  ORIGIN,
  place,
  point,
  series,
  SIDES,
  solid,
  step,
  sunlit,
  WEIGHT,
  type Part,
  type Path,
  type Station,
} from '../../canvas';
import { blade } from '../blade';
import { SHOWS } from '../blade/half-blade';
import { ratioOf } from '../blade/outline';
import { stalkColor } from '../colors';
import { usualCount, usualLength, type Sitter } from '../specimen';
import { stalks } from './stalk';

/** More leaflets than this could not be told apart, even on a leaf that fills the picture. */
const MOST_LEAFLETS = 500;
const MOST_FULL_LEAFLETS = 130;
const BARE_BRANCH = 0.14;

function leafletStations(branch: Path, count: number): Station[] {
  const stationAt = along(branch);
  const pairs = Math.max(1, Math.floor(count / 2));
  const paired = series(pairs, (_, index) => {
    const share = (index + 1) / pairs;
    const { at, heading } = stationAt(lerp(BARE_BRANCH, count % 2 ? 1 - 0.5 / pairs : 1, share));
    return SIDES.map((side) => ({
      at,
      heading: heading + side * lerp(68, count % 2 ? 62 : 42, share ** 6),
    }));
  });
  return [...paired.flat(), ...(count % 2 ? [stationAt(1)] : [])];
}

/** Leaflets along the side branches of one stalk, in inches. */
export function bipinnateLeaf(sitter: Sitter, prominence: number): Part {
  const { leaf, color } = sitter;
  const branchCount = usualCount(leaf.pinnae ?? [6, 6]);
  const pairs = clamp(Math.floor(branchCount / 2), 1, Math.max(2, Math.ceil(12 * prominence)));
  const recorded = usualCount(leaf.leaflets ?? [12, 12]);
  const count = Math.min(
    recorded,
    2 * Math.max(4, Math.floor((MOST_LEAFLETS * prominence ** 1.6) / pairs / 4)),
  );
  const length = usualLength(leaf);
  const size = leaf.leaflet_in ?? length / 12;
  const breadth = size / ratioOf(leaf);

  const branchLength = Math.max(
    (count / 2) * breadth * (count > 2 ? 1.5 : 0.6),
    length * (count === 2 ? 0.2 : pairs === 1 ? 0.68 : pairs < 4 ? 0.42 : 0.3),
  );
  const bare = pairs === 1 ? 1 : clamp(0.9 / pairs, 0.18, 0.45);
  const uncrowded = pairs === 1 ? length * 0.25 : ((pairs - 1) * size * 2.1) / (1 - bare);
  const reach = Math.max(length - branchLength * 0.9, uncrowded);
  const rachis = bow(ORIGIN, point(0, reach), -0.03);
  const stationAt = along(rachis);
  const branches = series(pairs, (share) => {
    const { at, heading } = stationAt(lerp(bare, 1, share));
    const spread =
      pairs === 1
        ? lerp(26, 56, Math.min(1, size / branchLength))
        : lerp(76, branchCount % 2 ? 56 : 32, share ** 3);
    const own = branchLength * lerp(0.82, 1, Math.sin(Math.PI * share * 0.8));
    return SIDES.map((side) => bow(at, step(at, heading + side * spread, own), -side * 0.04, 3));
  }).flat();
  if (branchCount % 2) branches.push([point(0, reach), point(0, reach + branchLength)]);

  const stations = branches.flatMap((branch) => leafletStations(branch, count));
  const leaflet = blade(
    sitter,
    Math.min(
      stations.length > 16 ? SHOWS.teeth : SHOWS.relief,
      (1.3 * prominence * size) / (reach + branchLength),
    ),
  );
  const leaflets =
    stations.length <= MOST_FULL_LEAFLETS * prominence ** 2
      ? merge(stations.map((station) => place(leaflet, { ...station, scale: size })))
      : [
          solid(
            stations.map(({ at, heading }) => lens(at, step(at, heading, size), breadth * 1.15)),
            sunlit(color, 0.06),
            { rounded: true, weight: WEIGHT.hair },
          ),
        ];
  const width = (reach + branchLength) * 0.01;
  return [
    lines(branches, mix(stalkColor(sitter), inked(color), 0.5), { weight: WEIGHT.outline }),
    stalks(sitter, [rachis], width, width * 0.5),
    ...leaflets,
  ];
}
