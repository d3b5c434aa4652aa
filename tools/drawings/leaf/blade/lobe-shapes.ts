import { point, type Path } from '../../canvas';

/** The space for one side of a lobe whose vein runs up the y axis from the level of the sinus. */
export interface Room {
  /** From the vein out to the sinus. */
  width: number;
  /** From the sinus up to the tip. */
  length: number;
  /** How much wider the space has grown by the tip, as neighboring veins part. */
  flare: number;
}

export interface LobeShape {
  /** The knots between the sinus and the tip. */
  flank(room: Room): Path;
  roundSinus?: boolean;
  roundTip?: boolean;
}

type Knot = [across: number, up: number, sharp?: boolean];

/** Knots as shares of the room, of whose flare the lobe takes the given share. */
const within = ({ width, length, flare }: Room, flareTaken: number, knots: Knot[]): Path =>
  knots.map(([across, up, sharp]) =>
    point(across * (width + flare * up * flareTaken), up * length, sharp),
  );

const isStubby = ({ width, length }: Room, slenderness: number) => length < width * slenderness;
const peak = (room: Room) =>
  within(room, 0, [
    [0.58, 0.22],
    [0.22, 0.62],
  ]);

/** As on a white oak. */
export const FINGER: LobeShape = {
  roundSinus: true,
  roundTip: true,
  flank(room) {
    if (isStubby(room, 1.25))
      return within(room, 0.3, [
        [0.8, 0.16],
        [0.42, 0.8],
      ]);
    const girth = room.width * 0.68 + room.flare * 0.42;
    const cap = Math.min(girth * 1.3, room.length * 0.48);
    return [
      point(room.width * 0.74, Math.min(room.width * 0.5, room.length * 0.22)),
      point(girth, room.length - cap),
      point(girth * 0.66, room.length - cap * 0.27),
    ];
  },
};

/** A lobe so broad that its end is squared and dimpled. */
export const PADDLE: LobeShape = {
  ...FINGER,
  flank: (room) =>
    isStubby(room, 1.1)
      ? FINGER.flank(room)
      : within(room, 0.5, [
          [0.74, 0.17],
          [0.72, 0.48],
          [0.8, 0.78],
          [0.62, 0.93],
          [0.3, 0.95],
        ]),
};

/** As on a red oak: a tooth on each side, where there is room, below a drawn-out point. */
export const BRISTLED: LobeShape = {
  roundSinus: true,
  flank: (room) =>
    isStubby(room, 0.95)
      ? peak(room)
      : within(room, 0.25, [
          [0.66, 0.11],
          [0.56, 0.33],
          [0.72, 0.64, true],
          [0.36, 0.61],
          [0.15, 0.76],
        ]),
};

/** A slender, many-toothed lobe between wide sinuses, as on a pin oak. */
export const ANTLERED: LobeShape = {
  roundSinus: true,
  flank: (room) =>
    isStubby(room, 1.5)
      ? BRISTLED.flank(room)
      : within(room, 0.3, [
          [0.58, 0.09],
          [0.36, 0.3],
          [0.38, 0.5],
          [0.66, 0.72, true],
          [0.27, 0.68],
          [0.3, 0.88, true],
          [0.09, 0.84],
        ]),
};

/** As on a sugar maple: parallel sides, a tooth at each shoulder, and a long point. */
export const SHOULDERED: LobeShape = {
  roundSinus: true,
  flank: (room) =>
    isStubby(room, 1.1)
      ? peak(room)
      : within(room, 0.12, [
          [0.8, 0.07],
          [0.78, 0.28],
          [1.02, 0.6, true],
          [0.52, 0.55],
          [0.27, 0.68],
        ]),
};

/** As on a silver maple: narrow at the neck, and slashed into long teeth. */
export const SLASHED: LobeShape = {
  roundSinus: true,
  flank: (room) =>
    within(room, 0.5, [
      [0.76, 0.05],
      [0.74, 0.2],
      [0.92, 0.36, true],
      [0.76, 0.36],
      [1.06, 0.6, true],
      [0.48, 0.52],
      [0.54, 0.73, true],
      [0.24, 0.68],
      [0.23, 0.84, true],
      [0.1, 0.82],
    ]),
};

/** As on a sweetgum or a red maple. */
export const POINT: LobeShape = {
  flank: (room) =>
    within(room, 0.3, [
      [0.8, 0.3],
      [0.26, 0.72],
    ]),
};

/** As on a currant. */
export const DOME: LobeShape = {
  roundTip: true,
  flank: (room) =>
    within(room, 0.55, [
      [0.88, 0.42],
      [0.48, 0.84],
    ]),
};
