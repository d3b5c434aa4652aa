import { widestWord } from '~/lib/word-width';
import { useTheme } from '~/theme/ThemeProvider';
import { TEXT_SIZES, type TextSize } from '~/theme/typography';
import { Heading, type TextProps } from './Text';

interface Props extends TextProps {
  children: string;
  size: TextSize;
  /** The width that it has. */
  room: number;
}

/** A heading that takes a smaller size rather than break a word. */
export function FittedHeading({ size, room, ...rest }: Props) {
  const scale = useTheme().em / TEXT_SIZES.body.size;
  const fits = (candidate: TextSize) =>
    widestWord(rest.children) * TEXT_SIZES[candidate].size * scale <= room;
  return (
    <Heading
      size={([size, 'heading'] as const).find(fits) ?? 'body'}
      className="max-w-full"
      {...rest}
    />
  );
}
