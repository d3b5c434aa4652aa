import { readSightings } from '~/db/log/read-sightings';
import { addSighting } from '~/db/log/write-sightings';

export const WHITE_OAK = 413;
export const WHITE_FIR = 644;
export const EASTERN_HEMLOCK = 701;
export const SUGAR_MAPLE = 931;

export const EVERYTHING = { listId: null, speciesId: null };

export const fieldsWith = (changes = {}) => ({
  speciesId: WHITE_OAK,
  listName: 'General',
  observedAt: '2026-05-02T09:30:00-04:00',
  placeName: '',
  position: null,
  note: '',
  ...changes,
});

/** Adds a sighting for each entry, with the entry's key as its id. */
export const addSightings = (log, sightings) =>
  log.write(async (db) => {
    for (const [id, fields] of Object.entries(sightings))
      await addSighting(db, id, fieldsWith(fields));
  });

export const allSightings = (log, order = 'date') =>
  log.read((db) => readSightings(db, EVERYTHING, order, 1000));
