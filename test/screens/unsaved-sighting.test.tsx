import { deliverFix, launch, phone, restart, startSighting, storedSightings } from '../support/app';
import { control, happen, sees, tap, type } from '../support/user';

const RESTORED = /not yet saved when the app closed/;

describe('a new sighting left unsaved', () => {
  beforeEach(async () => {
    await launch();
    await startSighting();
    await deliverFix();
    await type('Note', 'Half writ');
  });

  test('is back after a restart, where it was made, until it is saved', async () => {
    await restart();
    expect(sees(RESTORED)).toBe(true);
    expect(phone.searches).toEqual([]);
    await tap('Close', 'Keep editing', 'Save');
    expect(await storedSightings()).toMatchObject([{ note: 'Half writ', lat: 38.517 }]);
    await restart();
    expect(sees(RESTORED)).toBe(false);
  });

  test('is not overwritten by one begun while the log is still opening', async () => {
    const release = phone.logFile.stall();
    await restart();
    await startSighting();
    await happen(release);
    expect(control('Note')).toHaveDisplayValue('Half writ');
  });

  test('is not overwritten when the log opens only at the second try', async () => {
    phone.logFile.beforeStatement = () => Promise.reject(new Error('database is locked'));
    await restart();
    phone.logFile.mendDisk();
    await tap('Open the Guide');
    await startSighting();
    expect(control('Note')).toHaveDisplayValue('Half writ');
  });
});

test('an unsaved correction is back after a restart, and has not touched the record', async () => {
  await launch({ old: { note: 'As it was' } });
  await tap('Sightings', 'White oak');
  await type('Note', 'Corrected');
  await restart();
  expect(await storedSightings()).toMatchObject([{ note: 'As it was' }]);
  await tap('Save');
  expect(await storedSightings()).toMatchObject([{ id: 'old', note: 'Corrected' }]);
});
