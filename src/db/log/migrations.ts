/**
 * Entry n takes a log from version n to n + 1. A released entry never changes: add another.
 * Species ids have no foreign key, because the catalogue is another file and may drop a species.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE sighting_list (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    name_key TEXT NOT NULL UNIQUE,
    use_order INTEGER NOT NULL DEFAULT 0,
    created_at TEXT NOT NULL
  );

  CREATE TABLE sighting (
    id TEXT PRIMARY KEY NOT NULL,
    species_id INTEGER NOT NULL,
    list_id TEXT NOT NULL REFERENCES sighting_list,
    observed_at TEXT NOT NULL,
    observed_ms INTEGER NOT NULL,
    place_name TEXT NOT NULL CHECK (length(place_name) <= 100),
    place_key TEXT NOT NULL,
    lat REAL CHECK (lat BETWEEN -90 AND 90),
    lon REAL CHECK (lon BETWEEN -180 AND 180),
    accuracy_m REAL,
    position_source TEXT NOT NULL CHECK (position_source IN ('gps', 'manual', 'none')),
    note TEXT NOT NULL CHECK (length(note) <= 1000),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    CHECK ((position_source = 'none') = (lat IS NULL) AND (lat IS NULL) = (lon IS NULL)),
    CHECK (accuracy_m IS NULL OR position_source = 'gps')
  );
  CREATE INDEX sighting_by_date ON sighting (observed_ms);
  CREATE INDEX sighting_by_place ON sighting (place_key = '', place_key, observed_ms DESC);
  CREATE INDEX sighting_by_species ON sighting (species_id, observed_ms);
  CREATE INDEX sighting_by_list ON sighting (list_id, observed_ms);

  CREATE TABLE species_note (
    species_id INTEGER PRIMARY KEY,
    text TEXT NOT NULL CHECK (length(text) BETWEEN 1 AND 2000),
    updated_at TEXT NOT NULL
  );

  CREATE TABLE compare_slot (
    position INTEGER PRIMARY KEY CHECK (position BETWEEN 0 AND 15),
    species_id INTEGER NOT NULL UNIQUE
  );

  CREATE TABLE draft (id INTEGER PRIMARY KEY CHECK (id = 1), json TEXT NOT NULL);
  `,
];
