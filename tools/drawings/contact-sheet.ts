import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { max, median } from 'd3-array';
import sharp from 'sharp';
import { globSync } from 'tinyglobby';
import { readGenus } from '../catalogue/read-species';
import { genusOf, type SpeciesRecord } from '../catalogue/record';
import { INK, PAPER, type Drawer } from './canvas';
import { DRAWERS } from './index';

const USAGE = `Usage: npx tsx tools/drawings/contact-sheet.ts <kind> [filter...] --out <dir> [--columns 8]
  kind    ${Object.keys(DRAWERS).join(', ')}
  filter  a family, a genus, a species' Latin name or id, or a type of that kind (a form, for habit)`;

const PAGE = { width: 2000, height: 1720, background: '#e4dac2' };
const LABEL_HEIGHT = 36;
const GUTTER = 4;

interface Entry {
  record: SpeciesRecord;
  svg: string;
}

/** A file that is being edited should not keep the others from being looked at. */
function readValidSpecies(): SpeciesRecord[] {
  return globSync('catalogue/species/*/*.yaml')
    .sort()
    .flatMap((file) => {
      try {
        return readGenus(file);
      } catch {
        console.warn(`Skipped ${file}, which is not valid.`);
        return [];
      }
    });
}

function matches(record: SpeciesRecord, kind: string, filter: string): boolean {
  const { plant, leaf, fruit, flower, bark } = record;
  const type = {
    habit: plant.form,
    leaf: leaf.type[0],
    fruit: fruit.type,
    flower: flower.type,
    bark: bark.type,
  }[kind];
  return [record.family, genusOf(record), record.latin, String(record.id), type].some(
    (word) => word?.toLowerCase() === filter.toLowerCase(),
  );
}

async function renderTile({ record, svg }: Entry, size: number): Promise<Buffer> {
  const label = `<svg width="${size}" height="${size + LABEL_HEIGHT}" font-family="serif" text-anchor="middle">
    <rect width="100%" height="100%" fill="${PAPER}"/>
    <text x="50%" y="${size + 12}" font-size="18" fill="${INK}"><![CDATA[${record.name}]]></text>
    <text x="50%" y="${size + 30}" font-size="15" font-style="italic">${record.latin}</text>
  </svg>`;
  const input = await sharp(Buffer.from(svg)).resize(size).toBuffer();
  return sharp(Buffer.from(label))
    .composite([{ input, left: 0, top: 0 }])
    .toBuffer();
}

async function writePages(entries: Entry[], columns: number, prefix: string) {
  const width = Math.floor(PAGE.width / columns);
  const height = width + LABEL_HEIGHT;
  const perPage = columns * Math.max(1, Math.floor(PAGE.height / height));
  for (let page = 0; page * perPage < entries.length; page++) {
    const tiles = await Promise.all(
      entries.slice(page * perPage, (page + 1) * perPage).map(async (entry, index) => ({
        input: await renderTile(entry, width - GUTTER),
        left: (index % columns) * width + GUTTER / 2,
        top: Math.floor(index / columns) * height + GUTTER / 2,
      })),
    );
    const file = `${prefix}-${String(page + 1).padStart(2, '0')}.png`;
    await sharp({
      create: { ...PAGE, height: Math.ceil(tiles.length / columns) * height, channels: 3 },
    })
      .composite(tiles)
      .toFile(file);
    console.log(file);
  }
}

function drawAll(records: SpeciesRecord[], draw: Drawer): Entry[] {
  const started = performance.now();
  const entries = records.flatMap((record) => {
    const drawing = draw(record);
    return drawing ? { record, svg: drawing.svg } : [];
  });
  const elapsed = Math.round(performance.now() - started);
  const kilobytes = entries.map(({ svg }) => svg.length / 1000);
  const [usual, largest] = [median(kilobytes), max(kilobytes)].map((size = 0) => size.toFixed(1));
  console.log(
    `${entries.length} drawings in ${elapsed} ms; median ${usual} KB, largest ${largest} KB`,
  );
  return entries;
}

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { out: { type: 'string' }, columns: { type: 'string', default: '8' } },
  });
  const [kind = '', ...filters] = positionals;
  const draw = new Map<string, Drawer>(Object.entries(DRAWERS)).get(kind);
  const columns = Number.parseInt(values.columns, 10);
  if (!draw || !values.out || !(columns > 0)) {
    console.error(USAGE);
    process.exitCode = 1;
    return;
  }
  const records = readValidSpecies().filter(
    (record) => filters.length === 0 || filters.some((filter) => matches(record, kind, filter)),
  );
  mkdirSync(values.out, { recursive: true });
  await writePages(drawAll(records, draw), columns, path.join(values.out, kind));
}

void main();
