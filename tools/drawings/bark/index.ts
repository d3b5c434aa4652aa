import type { BarkTraits } from '../../catalogue/traits';
import { writeSvg, type Drawing, type Part, type Subject } from '../canvas';
import { DETAILS } from './details';
import { scaly, shaggy } from './flakes';
import { fibrous, furrowed, interlacing, striped } from './furrows';
import { blocky, plated } from './plates';
import { lenticelled, mottled, peeling, smooth, warty } from './smooth';
import { ribbed, ringed, thatched } from './stems';
import { surfaceOf, type Surface } from './surface';
import { wrapOnTrunk, type Pattern } from './trunk';

export type BarkType = NonNullable<BarkTraits['type']>;

const TYPES: Record<BarkType, [draw: (surface: Surface) => Pattern, shows: string]> = {
  smooth: [smooth, 'Smooth bark'],
  lenticelled: [lenticelled, 'Bark dashed with pores'],
  peeling: [peeling, 'Peeling bark'],
  furrowed: [furrowed, 'Furrowed bark'],
  interlacing: [interlacing, 'Interlacing ridges'],
  plated: [plated, 'Plated bark'],
  blocky: [blocky, 'Blocky bark'],
  scaly: [scaly, 'Scaly bark'],
  shaggy: [shaggy, 'Shaggy bark'],
  mottled: [mottled, 'Mottled bark'],
  fibrous: [fibrous, 'Fibrous bark'],
  warty: [warty, 'Warty bark'],
  striped: [striped, 'Striped bark'],
  ringed: [ringed, 'Rings of leaf scars'],
  thatched: [thatched, 'Old leaf bases'],
  ribbed: [ribbed, 'Spiny ribs'],
};

/** A length of trunk, already placed in the frame. */
export function trunkPart(subject: Subject, type: BarkType): Part {
  const surface = surfaceOf(subject);
  const [drawPattern] = TYPES[type];
  const { ground, marks, loose = [] } = drawPattern(surface);
  // Ribs bear their own spines.
  for (const detail of subject.bark.details.filter(
    (each) => type !== 'ribbed' || each !== 'thorns',
  )) {
    const { draw, isLoose } = DETAILS[detail];
    (isLoose ? loose : marks).push(...draw(surface));
  }
  return wrapOnTrunk(surface, { ground, marks, loose });
}

/** A shrub gets none: its slim stems would be misread as a trunk. */
export function drawBark(subject: Subject): Drawing | undefined {
  const { type } = subject.bark;
  if (subject.plant.habit[0] !== 'tree' || !type) return undefined;
  const [, shows] = TYPES[type];
  return {
    svg: writeSvg(trunkPart(subject, type)),
    caption: `${shows} on a mature trunk. The pattern is typical, and not to scale.`,
  };
}
