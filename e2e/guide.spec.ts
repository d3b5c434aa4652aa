import { expect, expectLoaded, firstOfEach, test } from './support/test';

const topOf = async (locator) => (await locator.boundingBox()).y;

for (const size of ['large', 'extra_large']) {
  test(`letter jumps land on their row at the ${size} size`, async ({ app }) => {
    await app.page.setViewportSize({ width: 320, height: 640 });
    await app.start({ text_size: size });
    await app.choose('A–Z');
    const list = app.all('species-list');
    for (const letter of 'MCWBSA') {
      await app.radio(letter).click();
      const heading = list.getByRole('heading', { name: letter, exact: true });
      await expect
        .poll(async () => Math.abs((await topOf(heading)) - (await topOf(list))))
        .toBeLessThan(3);
    }
  });
}

test('search offers other names, near misses and what the state hides', async ({ app }) => {
  await app.start({ default_state: 'VA' });
  await app.search('yellow poplar');
  await expect(app.all('species-count')).toHaveText('0 species');
  await expect
    .poll(() => app.lines('species'))
    .toEqual([['Tuliptree', 'Liriodendron tulipifera', 'Also called Yellow poplar']]);

  await app.search('sasafras');
  await expect(app.text(/Did you mean/)).toBeVisible();
  await expect(app.text('Sassafras')).toBeInViewport();

  await app.search('saguaro');
  await expect(app.text('1 match is not native to Virginia.')).toBeVisible();
  await app.tap('Show all states');
  await expect(app.text('Saguaro')).toBeInViewport();
});

test('a walker keys out white oak, and going back keeps the answers and the place', async ({
  app,
}) => {
  await app.start();
  await app.tab('Identify');
  await app.chooseState('Virginia');
  await app.choose('Deciduous');
  await app.choose('Lobed');
  await app.tap('Narrow further');
  await app.choose('Rounded, along the sides');
  await app.tap('Show results');

  await expect(app.all('species').first()).toBeVisible();
  await app.all('species-list').hover();
  await app.page.mouse.wheel(0, 500);
  const tile = app.all('species').filter({ hasText: 'Quercus alba' });
  await tile.click({ trial: true });
  const place = await topOf(tile);
  await tile.click();
  await expect(app.text(/^Native in \d+ states and D.C., including Virginia$/)).toBeVisible();

  await app.tap('Back');
  await expect.poll(() => topOf(tile)).toBeCloseTo(place, -1);
  await app.tap('Back');
  await expect(app.radio(/^Lobed/)).toBeChecked();
  await expect(app.button('Remove Lobes: rounded, along the sides')).toBeVisible();
});

test('empty Results offer to remove the last filter, and lifting the state is not saved', async ({
  app,
}) => {
  await app.start({ default_state: 'ME' });
  await app.tab('Identify');
  await app.choose('Palm, cactus or other, 0 species');
  await app.tap('Show results');
  await expect(app.text('No species match; remove a filter')).toBeVisible();
  await app.tap('Remove “Palm, cactus or other”');
  await app.tap('Remove Maine');
  await expect(app.all('result-count')).toHaveText('1,017 species');

  await app.tap('Back');
  await expect(app.button('State: All states')).toBeVisible();
  await app.tap('Start over');
  await expect(app.button('State: Maine')).toBeVisible();
});

test('the key warns briefly of harmful plants, and shows each new question from its top', async ({
  app,
}) => {
  await app.page.setViewportSize({ width: 320, height: 640 });
  await app.start({ text_size: 'extra_large', default_state: 'CA' });
  await app.tab('Identify');
  await app.choose('Palmate');
  await app.tap('Show results');
  await app.tap('Narrow further');
  await expect(
    app.text('Look without touching. Still possible: Pacific poison oak.'),
  ).toBeInViewport();

  await app.tap('Close');
  await app.tap('Remove California');
  await app.tap('Narrow further');
  await expect(app.text(/Still possible: \w+ poison ivy and \d more\.$/)).toBeInViewport({
    ratio: 1,
  });
  await app.tap('Not sure');
  await expect(app.all('question').getByRole('heading')).toBeInViewport({ ratio: 1 });
});

test('a species page warns, explains its terms and opens its family', async ({ app }) => {
  await app.start();
  await app.search('eastern poison ivy');
  await expect(app.text('Do not touch').first()).toBeVisible();
  await app.openSpecies('Eastern poison ivy');
  await expect(app.text('Do not touch').first()).toBeInViewport();

  await app.page
    .getByRole('link', { name: /^leaflets$/i })
    .first()
    .click();
  await expect(app.page.getByRole('dialog')).toContainText(/Leaflet.*leaf/);
  await app.tap('Close');

  await app.page.getByRole('link', { name: /Anacardiaceae/ }).click();
  await expect(app.button(/Anacardiaceae, 18 species/)).toBeInViewport();
  await expect(app.button(/Anacardiaceae/)).toHaveAttribute('aria-expanded', 'true');
});

test('Compare enlarges, swipes, removes on a long press and undoes', async ({ app }) => {
  const compared = async () => firstOfEach(await app.lines('slot-caption'));
  await app.start();
  await app.openSpecies('White oak');
  await app.tap('Compare with Post oak');
  await expect(app.radio('Leaves')).toBeChecked();

  await app.all('slot').first().click();
  await app.drag(app.all('slide').first(), -260);
  await expect(app.all('slide-caption')).toContainText('Post oak');
  await app.tap('Close');

  await app.all('slot').first().click({ delay: 900 });
  await expect.poll(compared).toEqual(['Post oak']);
  await app.tap('Undo');
  await expect.poll(compared).toEqual(['White oak', 'Post oak']);

  await app.tap('Clear all');
  await expect(app.text('Add species from any species page.')).toBeVisible();
});

test.describe('with photos', () => {
  test.use({ withPhotos: true });

  test('the carousel credits photos, puts them before the drawing, and hides empty types', async ({
    app,
  }) => {
    await app.start();
    await app.openSpecies('White oak');
    await expect(app.page.getByRole('radio')).toHaveText([
      'Habit',
      'Bark',
      'Flower',
      'Fruit',
      'Leaves',
      'More photos',
    ]);
    await expect(app.text('Photo: Test image, CC0')).toBeVisible();

    await app.tap('Photo: Habit. Enlarge');
    await app.tap('Next picture');
    await expect(app.text('Drawing: Habit')).toBeVisible();
    await app.tap('Close');

    await app.choose('Leaves');
    await expect(app.text('Drawing')).toBeVisible();
    await expect(app.button('Drawing: Leaves. Enlarge')).toBeInViewport({ ratio: 0.9 });
    await expectLoaded(app.button('Drawing: Leaves. Enlarge').locator('img'));

    await app.tap('Settings');
    await expect(app.text(/^Data [\d.]+ · 1,017 species · 5 photos$/)).toBeVisible();
  });
});
