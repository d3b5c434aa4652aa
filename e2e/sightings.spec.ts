import { expect, test } from './support/test';

test.beforeEach(({ app }) => app.start({ swipe_hint: 'shown' }));

test('dragging the pin makes the position the user’s own', async ({ app }) => {
  await app.logSighting('White oak');
  await app.tab('Map');
  await app.tap('White oak');
  await app.all('pin-card').click();
  await app.tap('Set on map');
  await app.drag(app.all('marker'), 60, 80);
  await app.tap('Done');
  await expect(app.all('position')).toHaveText(/^Placed by you38\.514\d+, −78\.433\d+$/);
});

test('offline, the map says so and coordinates can still be typed', async ({ app }) => {
  await app.pretend({ online: false, gps: 'timeout' });
  await app.openSpecies('White oak');
  await app.tap('Add sighting');
  await app.tap('Set on map');
  await expect(app.text('Map needs a connection; sightings are safe')).toBeVisible();

  await app.tap('Type coordinates');
  await app.field('Latitude, longitude').fill('138.5, -78.4');
  await app.tap('Place pin');
  await expect(app.text(/from -90 to 90/)).toBeVisible();
  await app.field('Latitude, longitude').fill(`38°30'00"N 78°24'00"W`);
  await app.tap('Place pin');
  await app.tap('Done');
  await expect(app.all('position')).toContainText('38.50000, −78.40000');
});

test('a sighting’s date and list are set, and its species page counts it', async ({ app }) => {
  await app.logSighting('Red maple');
  await app.openSpecies('White oak');
  await app.tap('Add sighting');
  await app.tap(/^When/);
  await app.page.getByRole('dialog').locator('input').fill('2025-10-12T23:00');
  await app.tap('Done');
  await app.tap('List General');
  await app.tap('New list');
  await app.field('List name').fill(' Oaks ');
  await app.tap('Done');
  await app.tap('Save');

  await app.tap('1 sighting');
  await expect
    .poll(() => app.lines('sighting'))
    .toEqual([['White oak', 'Quercus alba', 'Oct 12, 2025']]);
  await app.tap('Remove White oak');
  await expect(app.text('2 sightings')).toBeVisible();

  await app.tap('List: All lists');
  await app.tap('Manage lists');
  await app.tap('Delete Oaks');
  await app.tap('Move sightings to General');
  await expect.poll(() => app.lines('list')).toEqual([['General', '2 sightings']]);
});

test('a long log scrolls to its oldest sighting', async ({ app }) => {
  await app.openSpecies('Saguaro');
  await app.tap('Add sighting');
  await app.tap(/^When/);
  await app.page.getByRole('dialog').locator('input').fill('1999-01-02T08:00');
  await app.tap('Done');
  await app.tap('Save');
  await app.tap('Back');
  await app.addSamples(300);

  await app.tab('Sightings');
  await app.all('sighting-list').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 50_000);
    await expect(app.text('Jan 2, 1999')).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('tapping clusters leads down to one sighting’s card', async ({ app }) => {
  await app.addSamples(40);
  await app.tab('Map');
  await expect(app.all('marker').first()).toBeVisible();
  await expect(async () => {
    await app.all('marker').first().dispatchEvent('click');
    await expect(app.all('pin-card')).toBeVisible({ timeout: 500 });
  }).toPass();
});
