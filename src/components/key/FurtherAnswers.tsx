import { View } from 'react-native';
import { isFurther } from '~/lib/key/questions';
import { answerQuestion, useKey } from '~/stores/key';
import { RemovableChip } from '../ui/RemovableChip';
import { chipLabel } from './wording';

/** The answers given beyond the three steps, as removable chips. */
export function FurtherAnswers() {
  const given = useKey((key) => key.answers).filter(({ question }) => isFurther(question));
  if (given.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {given.map((answer) => (
        <RemovableChip
          key={answer.question}
          label={chipLabel(answer)}
          onRemove={() => answerQuestion(answer.question)}
        />
      ))}
    </View>
  );
}
