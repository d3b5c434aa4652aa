import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { difference, pick } from 'es-toolkit';
import { globSync } from 'tinyglobby';
import { type PlantPart } from '~/lib/pictures';
import { DRAWERS } from '../drawings';
import type { Subject } from '../drawings/canvas';
import { drawKeyIcons } from '../drawings/key';
import type { SpeciesRecord } from './record';
import type { DrawingRow } from './tables';

interface Manifest {
  fingerprint: string;
  files: string[];
  rows: DrawingRow[];
}

/** Changes whenever a trait, the drawing code or a library does. */
function fingerprintOf(subjects: Subject[]): string {
  const code = globSync(['../drawings/**/*.ts', '../../package-lock.json'], {
    cwd: __dirname,
    absolute: true,
  });
  const hash = createHash('sha256').update(JSON.stringify(subjects));
  for (const file of code.sort()) hash.update(readFileSync(file));
  return hash.digest('hex');
}

function drawAll(subjects: Subject[]) {
  const svgs = drawKeyIcons();
  const rows: DrawingRow[] = [];
  for (const subject of subjects) {
    for (const [part, draw] of Object.entries(DRAWERS)) {
      const drawing = draw(subject);
      if (!drawing) continue;
      const type = part as PlantPart;
      // A folder to each species: Metro rereads an asset's whole folder for every file in it.
      const file = `drawings/${subject.id}/${type}.svg`;
      svgs.set(file, drawing.svg);
      rows.push({ species_id: subject.id, type, file, caption: drawing.caption });
    }
  }
  return { svgs, rows };
}

function save(file: string, text: string): void {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, text);
}

/** Brings the drawings and key icons under `assetsDir` up to date, and lists the drawings. */
export function writeDrawings(assetsDir: string, species: SpeciesRecord[]): DrawingRow[] {
  const subjects = species.map((record) =>
    pick(record, ['id', 'plant', 'leaf', 'flower', 'fruit', 'bark']),
  );
  const fingerprint = fingerprintOf(subjects);
  const present = globSync('{drawings,key}/**/*.svg', { cwd: assetsDir });
  const manifestFile = path.join(assetsDir, 'drawings', 'manifest.json');

  if (existsSync(manifestFile)) {
    const last: Manifest = JSON.parse(readFileSync(manifestFile, 'utf8'));
    if (last.fingerprint === fingerprint && difference(last.files, present).length === 0)
      return last.rows;
    rmSync(manifestFile);
  }

  const { svgs, rows } = drawAll(subjects);
  const files = [...svgs.keys()];
  for (const stale of difference(present, files)) rmSync(path.join(assetsDir, stale));
  for (const [file, svg] of svgs) save(path.join(assetsDir, file), svg);
  save(manifestFile, JSON.stringify({ fingerprint, files, rows } satisfies Manifest));
  return rows;
}
