import { FOLIAGE, seededRandom, type Part, type Subject } from '../canvas';
import { blade } from './blade';

/** A species' foliage, to `place` in another drawing. It rises from the origin for one unit. */
export function foliagePart(subject: Subject, color = FOLIAGE[subject.leaf.color]): Part {
  return blade({ ...subject, color, random: seededRandom(subject.id) }, 0.35);
}
