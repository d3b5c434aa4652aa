/** Font size and line height in points, at the default text size. */
export const TEXT_SIZES = {
  body: { size: 18, leading: 25 },
  heading: { size: 22, leading: 29 },
  title: { size: 30, leading: 38 },
};
export type TextSize = keyof typeof TEXT_SIZES;

export const TEXT_SCALES = { large: 1, extra_large: 1.25 };

/** Five tabs must fit side by side on the narrowest phone, so their labels never scale. */
export const TAB_LABEL = { fontSize: 15, lineHeight: 20 };

export const FACES = ['regular', 'strong', 'book', 'book-strong', 'latin', 'latin-strong'] as const;
export type Face = (typeof FACES)[number];
