import path from 'node:path';
import { globSync } from 'tinyglobby';
import { z } from 'zod';
import { readEach } from './content-error';
import { conform, readYaml } from './read-yaml';
import { recordSchema, type SpeciesRecord } from './record';
import { traitSchemas } from './traits';

const CONIFER_FAMILIES = ['Pinaceae', 'Cupressaceae', 'Taxaceae'];
const PARTS = Object.keys(traitSchemas);

const fields = z.record(z.string(), z.unknown());
type Fields = z.infer<typeof fields>;

const genusFile = z.strictObject({
  shared: z.partialRecord(z.enum(PARTS), fields).default({}),
  species: z.array(fields).min(1),
});

/** Lays a species' own traits over its genus's, field by field. A null drops an inherited field. */
function inherit(shared: Partial<Record<string, Fields>>, own: Fields): Fields {
  const parts = PARTS.map((part) => {
    const merged = Object.entries({ ...shared[part], ...(own[part] as Fields | undefined) });
    return [part, Object.fromEntries(merged.filter(([, value]) => value !== null))];
  });
  return { ...own, ...Object.fromEntries(parts) };
}

export function readGenus(file: string): SpeciesRecord[] {
  const { shared, species } = readYaml(file, genusFile);
  const family = path.basename(path.dirname(file)).replace(/^./, (first) => first.toUpperCase());
  const group = CONIFER_FAMILIES.includes(family) ? 'conifer' : 'deciduous';
  return readEach(species, (own) => {
    const where = `${file}: ${own.latin ?? `species ${species.indexOf(own) + 1}`}`;
    return { ...conform(recordSchema, inherit(shared, own), where), family, group, file };
  });
}

export function readSpecies(contentDir: string): SpeciesRecord[] {
  const files = globSync('species/*/*.yaml', { cwd: contentDir }).sort();
  return readEach(files, (file) => readGenus(path.join(contentDir, file)))
    .flat()
    .sort((a, b) => a.id - b.id);
}
