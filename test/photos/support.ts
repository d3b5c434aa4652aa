import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { globSync } from 'tinyglobby';
import { buildPhotos } from '../../tools/photos/build';
import { readPhotoList } from '../../tools/photos/list';

export const SPECIES = [
  { id: 7, latin: 'Quercus alba' },
  { id: 9, latin: 'Acer rubrum' },
];
export const HEADER = 'species,type,address,page,author,licence';

const cleanups = [];
const realFetch = fetch;

// Even a broken redirect guard cannot take a test off this machine.
beforeEach(() => {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (address, init) => {
    if (new URL(address).hostname !== '127.0.0.1') throw new Error(`${address} is not loopback`);
    return realFetch(address, init);
  });
});

afterEach(() => {
  jest.restoreAllMocks();
  for (const cleanup of cleanups.splice(0)) cleanup();
});

export const filesIn = (folder) => globSync('**', { cwd: folder }).sort();

export const picture = (width = 120, height = 90) =>
  sharp({ create: { width, height, channels: 3, background: 'green' } });

export const sendPhoto = async (response) => response.end(await picture().jpeg().toBuffer());
export const sendStatus = (status, headers) => (response) =>
  response.writeHead(status, headers).end();
export const sendAsJpeg = (body) => (response) =>
  response.writeHead(200, { 'Content-Type': 'image/jpeg' }).end(body);

/** Answers with each handler in turn, then keeps to the last. */
export const inTurn =
  (...handlers) =>
  (response) =>
    (handlers.length > 1 ? handlers.shift() : handlers[0])(response);

export function folderWithList(content) {
  const folder = mkdtempSync(path.join(tmpdir(), 'photos-'));
  cleanups.push(() => rmSync(folder, { recursive: true }));
  writeFileSync(path.join(folder, 'photos.csv'), content);
  return folder;
}

/** A loopback archive that serves a photo at every path without a handler of its own. */
export async function startArchive(handlers = {}, rules = {}) {
  const requests = [];
  const server = createServer(({ method, url, headers }, response) => {
    if (method === 'HEAD') return response.end();
    const name = url.slice(1);
    requests.push({ name, at: Date.now(), userAgent: headers['user-agent'] });
    (handlers[name] ?? sendPhoto)(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${server.address().port}`;
  const close = () => server.close().closeAllConnections();
  cleanups.push(close);
  return {
    rules: { name: 'Test archive', hosts: [host], downloadsAtOnce: 2, intervalMs: 1, ...rules },
    address: (name) => `http://${host}/${name}`,
    asked: () => requests.map(({ name }) => name),
    requests,
    close,
  };
}

/** A project whose list holds these of the archive's photos. */
export function projectWith(archive, names) {
  const rows = names.map(
    (name) => `Quercus alba,leaf,${archive.address(name)},https://example.org/p,Jane Doe,CC BY`,
  );
  const folder = folderWithList([HEADER, ...rows].join('\n'));
  const photos = readPhotoList(folder, SPECIES);
  const cacheDir = path.join(folder, 'cache');
  const assetsDir = path.join(folder, 'assets');
  const messages = [];
  const log = (message) => messages.push(message);
  const defaults = { archives: [archive.rules], cacheDir, assetsDir, log };
  return {
    photos,
    cacheDir,
    assetsDir,
    assetFile: (index) => path.join(assetsDir, photos[index].row.file),
    printed: () => messages.join('\n'),
    build: (options, list = photos) => buildPhotos(list, { ...defaults, ...options }),
  };
}

export const reasons = ({ skipped }) => skipped.map(({ reason }) => reason);
export const numbered = (length) => Array.from({ length }, (_, index) => `photo-${index}`);
