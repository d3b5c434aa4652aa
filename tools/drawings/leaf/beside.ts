import { boundsOf, clamp, place, point, type Part } from '../canvas';

const ROWS = 28;
/** Width over height. */
const SQUAT = 0.85;
const GAP = 0.035;

/** Stands a smaller part to the right of the main one, as close as it goes without touching. */
export function beside(main: Part, extra: Part): Part {
  const { left, right, top, bottom: foot } = boundsOf(main);
  // Beside a squat part the extra one stands lower, so that the two still fill a square.
  const bottom = foot - clamp(right - left - (top - foot) * SQUAT, 0, (top - foot) * 0.3) * 0.75;
  const height = top - bottom;
  const standing = place(extra, { at: point(0, bottom - boundsOf(extra).bottom) });
  const rowOf = (y: number) => clamp(Math.floor(((y - bottom) / height) * ROWS), 0, ROWS - 1);

  /** How far a part reaches to one side, in each row. */
  function reaches(part: Part, side: number): number[] {
    const rows = Array<number>(ROWS).fill(-Infinity);
    for (const path of part.flatMap(({ paths }) => paths)) {
      path.forEach((at, index) => {
        const [here, before] = [rowOf(at.y), rowOf((path[index - 1] ?? at).y)];
        for (let row = Math.min(here, before); row <= Math.max(here, before); row++) {
          rows[row] = Math.max(rows[row] ?? -Infinity, side * at.x);
        }
      });
    }
    return rows;
  }

  const leftward = reaches(standing, -1);
  const overlaps = reaches(main, 1).map((reach, row) => reach + (leftward[row] ?? -Infinity));
  return [...main, ...place(standing, { at: point(Math.max(0, ...overlaps) + GAP * height, 0) })];
}

/** Like `beside`, for a close-up, which is first scaled to a share of the main part's height. */
export function withCloseUp(main: Part, closeUp: Part, share: number, heading = 14): Part {
  const heightOf = (part: Part) => {
    const { top, bottom } = boundsOf(part);
    return top - bottom;
  };
  return beside(
    main,
    place(closeUp, { heading, scale: (share * heightOf(main)) / heightOf(closeUp) }),
  );
}
