import { isEqual, pickBy } from 'es-toolkit';
import { isTooLong, TEXT_RULES } from './limits';
import type { SightingFields } from './sighting';

export type DraftFields = Omit<SightingFields, 'speciesId'> & { speciesId: number | null };

/** A sighting in the editor. It is stored as JSON, so a change of shape needs a migration. */
export interface Draft {
  id: string;
  isNew: boolean;
  fields: DraftFields;
  /** The fields before the user touched them. */
  untouched: DraftFields;
}

export const changedFields = <T extends DraftFields>(
  fields: T,
  untouched: DraftFields,
): Partial<T> =>
  pickBy(fields, (value, name) => !isEqual(value, untouched[name as keyof DraftFields]));

export type DraftFault = 'noSpecies' | 'placeTooLong' | 'noteTooLong';

/** The fields ready to store, or the first thing that keeps them from it. */
export function checkFields({ speciesId, ...rest }: DraftFields): SightingFields | DraftFault {
  if (speciesId === null) return 'noSpecies';
  if (isTooLong(rest.placeName, TEXT_RULES.placeName)) return 'placeTooLong';
  if (isTooLong(rest.note, TEXT_RULES.note)) return 'noteTooLong';
  return { speciesId, ...rest };
}
