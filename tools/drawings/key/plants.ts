import { boundsOf, place, point, wash, WOOD, type Part } from '../canvas';
import type { Portrait } from '../habit/foliage';
import { bushy, mound } from '../habit/forms/bush';
import { columnCactus } from '../habit/forms/column-cactus';
import { palm } from '../habit/forms/palm';
import { tree } from '../habit/forms/tree';
import { pose, type Sitter } from '../habit/sitter';
import { FIGURE_UNITS, figureFor } from '../habit/stage/figures';
import { ground } from '../habit/stage/ground';
import { withCloseUp } from '../leaf/beside';
import { typical, type Icons, type Sketch } from './typical';

const PERSON = figureFor(Infinity);
const ELBOW_ROOM_FT = 1.2;
/** The ground is drawn for a scene about this wide. */
const SCENE_WIDTH = 1400;

/** A whole plant, in feet. */
function grown(
  form: (sitter: Sitter) => Portrait,
  plant: Sketch<'plant'>,
  leaf?: Sketch<'leaf'>,
): Part {
  const sitter = pose(typical({ plant, leaf }));
  return place(form(sitter).part, { scale: sitter.feet / sitter.height });
}

function grounded(scene: Part): Part {
  const { left, right } = boundsOf(scene);
  const strip = ground(-SCENE_WIDTH / 2, SCENE_WIDTH / 2, typical().random);
  return [
    ...place(strip, { at: point((left + right) / 2, 0), scale: (right - left) / SCENE_WIDTH }),
    ...scene,
  ];
}

function besidePerson(plant: Part, standsAt = boundsOf(plant).left - ELBOW_ROOM_FT): Part {
  const person = place([wash(PERSON.outlines, WOOD['red-brown'], { rounded: true })], {
    at: point(standsAt, 0),
    scale: PERSON.feet / FIGURE_UNITS,
  });
  return grounded([...plant, ...person]);
}

export const palmAndCactus = (): Part =>
  grounded(
    withCloseUp(
      grown(
        palm,
        { form: 'palm', height_ft: 18, spread: 0.5, density: 'sparse' },
        { type: 'fan', length_in: 48 },
      ),
      place(grown(columnCactus, { form: 'column-cactus', spread: 0.4 }, { type: 'spines' }), {
        squeeze: 1.5,
      }),
      0.62,
      0,
    ),
  );

export const habit: Icons<'habit'> = () => ({
  tree: grounded(
    grown(tree, { spread: 0.75, bare_trunk: 0.38, density: 'dense', details: 'massive' }),
  ),
  shrub: grounded(
    grown(tree, { height_ft: 10, spread: 1.35, stems: 7, bare_trunk: 0.22, density: 'dense' }),
  ),
});

export const height: Icons<'height'> = () => ({
  knee: besidePerson(grown(mound, { habit: 'shrub', form: 'mound', height_ft: 1.6, spread: 1.9 })),
  head: besidePerson(grown(bushy, { habit: 'shrub', form: 'bushy', height_ft: 4.5, spread: 0.9 })),
  house: besidePerson(
    grown(tree, { height_ft: 14, spread: 0.75, bare_trunk: 0.3, density: 'dense' }),
  ),
  tall: besidePerson(
    grown(tree, { form: 'oval', height_ft: 42, spread: 0.7, density: 'dense' }),
    -10,
  ),
});
