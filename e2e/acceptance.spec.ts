import { expect, expectLoaded, firstOfEach, namesWhere, test } from './support/test';

test.use({ withPhotos: true });
test.beforeEach(({ app }) => app.start());

test('1. with no connection, A–Z shows 1,017 species and photos load', async ({ app }) => {
  test.slow();
  await app.pretend({ online: false });
  await app.start();
  const photo = app.all('species').filter({ hasText: 'Agarita' }).locator('img').first();
  await expect(photo).toHaveAttribute('src', /\.avif/);
  await expectLoaded(photo);

  await app.choose('A–Z');
  await expect(app.all('species-count')).toHaveText('1,017 species');
  expect(firstOfEach(await app.everySpecies()).sort()).toEqual(await namesWhere('true'));
});

test('2. a state shows exactly its own species', async ({ app }) => {
  const native = await namesWhere(`range_states LIKE '%"ND"%'`);
  await app.chooseState(`North Dakota ${native.length} species`);
  await expect(app.all('species-count')).toHaveText(`${native.length} species`);
  expect(firstOfEach(await app.everySpecies()).sort()).toEqual(native);

  await app.start();
  await expect(app.button('State: North Dakota')).toBeVisible();
});

test('3. "cherry" finds every species with it in a name, and no other', async ({ app }) => {
  const cherries = await namesWhere(`english_name LIKE '%cherry%' OR latin_name LIKE '%cherry%'`);
  await app.page.setViewportSize({ width: 390, height: 5000 });
  await app.search('cherry');
  await expect(app.all('species-count')).toHaveText(`${cherries.length} species`);
  const results = async () =>
    (await app.lines('species')).filter((lines) => !lines[2]?.startsWith('Also called'));
  await expect.poll(async () => firstOfEach(await results()).sort()).toEqual(cherries);
});

test('4. Conifer and needles: the counter equals Results, all needled conifers', async ({
  app,
}) => {
  const needled = await namesWhere(`"group" = 'conifer' AND leaf_shape = 'needle'`);
  await app.tab('Identify');
  await app.choose('Conifer');
  await app.choose('Needles');
  await expect(app.all('match-count')).toHaveText(`${needled.length} species match`);
  await app.tap('Show results');
  await expect(app.all('result-count')).toHaveText(`${needled.length} species`);
  expect(firstOfEach(await app.everySpecies()).sort()).toEqual(needled);
});

test('5. with sixteen in Compare, a seventeenth cannot be added, and is told why', async ({
  app,
}) => {
  const oaks = await namesWhere(`latin_name LIKE 'Quercus %'`);
  await app.tab('Compare');
  await app.tap('Add species');
  for (const [index, oak] of oaks.slice(0, 16).entries()) {
    await app.pick(oak);
    await expect(app.text(`${index + 1} of 16 chosen`)).toBeVisible();
  }
  await app.tap('Done');
  await expect(app.button('Add species')).toBeDisabled();

  await app.start();
  await app.openSpecies('White oak');
  await expect(app.button('Add to compare')).toBeDisabled();
  await expect(app.text(/Compare holds up to 16 species/)).toBeVisible();
});

test('6. Compare on Bark says "no photo" for a species that lacks one', async ({ app }) => {
  await app.openSpecies('White oak');
  await app.tap('Compare with Post oak');
  await expect(app.all('slot')).toHaveCount(2);
  await app.choose('Bark');
  const [whiteOak, postOak] = [app.all('slot').nth(0), app.all('slot').nth(1)];
  await expect(whiteOak.locator('img').last()).toHaveAttribute('src', /\.avif/);
  await expect(whiteOak).not.toContainText('no photo');
  await expect(postOak).toContainText('no photo');
});

test('7. with location allowed, a sighting tops the list and is pinned at the fix', async ({
  app,
}) => {
  await app.pretend({ gps: 'denied' });
  await app.logSighting('Black cherry');
  await app.pretend({ gps: 'good' });

  await app.openSpecies('White oak');
  await app.tap('Add sighting');
  await expect(app.text('GPS, within 8 m')).toBeVisible();
  await app.tap('Save');
  await app.tap('Back');

  await app.tab('Sightings');
  await expect
    .poll(async () => firstOfEach(await app.lines('sighting')))
    .toEqual(['White oak', 'Black cherry']);
  await app.tab('Map');
  await expect(app.button('White oak')).toHaveAttribute('data-position', '38.5170,-78.4362');
  await expect(app.button('White oak')).toBeInViewport();
});

test('8. with location denied, a sighting saves unplaced and is mapped once pinned', async ({
  app,
}) => {
  await app.pretend({ gps: 'denied' });
  await app.logSighting('White oak');
  await app.tab('Map');
  await expect(app.text('1 sighting has no position')).toBeVisible();
  await expect(app.all('marker')).toHaveCount(0);

  await app.tab('Sightings');
  await app.all('sighting').click();
  await app.tap('Set on map');
  await app.all('map').click({ position: { x: 220, y: 260 } });
  const placed = await app.all('marker').getAttribute('data-position');
  await app.tap('Done');
  await expect(app.text('Placed by you')).toBeVisible();
  await app.tap('Save');

  await app.tab('Map');
  await expect(app.button('White oak')).toHaveAttribute('data-position', placed);
});

test('9. sorting by Place lists places alphabetically', async ({ app }) => {
  await app.logSighting('White oak', 'big Meadows');
  await app.logSighting('Red maple', 'Rose River');
  await app.logSighting('Sassafras', 'Élan Creek');
  await app.tap('Sort: Date');
  await app.choose('Place');
  const places = async () => (await app.lines('sighting')).map((lines) => lines[2].split(' · ')[1]);
  await expect.poll(places).toEqual(['big Meadows', 'Élan Creek', 'Rose River']);
});

test('10. Latin first shows in the Guide, a species’ header and Sightings', async ({ app }) => {
  await app.logSighting('White oak');
  await app.tap('Settings');
  await app.choose('Latin first');
  await app.tap('Back');
  await expect
    .poll(async () => (await app.lines('sighting'))[0]?.slice(0, 2))
    .toEqual(['Quercus alba', 'White oak']);

  await app.tab('Guide');
  await app.choose('A–Z');
  await expect
    .poll(async () => (await app.lines('species')).slice(0, 2))
    .toEqual([
      ['Abies amabilis', 'Pacific silver fir'],
      ['Abies balsamea', 'Balsam fir'],
    ]);
  await app.openSpecies('White oak');
  await expect(app.all('species-title')).toHaveText('Quercus alba');
});

test('11. a species note is still there after a restart', async ({ app }) => {
  const note = 'The big one by the creek; it’s <b>hollow</b>';
  await app.openSpecies('White oak');
  await app.field('My notes').pressSequentially(note);
  // Writes are taken in order, so once this one shows, the note is on disk.
  await app.tap('Add to compare');
  await expect(app.button('Open Compare')).toBeVisible();

  await app.start();
  await app.openSpecies('White oak');
  await expect(app.field('My notes')).toHaveValue(note);
});

test('12. a deleted sighting comes back unchanged with Undo', async ({ app }) => {
  await app.start({ swipe_hint: 'shown' });
  await app.logSighting('Red maple');
  await app.logSighting('White oak', 'Big Meadows');
  await expect(app.all('sighting')).toHaveCount(2);
  const row = app.all('sighting').filter({ hasText: 'White oak' });
  const before = await app.lines('sighting');

  await app.drag(row, -150);
  await app.tap('Delete');
  await expect(row).toBeHidden();
  await app.tap('Undo');

  await expect.poll(() => app.lines('sighting')).toEqual(before);
  await row.click();
  await expect(app.all('position')).toHaveText('GPS, within 8 m38.51700, −78.43620');
});
