import path from 'node:path';
import { ContentError } from '../../tools/catalogue/content-error';
import { readSpecies } from '../../tools/catalogue/read-species';
import { ARCHIVES, serves } from '../../tools/photos/archives';
import { bundledPhotos } from '../../tools/photos/bundled';
import { writeWhole } from '../../tools/photos/files';
import { readPhotoList } from '../../tools/photos/list';
import { folderWithList, HEADER, SPECIES } from './support';

const LINES = [
  HEADER,
  'Quercus alba,leaf,https://example.org/1.jpg,https://example.org/1,"Zoë Doe, NPS",CC BY-SA 4.0',
  'Quercus alba,leaf,https://example.org/2.jpg,https://example.org/2,Jane Doe,CC BY',
  'Acer rubrum,other,https://example.org/3.jpg,http://example.org/3,,CC0 1.0',
];
const LIST = LINES.join('\n');
const separatedBy = (separator) => LIST.replace(/,(?! )/g, separator);
const read = (content) => readPhotoList(folderWithList(content), SPECIES);

it('bundles only the photos whose files exist, with their credits, in order', async () => {
  const folder = folderWithList(LIST);
  expect(bundledPhotos(folder, folder, SPECIES)).toEqual([]);

  const [first, , third] = read(LIST);
  for (const { row } of [first, third]) await writeWhole(path.join(folder, row.file), Buffer.of(0));
  expect(bundledPhotos(folder, folder, SPECIES)).toMatchObject([
    {
      file: expect.stringMatching(/^photos\/7\/[0-9a-f]{12}\.avif$/),
      credit: 'Zoë Doe, NPS, CC BY-SA 4.0',
      sort: 0,
    },
    { species_id: 9, type: 'other', credit: 'CC0 1.0', page: 'http://example.org/3', sort: 2 },
  ]);
});

it.each([
  ['a byte order mark', `\ufeff${LIST}`],
  ['Windows line ends', LINES.join('\r\n')],
  ['mixed line ends', LIST.replace('\n', '\r\n')],
  ['semicolons', separatedBy(';').replaceAll('"', '')],
  ['padded cells', separatedBy(' , ')],
  ['blank rows', `\n${LINES.join('\n\n,,,,,\n  \n,,\n')}\n`],
  ['extra columns', LINES.map((line) => `${line},notes,,`).join('\n')],
  ['a header in capitals', LIST.replace(HEADER, HEADER.toUpperCase())],
])('reads the same list when saved with %s', (_, content) => {
  expect(read(content)).toEqual(read(LIST));
});

it.each([
  ['Acer rubrum', 'Acer rubra', 'line 4: species: "Acer rubra" is not a Latin name in the guide'],
  ['other', 'root', 'line 4: type: '],
  ['http://example.org/3', 'javascript:alert(1)', 'line 4: page: "javascript:alert(1)" is not'],
  ['https://example.org/3.jpg', '3.jpg', 'line 4: address: "3.jpg" is not'],
  ['3.jpg', '1.jpg', 'line 4: address: is already on line 2'],
  ['CC0 1.0', 'CC BY-NC 4.0', 'line 4: licence: "CC BY-NC 4.0" is not'],
  ['Jane Doe', '', 'line 3: author: is empty'],
  [',CC0 1.0', '', 'line 4: licence: '],
  ['Jane Doe', 'Doe, Jane', 'line 3: '],
  ['Jane Doe', 'Jane "J" Doe', 'line 3: '],
  ['author', 'photographer', 'the first row must name the columns'],
])('refuses %p changed to %p, naming the file, line and cause', (good, bad, message) => {
  const attempt = () => read(LIST.replace(good, bad));
  expect(attempt).toThrow(ContentError);
  expect(attempt).toThrow(`photos.csv: ${message}`);
});

it('refuses the empty file that a failed export leaves', () => {
  expect(() => read('')).toThrow('photos.csv: is empty');
});

it.each(['latin1', 'utf16le'])('refuses %s instead of garbling a name', (encoding) => {
  expect(() => read(Buffer.from(LIST, encoding))).toThrow('save this file as CSV in UTF-8');
});

it("has rules for the host of each of the guide's 8,620 photos, and none for closed ones", () => {
  const photos = readPhotoList('catalogue', readSpecies('catalogue'));
  const hasRules = (address) => ARCHIVES.some((archive) => serves(archive, address));

  expect(photos).toHaveLength(8620);
  expect(photos.filter(({ address }) => !hasRules(address))).toEqual([]);
  expect(hasRules('https://static.inaturalist.org/photos/1/large.jpg')).toBe(false);
});
