import { expect } from '@playwright/test';

/** Winterfat has the catalogue's widest word in its Latin name. */
const WIDEST = 'Krascheninnikovia lanata';
const LONG_LIST_NAME = 'Winter walks in the Sangre de Cristo Mountains and foothills';

async function emptyScreens(app, look) {
  for (const tab of ['Compare', 'Map', 'Sightings']) {
    await app.tab(tab);
    await look(`${tab}, empty`);
  }
}

async function guide(app, look, longestNames) {
  await app.tab('Guide');
  for (const view of ['Family', 'A–Z', 'Gallery']) {
    await app.choose(view);
    await look(view);
    for (const name of [WIDEST, ...longestNames]) {
      await app.search(name);
      await look(`${view}, ${name}`);
    }
    await app.search('');
  }
  await app.search('zzzz');
  await look('Guide, no match');
  await app.tap(/^State:/);
  await look('State picker');
  await app.choose('District of Columbia');
  await app.search('ironwood');
  await look('Guide, other names');
  await app.chooseState('All states');
}

async function key(app, look) {
  await app.tab('Identify');
  await app.choose('Palmate');
  await look('Identify');
  await app.tap('Narrow further');
  await look('Narrow further');
  await app.tap('Show results');
  await look('Results');
  await app.tap('Narrow further');
  await app.all('question').getByRole('radio').first().click();
  await look('Results, narrowing');
  await app.tap('Close');
  await app.tap('Back');
}

async function speciesAndEditor(app, look) {
  await app.openSpecies(WIDEST);
  await look('Species');
  await app.text('Range').scrollIntoViewIfNeeded();
  await look('Species, scrolled');

  await app.pretend({ gps: 'poor' });
  await app.tap('Add sighting');
  await app.tap('List General');
  await look('List picker');
  await app.tap('New list');
  await app.field('List name').fill(`${LONG_LIST_NAME} too`);
  await look('List name, too long');
  await app.field('List name').fill(LONG_LIST_NAME);
  await app.tap('Done');
  await look('Editor');
  await app.field('Place').fill('Great Sand Dunes National Park and Preserve');
  await app
    .field('Note')
    .fill('Characteristically woolly, and heavily browsed along the whole trail');
  await app.tap('Set on map');
  await look('Set on map');
  await app.pretend({ online: false, gps: 'denied' });
  await app.tap('Use GPS');
  await look('Set on map, offline');
  await app.tap('Done');
  await app.tap('Close');
  await look('Discard question');
  await app.tap('Keep editing');
  await app.tap('Save');
}

async function compare(app, look) {
  await app.button(/^Compare with/).dispatchEvent('click');
  await expect(app.all('slot')).toHaveCount(2);
  await look('Compare');
  await app.tap('Add species');
  await app.search(WIDEST);
  await look('Species picker');
  await app.tap('Done');
  await app.all('slot').first().dispatchEvent('click');
  await look('Full screen');
  await app.tap('Close');
}

async function log(app, look) {
  await app.tab('Sightings');
  await look('Sightings');
  await app.tap('List: All lists');
  await app.tap('Manage lists');
  await look('Lists');
  await app.tap(/^Delete Winter/);
  await look('Delete list');
  await app.tap('Cancel');
  await app.tap('Back');
  await app.tab('Map');
  await app.all('marker').dispatchEvent('click');
  await look('Map, offline');
}

async function settings(app, look) {
  await app.tap('Settings');
  await look('Settings');
  for (const page of ['Glossary', 'Sources and credits']) {
    await app.tap(page);
    await look(page);
    await app.tap('Back');
  }
}

async function failedStart(app, look) {
  await app.page.route('**/catalogue*.db', (route) => route.fulfill({ status: 500 }));
  await app.start();
  await look('Failed start');
}

/** Visits every screen and sheet, calling `look` at each. */
export async function tour(app, look, longestNames) {
  for (const part of [
    emptyScreens,
    guide,
    key,
    speciesAndEditor,
    compare,
    log,
    settings,
    failedStart,
  ]) {
    await part(app, look, longestNames);
  }
}
