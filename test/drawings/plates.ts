import { median } from 'd3-array';
import * as fc from 'fast-check';
import { z } from 'zod';
import { readSpecies } from '../../tools/catalogue/read-species';
import { expectPhoneSafe } from './phone-safe';

export const species = readSpecies('catalogue');
export const named = (latin) => species.find((record) => record.latin === latin);

/** A species with some traits of one part changed. */
export const altered = (latin, part, changes) => ({
  ...named(latin),
  [part]: { ...named(latin)[part], ...changes },
});

export function expectSmallPlates(drawings) {
  drawings.forEach(({ svg }) => expectPhoneSafe(svg));
  expect(drawings.filter(({ caption }) => !/The bar is .+\.$/.test(caption))).toEqual([]);
  expect(median(drawings, ({ svg }) => svg.length)).toBeLessThan(12_000);
}

/** Arbitrary traits for a fruit or flower: its schema's own words, and the numbers given. */
export function anyTraits(schema, numbers) {
  const { properties } = z.toJSONSchema(schema);
  const words = Object.entries(properties)
    .filter(([, field]) => field.enum)
    .map(([name, field]) => [name, fc.constantFrom(...field.enum)]);
  const fields = {
    ...Object.fromEntries(words),
    ...numbers,
    color: fc.constantFrom('white', 'red', 'black'),
    size_in: fc.constantFrom(0.1, 0.5, 1.5, 6),
    count: fc.integer({ min: 1, max: 60 }),
    details: fc.subarray(properties.details.items.enum, { maxLength: 2 }),
  };
  return fc
    .record(fields, { requiredKeys: ['type', 'color', 'size_in'] })
    .map((traits) => schema.parse(traits));
}
