import { ChoiceStrip } from '~/components/ui/ChoiceStrip';
import { Tappable } from '~/components/ui/Tappable';
import { Text } from '~/components/ui/Text';
import { t } from '~/i18n';

interface Props {
  letters: string[];
  current: string | undefined;
  onJump: (letter: string) => void;
}

export function LetterStrip({ letters, current, onJump }: Props) {
  return (
    <ChoiceStrip
      label={t('guide.letters')}
      values={letters}
      chosen={current}
      renderChoice={(letter) => (
        <Tappable
          role="radio"
          aria-checked={letter === current}
          className={`items-center justify-center rounded-full ${letter === current ? 'bg-accent' : 'bg-page'}`}
          onPress={() => onJump(letter)}
        >
          <Text face="strong" tone={letter === current ? 'on-accent' : 'accent'}>
            {letter}
          </Text>
        </Tappable>
      )}
    />
  );
}
