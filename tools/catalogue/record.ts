import { z } from 'zod';
import { CAUTIONS, FREQUENCIES, type Group } from '~/lib/species';
import { tidyLine } from '~/lib/text';
import { traitSchemas } from './traits';

export const line = z.string().transform(tidyLine).pipe(z.string().min(1, 'is empty'));

export const recordSchema = z.strictObject({
  id: z.int().positive(),
  latin: line.pipe(z.string().regex(/^[A-Z][a-z]+ [a-z-]+$/, 'write it as "Genus species"')),
  name: line,
  other_names: z.array(line).default([]),
  synonyms: z.array(line).default([]),
  states: line.transform((codes) => [...new Set(codes.toUpperCase().split(/[ ,]+/))].sort()),
  frequency: z.enum(FREQUENCIES),
  rare: z.boolean().default(false),
  ...traitSchemas,
  caution: z.partialRecord(z.enum(CAUTIONS), line).default({}),
  account: z.strictObject({
    look_for: line,
    description: line,
    size: line,
    leaves: line,
    flowers: line,
    fruit: line,
    bark: line,
    twigs: line,
    habitat: line,
  }),
  similar: z.record(line, line).default({}),
});

export type SpeciesRecord = z.infer<typeof recordSchema> & {
  /** The family's Latin name, from the folder that holds the file. */
  family: string;
  group: Group;
  file: string;
};

export const genusOf = (record: SpeciesRecord): string => record.latin.replace(/ .*/, '');
