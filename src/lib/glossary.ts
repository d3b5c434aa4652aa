import { escapeRegExp } from 'es-toolkit';

export interface GlossaryEntry {
  term: string;
  /** The spellings that open this entry from an account. */
  forms: string[];
  meaning: string;
}

export interface TextRun {
  text: string;
  entry?: GlossaryEntry;
}

/** Makes a function that splits a passage at the first use of each glossary term. */
export function termMarker(glossary: GlossaryEntry[]): (passage: string) => TextRun[] {
  const byForm = new Map(
    glossary.flatMap((entry) => entry.forms.map((form) => [form.toLowerCase(), entry] as const)),
  );
  const longestFirst = [...byForm.keys()].sort((a, b) => b.length - a.length);
  const anyForm = new RegExp(`\\b(${longestFirst.map(escapeRegExp).join('|')})\\b`, 'i');

  return (passage) => {
    const marked = new Set<GlossaryEntry>();
    return passage.split(anyForm).map((text) => {
      const entry = byForm.get(text.toLowerCase());
      if (!entry || marked.has(entry)) return { text };
      marked.add(entry);
      return { text, entry };
    });
  };
}
