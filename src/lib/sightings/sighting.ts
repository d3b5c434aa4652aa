import type { Point } from '../map/camera';

/** The list that is offered first, and that takes in the sightings of a deleted list. */
export const GENERAL_LIST = 'General';

const GOOD_ACCURACY_M = 100;

export interface Fix extends Point {
  accuracyM: number | null;
}

export type Position = (Fix & { source: 'gps' }) | (Point & { source: 'manual' });

/** What the user can change. The list goes by name, as it may not exist until the save. */
export interface SightingFields {
  speciesId: number;
  listName: string;
  /** Local time with its offset, as `timestamps.ts` writes it. */
  observedAt: string;
  placeName: string;
  position: Position | null;
  note: string;
}

export interface Sighting extends SightingFields {
  id: string;
  listId: string;
  createdAt: string;
  updatedAt: string;
}

export interface SightingList {
  id: string;
  name: string;
  createdAt: string;
}

export type CountedList = SightingList & { count: number };

export interface SightingFilter {
  listId: string | null;
  speciesId: number | null;
}

export const SIGHTING_SORTS = ['place', 'date', 'group', 'name'] as const;
export type SightingSort = (typeof SIGHTING_SORTS)[number];

export const isRough = (position: Position): boolean =>
  position.source === 'gps' && (position.accuracyM ?? 0) > GOOD_ACCURACY_M;

export const pinnedAt = ({ lat, lon }: Point): Position => ({ source: 'manual', lat, lon });
