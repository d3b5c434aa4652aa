import { clamp } from 'es-toolkit';
import { View } from 'react-native';
import { formatCount, t } from '~/i18n';
import type { Choice } from '~/lib/key/answers';
import type { Question } from '~/lib/key/questions';
import { keyIconFile } from '~/lib/pictures';
import { widestWord } from '~/lib/word-width';
import { useTheme } from '~/theme/ThemeProvider';
import { GRID_GAP, gridOf, useColumn } from '../layout/measures';
import { Picture } from '../species/Picture';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { wordingOf } from './wording';

const NARROWEST_TILE = 90;
const LARGEST_ICON = 88;
/** A tile's border and padding. */
const TRIM = 12;

interface Props {
  question: Question;
  choices: Choice[];
  chosen?: string;
  onChoose: (value: string) => void;
}

interface TileProps extends Choice, Pick<Props, 'question' | 'onChoose'> {
  chosen: boolean;
  width: number;
}

function AnswerTile({ question, value, count, chosen, width, onChoose }: TileProps) {
  const label = wordingOf(question).answers[value];
  const icon = Math.min(LARGEST_ICON, width - TRIM);
  const frame = chosen
    ? 'border-2 border-accent bg-tint px-1 py-[7px]'
    : 'border border-line bg-card px-[5px] py-2';

  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      aria-label={`${label}, ${t('species.count', { count })}`}
      onPress={() => onChoose(value)}
      className={`items-center rounded-2xl ${frame}`}
      style={{ width }}
    >
      <View
        className={`mb-1 overflow-hidden rounded-xl bg-paper ${count === 0 ? 'opacity-40' : ''}`}
        style={{ width: icon, height: icon }}
      >
        <Picture file={keyIconFile(question, value)} />
      </View>
      <Text face="strong" className="max-w-full text-center">
        {label}
      </Text>
      <Text tone="muted" className="mt-auto">
        {formatCount(count)}
      </Text>
    </Tappable>
  );
}

/** A question's answers, each with its picture, its words and how many species it would leave. */
export function AnswerGrid({ question, choices, chosen, onChoose }: Props) {
  const { ask, answers } = wordingOf(question);
  const { em } = useTheme();
  const narrowest = Math.max(NARROWEST_TILE, widestWord(...Object.values(answers)) * em + TRIM);
  // Four look better as two pairs than as three and one.
  const mostAcross = choices.length === 4 ? 2 : clamp(choices.length, 2, 5);
  const { cellWidth } = gridOf(useColumn().columnWidth, narrowest, 1, mostAcross);

  return (
    <ChoiceGroup aria-label={ask} className="flex-row flex-wrap" style={{ gap: GRID_GAP }}>
      {choices.map(({ value, count }, place) => (
        // Keyed by place, so that the next question takes over this one's views.
        <AnswerTile
          key={place}
          question={question}
          value={value}
          count={count}
          chosen={value === chosen}
          width={cellWidth}
          onChoose={onChoose}
        />
      ))}
    </ChoiceGroup>
  );
}
