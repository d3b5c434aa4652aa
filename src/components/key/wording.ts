import { lowerFirst, memoize } from 'es-toolkit';
import { t } from '~/i18n';
import type { QuestionWording } from '~/i18n/en-key';
import type { Answer, Question } from '~/lib/key/questions';

export const wordingOf = memoize((question: Question): QuestionWording =>
  t(`key.questions.${question}`, { returnObjects: true }),
);

/** An answer in words that make sense away from its question. */
export function chipLabel({ question, value }: Answer): string {
  const { topic, answers } = wordingOf(question);
  const label = answers[value] ?? value;
  return topic ? `${topic}: ${lowerFirst(label)}` : label;
}
