import type { Traits } from '../../catalogue/traits';

/** All that a drawing may know of a species. The id only seeds its randomness. */
export type Subject = Traits & { id: number };

export interface Drawing {
  svg: string;
  /** Printed under the picture, which holds no text. */
  caption: string;
}

export type Drawer = (subject: Subject) => Drawing | undefined;

export const has = <Detail>(traits: { details: Detail[] }, detail: NoInfer<Detail>): boolean =>
  traits.details.includes(detail);
