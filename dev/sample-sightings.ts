import { randomLcg } from 'd3-random';
import { v4 as uuid } from 'uuid';
import { addSighting } from '~/db/log/write-sightings';
import { t } from '~/i18n';
import type { SightingFields } from '~/lib/sightings/sighting';
import { localTimestamp } from '~/lib/sightings/timestamps';
import { nativeTo } from '~/lib/species';
import { useApp } from '~/stores/app';
import { notify, reportFailure } from '~/stores/notices';
import { writeLog } from '~/stores/queries';

const PLACES = [
  { name: 'Big Meadows', state: 'VA', list: 'Shenandoah', lat: 38.517, lon: -78.436 },
  { name: 'Rose River', state: 'VA', list: 'Shenandoah', lat: 38.534, lon: -78.408 },
  { name: 'First Landing', state: 'VA', list: 'General', lat: 36.906, lon: -76.024 },
  { name: 'Dolly Sods', state: 'WV', list: 'General', lat: 39.032, lon: -79.352 },
  { name: 'Hocking Hills', state: 'OH', list: 'General', lat: 39.431, lon: -82.539 },
  { name: 'Cades Cove', state: 'TN', list: 'Southern trip', lat: 35.594, lon: -83.842 },
  { name: 'Congaree', state: 'SC', list: 'Southern trip', lat: 33.812, lon: -80.818 },
  { name: 'Cook Forest', state: 'PA', list: 'General', lat: 41.333, lon: -79.209 },
];

const NOTES = [
  '',
  '',
  'Several along the creek',
  'Open-grown and very broad',
  'Seedlings all around it. Come back in spring to check the flowers.',
];

const THREE_YEARS_MS = 3 * 365 * 24 * 3600 * 1000;
const SCATTER_DEGREES = 0.03;
const SHARE_WITHOUT_POSITION = 0.05;

const random = randomLcg(0.42);
const anyOf = <T>(items: T[]) => items[Math.floor(random() * items.length)] as T;
const near = (degrees: number) => degrees + (random() - 0.5) * SCATTER_DEGREES;

function sampleSighting(): SightingFields {
  const place = anyOf(PLACES);
  const fix = { lat: near(place.lat), lon: near(place.lon), accuracyM: anyOf([4, 8, 15, 30]) };
  return {
    speciesId: anyOf(nativeTo(useApp.getState().catalogue.sorted.english, place.state)).id,
    listName: place.list,
    observedAt: localTimestamp(new Date(Date.now() - random() * THREE_YEARS_MS)),
    placeName: place.name,
    position: random() < SHARE_WITHOUT_POSITION ? null : { ...fix, source: 'gps' },
    note: anyOf(NOTES),
  };
}

export const addSampleSightings = (count: number): Promise<void> =>
  writeLog(async (db) => {
    for (let added = 0; added < count; added++) await addSighting(db, uuid(), sampleSighting());
  }).then(
    () => notify(`Added ${t('sightings.count', { count })}`),
    reportFailure(t('failed.save')),
  );
