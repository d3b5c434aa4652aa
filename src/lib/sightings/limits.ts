import { characterCount, tidyLine, tidyText } from '../text';

export interface TextRule {
  limit: number;
  tidy: (text: string) => string;
}

/** Each typed field's rule, for the form that counts and the log that stores. */
export const TEXT_RULES = {
  listName: { limit: 60, tidy: tidyLine },
  placeName: { limit: 100, tidy: tidyLine },
  note: { limit: 1000, tidy: tidyText },
  speciesNote: { limit: 2000, tidy: tidyText },
} satisfies Record<string, TextRule>;

export const storedLength = (text: string, rule: TextRule): number =>
  characterCount(rule.tidy(text));

export const isTooLong = (text: string, rule: TextRule): boolean =>
  storedLength(text, rule) > rule.limit;
