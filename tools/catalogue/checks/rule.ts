/** A fault that may or may not be present, and how to word it. */
export type Rule = [broken: boolean, cause: string];

export const causesOf = (rules: Rule[]): string[] =>
  rules.filter(([broken]) => broken).map(([, cause]) => cause);
