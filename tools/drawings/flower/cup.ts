import { darker, lighter, mix, placing, point, symmetric, wash, type Path } from '../canvas';
import { fanned, ray } from '../cluster/layout';
import { bySize, isLarge } from '../cluster/unit';
import { bowl, open } from './flat-faced';
import { petalMark, stamens, type FlowerMaker } from './flower';

/** With at least this many petals a cup is deep, and its petals are separate. */
const GOBLET_PETALS = 6;
const PETAL = symmetric([
  point(0, 0, true),
  point(0.26, 0.06),
  point(0.24, 0.52),
  point(0, 0.72, true),
]);
const BLAZE = symmetric([
  point(0, 0.13, true),
  point(0.19, 0.15, true),
  point(0.21, 0.3, true),
  point(0.08, 0.3),
  point(0, 0.39, true),
]);

const goblet: FlowerMaker = ({ petal, center, eye, posture }) => ({
  width: 1,
  length: 0.8,
  stalk: 0.5,
  most: 18,
  draw(pose) {
    const turned = (path: Path, heading: number, scale: number) =>
      path.map(placing({ heading, scale, at: point(heading / 500, 0) }));
    const near = (headings: number[], scale: number, color: string) => [
      petalMark(
        headings.map((heading) => turned(PETAL, heading, scale)),
        color,
        pose,
      ),
      wash(
        eye && posture === 'erect' && isLarge(pose)
          ? headings.map((heading) => turned(BLAZE, heading, scale))
          : [],
        mix(center, color, 0.1),
        { rounded: true },
      ),
    ];
    const filaments = fanned(bySize(pose, 0, 4, 13), 56).map((heading) =>
      ray(point(0, 0.2), heading, 0.55),
    );
    return [
      petalMark(
        [-15, 15].map((heading) => turned(PETAL, heading, 1.2)),
        darker(petal, 0.15),
        pose,
      ),
      ...stamens(filaments, lighter(center, 0.3), center, pose),
      ...near([-36, 36], 1.05, darker(petal, 0.04)),
      ...near([0], 0.85, lighter(petal, 0.1)),
    ];
  },
});

export const cup: FlowerMaker = (flower) => {
  const { petals = 0, size_in } = flower;
  if (petals > GOBLET_PETALS && size_in >= 1) return open(flower);
  return petals >= GOBLET_PETALS ? goblet(flower) : bowl(flower);
};
