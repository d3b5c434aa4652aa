import { readFileSync } from 'node:fs';
import { parseDocument } from 'yaml';
import type { z } from 'zod';
import { tidyText } from '~/lib/text';
import { ContentError, refuseIfAny } from './content-error';

/** Checks a value against its schema; `where` opens each message. */
export function conform<T extends z.ZodType>(
  schema: T,
  value: unknown,
  where: string,
): z.output<T> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new ContentError(
    result.error.issues.map(({ path, message }) =>
      [where, path.join('.'), message].filter(Boolean).join(': '),
    ),
  );
}

export function readYaml<T extends z.ZodType>(file: string, schema: T): z.output<T> {
  const text = readFileSync(file, 'utf8');
  if (text.includes('\ufffd')) throw new ContentError([`${file}: save this file as UTF-8`]);
  // A no-break space from pasted text looks like any other, but YAML would not take it for one.
  const document = parseDocument(tidyText(text).replaceAll('\u00a0', ' '));
  refuseIfAny(document.errors.slice(0, 1).map((error) => `${file}: ${error.message}`));
  return conform(schema, document.toJS(), file);
}
