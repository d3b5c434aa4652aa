import path from 'node:path';
import { z } from 'zod';
import { relationFaults } from './checks/relations';
import { causesOf, type Rule } from './checks/rule';
import { traitFaults } from './checks/traits';
import { wordingFaults } from './checks/wording';
import { refuseIfAny } from './content-error';
import { readSpecies } from './read-species';
import { readYaml } from './read-yaml';
import { genusOf, line, type SpeciesRecord } from './record';

const family = z.strictObject({ name: line, know_by: line });
const glossaryEntry = z.strictObject({ forms: z.array(line).default([]), meaning: line });
const edition = z.strictObject({ version: line, retired_ids: z.array(z.int()) });

function readFiles(contentDir: string) {
  const file = (name: string) => path.join(contentDir, `${name}.yaml`);
  return {
    edition: readYaml(file('edition'), edition),
    states: readYaml(file('states'), z.record(line, line)),
    families: readYaml(file('families'), z.record(line, family)),
    glossary: readYaml(file('glossary'), z.record(line, glossaryEntry)),
    species: readSpecies(contentDir),
  };
}

export type Content = ReturnType<typeof readFiles>;

function filingFaults(record: SpeciesRecord, { edition, states, families }: Content): string[] {
  const genusFile = `${genusOf(record).toLowerCase()}.yaml`;
  return causesOf([
    [path.basename(record.file) !== genusFile, `belongs in ${genusFile}`],
    [!(record.family in families), `${record.family} is not in families.yaml`],
    [edition.retired_ids.includes(record.id), `id ${record.id} is retired`],
    [!/^[A-Z]/.test(record.name), 'its name must start with a capital from A to Z'],
    ...record.states.map((code): Rule => [!(code in states), `${code} is not in states.yaml`]),
  ]);
}

/** Reads the guide's content, or throws a ContentError that lists all that is wrong with it. */
export function readContent(contentDir: string): Content {
  const content = readFiles(contentDir);
  const againstOthers = relationFaults(content.species);
  refuseIfAny(
    content.species.flatMap((record) =>
      [
        ...filingFaults(record, content),
        ...traitFaults(record),
        ...wordingFaults(record),
        ...againstOthers(record),
      ].map((cause) => `${record.file}: ${record.latin}: ${cause}`),
    ),
  );
  return content;
}
