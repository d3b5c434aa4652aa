import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { TRAIT_ANSWERS } from '~/lib/key/questions';
import { keyIconFile } from '~/lib/pictures';
import { writeDrawings } from '../../tools/catalogue/write-drawings';
import { drawKeyIcons } from '../../tools/drawings/key';
import { expectPhoneSafe } from './phone-safe';

const icons = drawKeyIcons();

test('every answer has a picture of its own that phones can decode', () => {
  const wanted = Object.entries(TRAIT_ANSWERS).flatMap(([question, answers]) =>
    answers.map((answer) => keyIconFile(question, answer)),
  );
  expect([...icons.keys()].sort()).toEqual(wanted.sort());
  expect(new Set(icons.values()).size).toBe(wanted.length);
  for (const svg of icons.values()) expectPhoneSafe(svg);
});

describe('writing the icons', () => {
  let assets;
  const inAssets = (file) => path.join(assets, file);
  const acorn = keyIconFile('fruit', 'acorn');

  beforeAll(() => {
    assets = mkdtempSync(path.join(tmpdir(), 'key-icons-'));
    writeDrawings(assets, []);
  });
  afterAll(() => rmSync(assets, { recursive: true }));

  test('gives the same bytes each time, where the app looks for them', () => {
    for (const [file, svg] of icons) expect(readFileSync(inAssets(file), 'utf8')).toBe(svg);
  });

  test('is skipped when neither traits nor code have changed', () => {
    writeFileSync(inAssets(acorn), 'left alone');
    writeDrawings(assets, []);
    expect(readFileSync(inAssets(acorn), 'utf8')).toBe('left alone');
    writeFileSync(inAssets(acorn), icons.get(acorn));
  });

  test('restores a missing icon, and removes one that answers nothing', () => {
    const stale = inAssets(keyIconFile('fruit', 'gourd'));
    writeFileSync(stale, '');
    rmSync(inAssets(acorn));
    writeDrawings(assets, []);
    expect(existsSync(inAssets(acorn))).toBe(true);
    expect(existsSync(stale)).toBe(false);
  });
});
