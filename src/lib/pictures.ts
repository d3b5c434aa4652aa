import type { AccountSection } from './species';

/** The parts of a plant that are pictured, in the order of their tabs. */
export const PLANT_PARTS = ['habit', 'bark', 'flower', 'branch', 'fruit', 'leaf'] as const;
export type PlantPart = (typeof PLANT_PARTS)[number];

/** A photo of no recorded part is `other`, and never stands in for one of the six. */
export const PICTURE_TYPES = [...PLANT_PARTS, 'other'] as const;
export type PictureType = (typeof PICTURE_TYPES)[number];

export interface Picture {
  kind: 'photo' | 'drawing';
  type: PictureType;
  /** A path under assets/. */
  file: string;
  /** A photo's credit, or how to read a drawing. */
  caption: string;
  /** Where a photo was published. */
  page: string | null;
}

export const SECTION_ON: Record<PlantPart, AccountSection> = {
  habit: 'size',
  bark: 'bark',
  flower: 'flowers',
  branch: 'twigs',
  fruit: 'fruit',
  leaf: 'leaves',
};

export const keyIconFile = (question: string, answer: string): string =>
  `key/${question}/${answer}.svg`;
