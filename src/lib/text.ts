const ACCENTS = /[\u0300-\u036f]/g;

/** Trims and collapses white space, for one-line fields. */
export const tidyLine = (text: string): string => text.normalize('NFC').replace(/\s+/g, ' ').trim();

/** Trims and settles line ends, for notes. */
export const tidyText = (text: string): string =>
  text.normalize('NFC').replace(/\r\n?/g, '\n').trim();

/** The same for any case, accents and spacing: what lists sort by and list names are compared by. */
export const foldText = (text: string): string =>
  tidyLine(text).normalize('NFKD').replace(ACCENTS, '').toLowerCase();

/** Also drops spaces and punctuation, so "Douglas-fir" and "douglas fir" are one name. */
export const foldName = (text: string): string => foldText(text).replace(/[^\p{L}\p{N}]/gu, '');
