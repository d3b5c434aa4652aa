import type { Drawing } from './drawing';
import { fit, type Framing } from './fit';
import type { Part } from './part';
import { scaleBar } from './scale-bar';
import { writeSvg } from './svg';

const ROOM_FOR_BAR = 0.08;

/** Finishes a part measured in inches: framed, with a scale bar, and captioned with the notes. */
export function plate(specimen: Part, notes: string[] = [], framing?: Framing): Drawing {
  const { part, scale } = fit(specimen, { foot: ROOM_FOR_BAR, ...framing });
  const bar = scaleBar(scale);
  return { svg: writeSvg([...part, bar.mark]), caption: [...notes, bar.note].join(' ') };
}
