CREATE TABLE species (
  id INTEGER PRIMARY KEY,
  english_name TEXT NOT NULL,
  latin_name TEXT NOT NULL,
  family_latin TEXT NOT NULL,
  family_english TEXT NOT NULL,
  "group" TEXT NOT NULL,
  leaf_shape TEXT NOT NULL,
  habit TEXT NOT NULL,
  rare INTEGER NOT NULL,
  frequency TEXT NOT NULL,
  max_height_ft REAL NOT NULL,
  range_states TEXT NOT NULL, -- this and the next two are JSON arrays
  other_names TEXT NOT NULL,
  synonyms TEXT NOT NULL,
  key_json TEXT NOT NULL,
  caution_json TEXT NOT NULL,
  similar_json TEXT NOT NULL,
  account_json TEXT NOT NULL
);

CREATE TABLE photo (
  id INTEGER PRIMARY KEY,
  species_id INTEGER NOT NULL REFERENCES species,
  type TEXT NOT NULL,
  file TEXT NOT NULL,
  credit TEXT NOT NULL,
  page TEXT NOT NULL,
  sort INTEGER NOT NULL
);
CREATE INDEX photo_by_species ON photo (species_id, type, sort);

CREATE TABLE drawing (
  species_id INTEGER NOT NULL REFERENCES species,
  type TEXT NOT NULL,
  file TEXT NOT NULL,
  caption TEXT NOT NULL,
  PRIMARY KEY (species_id, type)
) WITHOUT ROWID;

CREATE TABLE family (latin TEXT PRIMARY KEY, english TEXT NOT NULL, know_by TEXT NOT NULL);

CREATE TABLE state (code TEXT PRIMARY KEY, name TEXT NOT NULL, outline TEXT NOT NULL);

CREATE TABLE glossary (term TEXT PRIMARY KEY, forms TEXT NOT NULL, meaning TEXT NOT NULL);

CREATE TABLE data_version (
  version TEXT NOT NULL,
  species_count INTEGER NOT NULL,
  photo_count INTEGER NOT NULL
);
