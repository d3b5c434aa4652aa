const ACCENTS = /[\u0300-\u036f]/g;

/** Trims and settles line ends, for notes. SQLite would cut the text short at a NUL. */
export const tidyText = (text: string): string =>
  text.normalize('NFC').replaceAll('\0', '').replace(/\r\n?/g, '\n').trim();

/** Also collapses white space, for one-line fields. */
export const tidyLine = (text: string): string => tidyText(text).replace(/\s+/g, ' ');

/** The same for any case, accents and spacing: what lists sort by and list names are compared by. */
export const foldText = (text: string): string =>
  tidyLine(text).normalize('NFKD').replace(ACCENTS, '').replace(/[‘’]/g, "'").toLowerCase();

/** Also drops spaces and punctuation, so "Douglas-fir" and "douglas fir" are one name. */
export const foldName = (text: string): string => foldText(text).replace(/[^a-z0-9]/g, '');

/** Counts as SQLite does, so an emoji is not two characters. */
export const characterCount = (text: string): number => [...text].length;

/** The opening of a text on one line, ending at a whole word. */
export function preview(text: string, mostCharacters: number): string {
  const line = tidyLine(text);
  if (line.length <= mostCharacters) return line;
  const lastBreak = line.lastIndexOf(' ', mostCharacters);
  return `${line.slice(0, Math.max(lastBreak, 0))}…`;
}
