import { launch, openSpecies, phone, restart, storedSightings } from '../support/app';
import { SUGAR_MAPLE, WHITE_FIR } from '../support/sightings';
import { openSqlite } from '../support/sqlite';
import { control, fire, firstLines, sees, tap, type } from '../support/user';

const UNKNOWN = `Unknown species (id ${WHITE_FIR})`;

let before;

// The update drops the white fir, which the user has logged, noted and compared, and adds a fir.
beforeEach(async () => {
  await launch({
    fir: {
      speciesId: WHITE_FIR,
      listName: 'Firs',
      position: { source: 'manual', lat: 44, lon: -121 },
    },
    maple: { speciesId: SUGAR_MAPLE },
  });
  await openSpecies('Abies concolor');
  await type('My notes', 'Smells of citrus');
  await tap('Add to compare');
  before = await phone.logFile.tables();

  const catalogue = openSqlite(phone.cataloguePath);
  await catalogue.execAsync(`
    PRAGMA foreign_keys = OFF;
    UPDATE species SET id = 5000, english_name = 'New fir', latin_name = 'Abies nova'
    WHERE id = ${WHITE_FIR}`);
  await catalogue.closeAsync();
  await restart();
});

test('every record is whole, and the dropped species lists, sorts, maps and edits', async () => {
  await tap('Sightings', 'Sort: Date', 'Name');
  expect(firstLines('sighting')).toEqual(['Sugar maple', UNKNOWN]);
  await tap('Sort: Name', 'Group');
  expect(firstLines('sighting')).toEqual(['Sugar maple', UNKNOWN]);
  expect(await phone.logFile.tables()).toEqual(before);

  await tap('Map', `${UNKNOWN} at 44.000, -121.000`, UNKNOWN);
  await type('Place', 'Tumalo Falls');
  await tap('Save');
  const [fir] = await storedSightings();
  expect(fir).toMatchObject({ species_id: WHITE_FIR, place_name: 'Tumalo Falls' });
});

test('Compare holds the dropped species beside the new one, until it is removed', async () => {
  await openSpecies('Abies nova');
  expect(control('My notes')).toHaveDisplayValue('');
  await tap('Add to compare', 'Open Compare');
  expect(firstLines('slot-caption')).toEqual([UNKNOWN, 'New fir']);

  await tap(`${UNKNOWN}, no photo`);
  expect(sees(UNKNOWN)).toBe(true);
  await tap('Close');
  await fire(control(`${UNKNOWN}, no photo`), 'accessibilityAction');
  expect(firstLines('slot-caption')).toEqual(['New fir']);
});
