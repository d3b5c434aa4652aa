import { widestWord } from '~/lib/word-width';
import { useTheme } from '~/theme/ThemeProvider';
import { TEXT_SIZES, type TextSize } from '~/theme/typography';
import { Heading, type TextProps } from './Text';

interface Props extends TextProps {
  children: string;
  size: TextSize;
  /** The width that it has. */
  room: number;
  /** Leaves it out if even the smallest size is too wide. */
  optional?: boolean;
}

/** A screen's title, which takes a smaller size rather than break a word. */
export function FittedHeading({ size, room, optional, ...rest }: Props) {
  const wordWidth = (widestWord(rest.children) * useTheme().em) / TEXT_SIZES.body.size;
  const fitting = ([size, 'heading', 'body'] as const).find(
    (candidate) => wordWidth * TEXT_SIZES[candidate].size <= room,
  );
  if (!fitting && optional) return null;
  return <Heading aria-level={1} size={fitting ?? 'body'} className="max-w-full" {...rest} />;
}
