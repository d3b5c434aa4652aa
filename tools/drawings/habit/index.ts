import type { Drawing, Subject } from '../canvas';
import type { Portrait } from './foliage';
import { blossom } from './foliage/blossom';
import { arching } from './forms/arching';
import { broom } from './forms/broom';
import { bushy, mound } from './forms/bush';
import { thicket, upright } from './forms/canes';
import { cholla } from './forms/cholla';
import { columnCactus } from './forms/column-cactus';
import { mat } from './forms/mat';
import { open } from './forms/open';
import { palm, palmetto } from './forms/palm';
import { spire } from './forms/spire';
import { tiered } from './forms/tiered';
import { tree } from './forms/tree';
import { wands } from './forms/wands';
import { yucca } from './forms/yucca';
import {
  bears,
  hasSingleNeedles,
  isLeafless,
  isShrub,
  pose,
  type Form,
  type Sitter,
} from './sitter';
import { stage } from './stage';

/** A narrow tree carries short needles and flat sprays on boughs, and other foliage in clumps. */
const narrowTree = (sitter: Sitter) =>
  hasSingleNeedles(sitter) || bears(sitter, 'spray') ? spire(sitter) : tree(sitter);

const FORMS: Record<Form, (sitter: Sitter) => Portrait> = {
  round: tree,
  spreading: tree,
  oval: tree,
  vase: tree,
  columnar: narrowTree,
  pyramidal: narrowTree,
  flame: tree,
  irregular: tree,
  'flat-topped': tree,
  weeping: tree,
  spire,
  tiered,
  upright,
  bushy,
  arching,
  thicket,
  mound,
  mat,
  open,
  broom,
  wands,
  palm,
  palmetto,
  yucca,
  'column-cactus': columnCactus,
  cholla,
};

export function drawHabit(subject: Subject): Drawing {
  const sitter = pose(subject);
  const { part, flowerSites = [] } = FORMS[sitter.form](sitter);
  const flowers = blossom(sitter, flowerSites);
  const notes = [
    flowers.length > 0
      ? 'A typical outline, flecked with the color of its flowers.'
      : 'A typical outline.',
    ...(isShrub(sitter) && !isLeafless(sitter) ? ['Leaves are not to scale.'] : []),
    sitter.figure.note,
  ];
  return { svg: stage([...part, ...flowers], sitter), caption: notes.join(' ') };
}
