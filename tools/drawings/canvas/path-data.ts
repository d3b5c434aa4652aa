import simplify from 'simplify-js';
import { between, reversed, type Path, type Point } from './geometry';
import type { Mark } from './part';

/** How far, in frame units, a written line may stray from the true one. */
const TOLERANCE = 0.8;

/** Writes relative whole numbers, each from the last rounded place so that errors never add up. */
class Pen {
  data = '';
  private x = 0;
  private y = 0;
  private command = '';

  start(at: Point) {
    this.arrive(at);
    this.write('M', ` ${this.x} ${this.y}`);
  }

  line(to: Point) {
    if (Math.round(to.x) === this.x && Math.round(to.y) === this.y) return;
    this.write('l', this.offset(to));
    this.arrive(to);
  }

  bend(control: Point, to: Point) {
    this.write('q', this.offset(control) + this.offset(to));
    this.arrive(to);
  }

  close() {
    this.write('z', '');
  }

  private offset({ x, y }: Point) {
    return ` ${Math.round(x) - this.x} ${Math.round(y) - this.y}`;
  }

  private arrive({ x, y }: Point) {
    this.x = Math.round(x);
    this.y = Math.round(y);
  }

  private write(command: string, numbers: string) {
    this.data += command === this.command && command !== 'M' ? numbers : ` ${command}${numbers}`;
    this.command = command;
  }
}

/** Overlapping shapes in one element would cut holes in each other unless all ran the same way. */
function clockwise(path: Path): Path {
  const area = path.reduce((sum, at, index) => {
    const next = path[(index + 1) % path.length] ?? at;
    return sum + at.x * next.y - next.x * at.y;
  }, 0);
  return area < 0 ? reversed(path) : path;
}

function writeStraight(pen: Pen, path: Path) {
  simplify(path, TOLERANCE, true).forEach((at, index) =>
    index === 0 ? pen.start(at) : pen.line(at),
  );
}

function writeRounded(pen: Pen, path: Path, closed: boolean) {
  const isCorner = (at: Point) => at.sharp || (!closed && (at === path[0] || at === path.at(-1)));
  const joint = (at: Point, neighbor: Point) =>
    isCorner(neighbor) ? neighbor : between(at, neighbor);
  path.forEach((at, index) => {
    if (index === 0) pen.start(isCorner(at) ? at : joint(at, path.at(-1) ?? at));
    if (isCorner(at)) pen.line(at);
    else pen.bend(at, joint(at, path[(index + 1) % path.length] ?? at));
  });
}

/** The `d` attribute for a mark that is already in frame units. */
export function pathData({ paths, fill, rounded }: Mark): string {
  const pen = new Pen();
  const closed = fill !== undefined;
  for (const path of paths) {
    if (path.length < 2) continue;
    const points = closed && paths.length > 1 ? clockwise(path) : path;
    if (rounded) writeRounded(pen, points, closed);
    else writeStraight(pen, points);
    if (closed) pen.close();
  }
  return pen.data.trimStart();
}
