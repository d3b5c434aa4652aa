import { test as base, expect } from '@playwright/test';
import { withCatalogueDb } from '../../test/support/real-catalogue';
import { drive } from './app';

export { expect };

/** Every check fails on an uncaught error, or on a request for anything but the app's own files. */
export const test = base.extend({
  withPhotos: [false, { option: true }],

  app: async ({ page, baseURL, withPhotos }, provide) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        faults.push(`Asked for ${route.request().url()}`);
        return route.abort();
      },
    );
    if (withPhotos)
      await page.route('**/catalogue*.db', (route) =>
        route.fulfill({ path: 'dev/test-photos/catalogue.db' }),
      );
    await provide(drive(page));
    expect(faults).toEqual([]);
  },
});

/** English names straight from the database, to hold the screens against. */
export const namesWhere = (condition) =>
  withCatalogueDb(async (db) => {
    const rows = await db.getAllAsync(`SELECT english_name FROM species WHERE ${condition}`, []);
    return rows.map((row) => row.english_name).sort();
  });

export const firstOfEach = (rows) => rows.map(([first]) => first);

export const expectLoaded = (image) =>
  expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
