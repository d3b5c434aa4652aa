import { inked, lerp, mix, ribbon, solid, WEIGHT, type Mark, type Path } from '../../canvas';
import { stalkColor } from '../colors';
import type { Sitter } from '../specimen';

/** Soft leaf stalks, each swollen at its foot. */
export function stalks(sitter: Sitter, spines: Path[], baseWidth: number, tipWidth: number): Mark {
  const color = stalkColor(sitter);
  const widthAt = (share: number) => lerp(baseWidth, tipWidth, share) * (share === 0 ? 1.6 : 1);
  return solid(
    spines.map((spine) => ribbon(spine, widthAt)),
    color,
    {
      stroke: mix(color, inked(color), 0.8),
      weight: WEIGHT.fine,
    },
  );
}
