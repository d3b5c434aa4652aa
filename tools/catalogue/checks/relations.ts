import { foldName } from '~/lib/text';
import type { SpeciesRecord } from '../record';
import { causesOf, type Rule } from './rule';

const MOST_LOOK_ALIKES = 3;

const UNIQUE: Record<string, (record: SpeciesRecord) => string> = {
  id: (record) => String(record.id),
  'Latin name': (record) => record.latin,
  'English name': (record) => record.name,
  description: (record) => record.account.description,
  '"Look for"': (record) => record.account.look_for,
};

/** Makes the check of one record against all the others: repeats and look-alikes. */
export function relationFaults(records: SpeciesRecord[]): (record: SpeciesRecord) => string[] {
  const byLatin = new Map(records.map((record) => [record.latin, record]));
  const repeats = Object.entries(UNIQUE).map(([field, valueOf]) => {
    const holders = new Map(records.map((record) => [foldName(valueOf(record)), record]));
    return (record: SpeciesRecord): Rule => {
      const holder = holders.get(foldName(valueOf(record)));
      return [holder !== record, `has the same ${field} as ${holder?.latin}`];
    };
  });

  const lookAlike = (record: SpeciesRecord, latin: string): Rule => {
    const other = byLatin.get(latin);
    if (!other) return [true, `look-alike ${latin} is not in the guide`];
    if (other === record) return [true, 'lists itself as a look-alike'];
    const meet = other.states.some((state) => record.states.includes(state));
    return [!meet, `look-alike ${latin} shares no state with it`];
  };

  return (record) => {
    const similar = Object.keys(record.similar);
    return causesOf([
      ...repeats.map((repeat) => repeat(record)),
      ...similar.map((latin) => lookAlike(record, latin)),
      [similar.length > MOST_LOOK_ALIKES, `has more than ${MOST_LOOK_ALIKES} look-alikes`],
    ]);
  };
}
