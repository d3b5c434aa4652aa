import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { mapValues } from 'es-toolkit';
import { installCatalogue } from '~/services/phone/catalogue/install';
import { openSqlite } from '../support/sqlite';

const root = fs.mkdtempSync(path.join(tmpdir(), 'wingseed-install-'));
const bundled = (version) => path.join(root, `${version}.db`);
const installed = (name = '') => path.join(root, 'installed', name);
const files = () => fs.readdirSync(installed());
const emptyFolder = () => {
  fs.rmSync(installed(), { recursive: true, force: true });
  fs.mkdirSync(installed());
};
const cutInHalf = (file) => fs.truncateSync(file, fs.statSync(file).size / 2);

const folderFor = (version) => ({
  list: files,
  // Like expo-file-system, neither replaces a file.
  copyBundledTo: async (name) =>
    fs.copyFileSync(bundled(version), installed(name), fs.constants.COPYFILE_EXCL),
  async rename(from, to) {
    if (files().includes(to)) throw new Error('The destination exists');
    fs.renameSync(installed(from), installed(to));
  },
  remove: (name) => fs.rmSync(installed(name), { recursive: true }),
  open: async (name) => openSqlite(installed(name)),
});

const halfCopy = (version, end) => async (name) => {
  fs.copyFileSync(bundled(version), installed(name));
  cutInHalf(installed(name));
  return end();
};
const fullDisk = { copyBundledTo: halfCopy('new', () => Promise.reject(new Error('ENOSPC'))) };

/** Starts a release of the app, and gives the version of the catalogue that it ends up reading. */
async function start(release, changes = {}) {
  const db = await installCatalogue({ ...folderFor(release), ...changes }, release);
  const [{ version }] = await db.getAllAsync('SELECT version FROM data_version', []);
  expect(await db.getAllAsync('SELECT account FROM species', [])).toHaveLength(200);
  await db.closeAsync();
  return version;
}

/** Starts the new release and kills it at one file operation. Gives that operation's name. */
function killAtStep(step) {
  let steps = 0;
  return new Promise((killed, failed) => {
    const mortal = mapValues(folderFor('new'), (operation, name) => (...args) => {
      if (steps++ < step) return operation(...args);
      killed(name);
      // A dead process cleans nothing up, so every later operation is void too.
      const never = () => new Promise(() => {});
      return name === 'copyBundledTo' && steps === step + 1
        ? halfCopy('new', never)(...args)
        : never();
    });
    start('new', mortal).then(() => killed(undefined), failed);
  });
}

beforeAll(async () => {
  for (const version of ['old', 'new']) {
    const db = openSqlite(bundled(version));
    await db.execAsync(`
      CREATE TABLE data_version AS SELECT '${version}' AS version;
      CREATE TABLE species AS
        WITH RECURSIVE ids(id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM ids WHERE id < 200)
        SELECT id, hex(zeroblob(200)) AS account FROM ids`);
    await db.closeAsync();
  }
});
beforeEach(emptyFolder);
afterAll(() => fs.rmSync(root, { recursive: true }));

test('the first start installs the catalogue, and the next copies nothing', async () => {
  expect(await start('new')).toBe('new');
  const copyBundledTo = jest.fn();
  expect(await start('new', { copyBundledTo })).toBe('new');
  expect(copyBundledTo).not.toHaveBeenCalled();
});

test('an update leaves only the new catalogue', async () => {
  await start('old');
  for (const stray of ['incoming.tmp', 'catalogue-old.db-wal', 'catalogue-new.db-journal'])
    fs.writeFileSync(installed(stray), 'left over');
  expect(await start('new')).toBe('new');
  expect(files()).toEqual(['catalogue-new.db']);
});

test.each([
  ['emptied', (file) => fs.truncateSync(file)],
  ['cut short', cutInHalf],
  ['overwritten', (file) => fs.writeFileSync(file, 'not a database '.repeat(100))],
  [
    'spoiled in one page',
    (file) => fs.writeFileSync(file, fs.readFileSync(file).fill(0xff, 32_768, 36_864)),
  ],
])('a catalogue that was %s is installed afresh', async (_, damage) => {
  await start('new');
  damage(installed('catalogue-new.db'));
  expect(await start('new')).toBe('new');
});

test('a swap killed at any step leaves a working catalogue, and is finished later', async () => {
  const killedAt = new Set();
  for (let step = 0; ; step++) {
    emptyFolder();
    await start('old');
    const operation = await killAtStep(step);
    if (!operation) break;
    killedAt.add(operation);

    // With no room for another copy, what opens is what the kill left behind.
    expect(['old', 'new']).toContain(await start('new', fullDisk));
    expect(await start('new')).toBe('new');
    expect(files()).toEqual(['catalogue-new.db']);
  }
  expect(killedAt).toEqual(new Set(Object.keys(folderFor('new'))));
});

test('on a full phone the older catalogue opens, and the half copy is removed', async () => {
  await start('old');
  expect(await start('new', fullDisk)).toBe('old');
  expect(files()).toEqual(['catalogue-old.db']);
});

test('on a full phone with no sound catalogue, the start fails with the cause', async () => {
  await start('old');
  cutInHalf(installed('catalogue-old.db'));
  await expect(start('new', fullDisk)).rejects.toThrow('ENOSPC');
});

test('a copy that arrives damaged does not cost the older catalogue', async () => {
  await start('old');
  expect(await start('new', { copyBundledTo: halfCopy('new', () => {}) })).toBe('old');
  expect(files()).toEqual(['catalogue-old.db']);
});

test('an older catalogue that cannot be removed does not stop the start', async () => {
  await start('old');
  const remove = () => {
    throw new Error('Permission denied');
  };
  expect(await start('new', { remove })).toBe('new');
});
