import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openSqlite as mockOpenSqlite } from '../support/sqlite';

const mockDocuments = fs.mkdtempSync(path.join(tmpdir(), 'wingseed-documents-'));
const mockBundled = path.join(mockDocuments, 'bundled.db');

// The File API and SQLite, on real files.
jest.mock('expo-file-system', () => {
  const disk = require('node:fs');
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    create = ({ idempotent }) => disk.mkdirSync(this.uri, { recursive: idempotent });
    list = () => disk.readdirSync(this.uri, { withFileTypes: true });
    copy = (to) => disk.promises.copyFile(this.uri, to.uri);
    move = (to) => disk.promises.rename(this.uri, to.uri);
    delete = () => disk.rmSync(this.uri);
  }
  return { File: Entry, Directory: Entry, Paths: { document: mockDocuments } };
});
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async (name, _, folder = mockDocuments) => mockOpenSqlite(`${folder}/${name}`),
}));
jest.mock('../../assets/catalogue.db', () => 1, { virtual: true });
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ hash: '9f2c', downloadAsync: async () => ({ localUri: mockBundled }) }),
  },
}));
jest.mock('react-native-maps', () => ({}));
jest.mock('~/services/bundled-pictures', () => ({
  bundledPicture(file) {
    if (file !== 'kept.svg') throw new Error('No such module');
    return 7;
  },
}));

function servicesWith(hasMapsKey) {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { hasMapsKey } } }));
  return require('~/services/phone').phoneServices;
}

afterAll(() => fs.rmSync(mockDocuments, { recursive: true }));

test('the catalogue is installed in a folder of its own, apart from the log', async () => {
  const bundled = mockOpenSqlite(mockBundled);
  await bundled.execAsync("CREATE TABLE data_version AS SELECT '1' AS version");
  await bundled.closeAsync();

  const { openCatalogue, openLog } = servicesWith({});
  for (const open of [openLog, openCatalogue, openCatalogue]) await (await open()).closeAsync();
  expect(fs.readdirSync(mockDocuments)).toEqual(['bundled.db', 'catalogue', 'log.db']);
  expect(fs.readdirSync(path.join(mockDocuments, 'catalogue'))).toEqual(['catalogue-9f2c.db']);
});

test("there is a map only with this platform's key", () => {
  expect(servicesWith({ ios: true, android: false }).MapView).not.toBeNull();
  expect(servicesWith({ ios: false, android: true }).MapView).toBeNull();
});

test('a picture that this release has dropped is left blank', () => {
  expect(['kept.svg', 'dropped.svg'].map(servicesWith({}).pictureSource)).toEqual([7, null]);
});
