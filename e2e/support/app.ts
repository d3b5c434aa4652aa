import { expect } from '@playwright/test';

const startingWith = (text) => (typeof text === 'string' ? new RegExp(`^${text}`) : text);

/** The app as a user works it. Screens further down the stack stay in the page, hidden. */
export function drive(page) {
  const role = (kind, name) => page.getByRole(kind, { name, exact: true }).last();
  const shown = (locator) =>
    locator.filter({ visible: true }).and(page.locator(':not([aria-hidden=true] *)'));

  const app = {
    page,
    button: (name) => role('button', name),
    radio: (name) => role('radio', name),
    field: (name) => role('textbox', name),
    text: (text) => shown(page.getByText(text, { exact: true })),
    all: (testId) => shown(page.getByTestId(testId)),

    tap: (name) => app.button(name).click(),
    choose: (name) => app.radio(startingWith(name)).click(),
    tab: (name) => role('tab', name).click(),
    search: (text) => role('searchbox', 'Search species').fill(text),

    /** Starts the app, or restarts it, after storing these settings. */
    async start(settings = {}) {
      await page.goto('/metadata.json');
      await page.evaluate((values) => Object.assign(localStorage, values), settings);
      await page.goto('/');
      await page.getByRole('heading').first().waitFor();
    },

    /** Sets what the location and connection stand-ins do. */
    pretend: (controls) => page.evaluate((values) => window.wingseed.setControls(values), controls),
    addSamples: (count) => page.evaluate((size) => window.wingseed.addSampleSightings(size), count),

    async chooseState(name) {
      await app.tap(/^State:/);
      await app.choose(name);
    },

    async pick(name) {
      await app.search(name);
      await app
        .all('species')
        .filter({ has: page.getByText(name, { exact: true }) })
        .last()
        .click();
    },

    async openSpecies(name) {
      await app.tab('Guide');
      await app.pick(name);
      await expect(app.text('Look for')).toBeVisible();
    },

    async logSighting(name, place = '') {
      await app.tab('Sightings');
      await app.tap('New sighting');
      await app.tap('Choose a species');
      await app.pick(name);
      await app.field('Place').fill(place);
      await expect(app.all('position')).not.toContainText('Finding');
      await app.tap('Save');
      await expect(app.button('Save')).toBeHidden();
    },

    /** The lines of each such element, from top to bottom as they are on screen. */
    lines: (testId) =>
      app.all(testId).evaluateAll((elements) =>
        elements
          .map((element) => ({ box: element.getBoundingClientRect(), text: element.innerText }))
          // A recycled row that is not in use waits far above the screen.
          .filter(({ box }) => box.y > -100_000)
          .sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x)
          .map(({ text }) =>
            text
              .split('\n')
              .filter((line) => /\w/.test(line) && !/^(Rare|Do not touch)$/.test(line)),
          ),
      ),

    /** Scrolls the species list to its end, and gives both names of each species that it showed. */
    async everySpecies() {
      const seen = new Map();
      const scroller = app.all('species-list').locator('> div');
      let more = true;
      while (more) {
        for (const [first, second] of await app.lines('species')) seen.set(first, [first, second]);
        more = await scroller.evaluate(async (list) => {
          const before = list.scrollTop;
          list.scrollTop += list.clientHeight * 0.8;
          for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
          return list.scrollTop > before;
        });
      }
      return [...seen.values()];
    },

    async drag(locator, dx, dy = 0) {
      await locator.hover({ force: true });
      const { x, y, width, height } = await locator.boundingBox();
      await page.mouse.down();
      await page.mouse.move(x + width / 2 + dx, y + height / 2 + dy, { steps: 12 });
      await page.mouse.up();
    },
  };
  return app;
}
