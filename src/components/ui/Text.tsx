import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Face, TextSize } from '~/theme/typography';

// Written out because Tailwind finds classes by reading the source.
const FACE_CLASSES: Record<Face, string> = {
  regular: 'font-regular',
  strong: 'font-strong',
  book: 'font-book',
  'book-strong': 'font-book-strong',
  latin: 'font-latin',
  'latin-strong': 'font-latin-strong',
};

const SIZE_CLASSES: Record<TextSize, string> = {
  body: 'text-body',
  heading: 'text-heading',
  title: 'text-title',
};

const TONE_CLASSES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  warning: 'text-warning',
  danger: 'text-danger',
  page: 'text-page',
  label: 'text-label',
  'on-accent': 'text-on-accent',
  'on-paper': 'text-on-paper',
  'accent-on-ink': 'text-accent-on-ink',
};

export type Tone = keyof typeof TONE_CLASSES;

export interface TextProps extends NativeTextProps {
  'aria-level'?: number;
  face?: Face;
  size?: TextSize;
  tone?: Tone;
}

export function Text({
  face = 'regular',
  size = 'body',
  tone = 'ink',
  className = '',
  ...rest
}: TextProps) {
  return (
    <NativeText
      className={`${FACE_CLASSES[face]} ${SIZE_CLASSES[size]} ${TONE_CLASSES[tone]} ${className}`}
      {...rest}
    />
  );
}

export function Heading(props: TextProps) {
  return <Text role="heading" aria-level={2} face="book-strong" size="heading" {...props} />;
}

/** The quiet heading over a group of rows or controls. */
export function GroupLabel({ className = '', ...rest }: TextProps) {
  return (
    <Text
      role="heading"
      aria-level={2}
      face="strong"
      tone="muted"
      className={`px-1 ${className}`}
      {...rest}
    />
  );
}
