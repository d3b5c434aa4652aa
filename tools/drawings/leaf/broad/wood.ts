import {
  mix,
  ORIGIN,
  sideOf,
  SIDES,
  solid,
  spike,
  stems,
  step,
  twigColor,
  WEIGHT,
  WOOD,
  type Part,
  type Station,
} from '../../canvas';
import type { Sitter } from '../specimen';
import { buds } from '../twig';
import { seatingOf } from './seating';

/** The twig through the nodes. Its buds and older foot tell it from a compound leaf's stalk. */
export function wood(sitter: Sitter, nodes: Station[], width: number): Part {
  const { zigzag } = seatingOf(sitter.leaf);
  const axils = (turn: number) =>
    nodes
      .slice(0, -1)
      .flatMap(({ at, heading }, index) =>
        (zigzag ? [sideOf(index)] : SIDES).map((side) => ({ at, heading: heading + side * turn })),
      );
  const last = nodes.at(-1) ?? { at: ORIGIN, heading: 0 };
  const end = { ...last, at: step(last.at, last.heading, width) };
  const young = twigColor(sitter);
  const old = mix(young, WOOD[sitter.bark.color], 0.8);
  const thorns = sitter.plant.thorns === 'always' ? axils(108) : [];
  return [
    solid(
      thorns.map(({ at, heading }) => spike(at, heading, width * 4.5, width * 0.7)),
      young,
      { weight: WEIGHT.fine },
    ),
    buds(sitter, axils(29), width * 2),
    ...stems(
      [
        {
          spine: [ORIGIN, ...nodes.map(({ at }) => at), end.at],
          baseWidth: width * 1.15,
          tipWidth: width * 0.6,
        },
      ],
      old,
      {
        fill: { colors: [old, young, young], axis: [ORIGIN, end.at] },
      },
    ),
    buds(sitter, [end], width * 1.9),
  ];
}
