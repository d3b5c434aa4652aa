// What the log should hold, said as plainly as possible and with none of the app's own rules.
import { sortBy } from 'es-toolkit';

/** As typed: how it is stored, and what it is compared by. */
export const LIST_NAMES = {
  General: ['General', 'general'],
  'general ': ['general', 'general'],
  Oaks: ['Oaks', 'oaks'],
  ' oaks': ['oaks', 'oaks'],
  'Cañon  walk': ['Cañon walk', 'canon walk'],
  'CANON WALK': ['CANON WALK', 'canon walk'],
};

/** In the order of the Place sort. */
export const PLACES = ['acadia', 'Big Bend', 'Éden', 'elk ridge', 'Zion', ''];

export class Model {
  lists = [];
  sightings = [];
  deleted = [];
  /** Lists in the order in which they were chosen. */
  chosen = [];

  findList(typed) {
    return this.lists.find(({ key }) => key === LIST_NAMES[typed][1]);
  }

  addList(typed) {
    const [name, key] = LIST_NAMES[typed];
    if (!this.findList(typed)) this.lists.push({ identity: Symbol(), name, key });
    return this.findList(typed);
  }

  add(id, fields) {
    this.sightings.push({ id, createdAt: new Date().toISOString() });
    this.edit(this.sightings.at(-1), fields);
  }

  edit(sighting, changes) {
    const { listName, ...rest } = changes;
    if (Object.keys(changes).length > 0) sighting.updatedAt = new Date().toISOString();
    Object.assign(sighting, rest);
    if (listName) this.chosen.push((sighting.list = this.addList(listName)));
  }

  delete(sighting) {
    this.sightings = this.sightings.filter((other) => other !== sighting);
    this.deleted.push({ ...sighting, list: { ...sighting.list } });
  }

  undo() {
    const { list: former, ...sighting } = this.deleted.pop();
    const list =
      this.lists.find(({ identity }) => identity === former.identity) ??
      this.lists.find(({ key }) => key === former.key);
    if (!list) this.lists.push(former);
    this.sightings.push({ ...sighting, list: list ?? former });
  }

  /** Returns whether the name was free. */
  rename(list, typed) {
    const free = (this.findList(typed) ?? list) === list;
    if (free) [list.name, list.key] = LIST_NAMES[typed];
    return free;
  }

  deleteList(list) {
    this.lists = this.lists.filter((other) => other !== list);
    this.sightings = this.sightings.filter((sighting) => sighting.list !== list);
  }

  dissolveList(list) {
    const general = this.addList('General');
    if (list === general) return;
    for (const sighting of this.matching(list))
      Object.assign(sighting, { list: general, updatedAt: new Date().toISOString() });
    this.deleteList(list);
  }

  get lastUsedName() {
    return this.chosen.findLast((list) => this.lists.includes(list))?.name ?? 'General';
  }

  matching(list, speciesId) {
    return this.sightings.filter(
      (one) => (!list || one.list === list) && (!speciesId || one.speciesId === speciesId),
    );
  }
}

/** A to Z. Species 7 and 9 have left the catalogue. */
export const SPECIES = [
  { id: 30, group: 'deciduous' },
  { id: 40, group: 'conifer' },
  { id: 10, group: 'deciduous' },
  { id: 20, group: 'conifer' },
];
export const SPECIES_IDS = [30, 40, 10, 20, 7, 9];

const RANKS = {
  date: () => 0,
  place: ({ placeName }) => PLACES.indexOf(placeName),
  name: ({ speciesId }) => SPECIES_IDS.indexOf(speciesId),
  group: ({ speciesId }) => [40, 20, 30, 10, 7, 9].indexOf(speciesId),
};

export const sorted = (sightings, sort) =>
  sortBy(sightings, [
    RANKS[sort],
    ({ observedAt }) => -Date.parse(observedAt),
    ({ createdAt }) => -Date.parse(createdAt),
  ]);
