import { maxBy } from 'es-toolkit';
import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { t } from '~/i18n';
import { openQuestions } from '~/lib/key/narrowing';
import type { FurtherQuestion } from '~/lib/key/questions';
import { answerQuestion, skipQuestion, useKey, useKeyMatches } from '~/stores/key';
import { useNameOf } from '../species/Names';
import { Announced } from '../ui/Announced';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { RowCard } from '../ui/Card';
import { LinkRow } from '../ui/Row';
import { GroupLabel, Heading, Text } from '../ui/Text';
import { AnswerGrid } from './AnswerGrid';
import { FurtherAnswers } from './FurtherAnswers';
import { wordingOf } from './wording';

/** The best next question laid open, the answers so far, and the other questions to take in any order. */
export function FurtherQuestions({ onNewQuestion }: { onNewQuestion: () => void }) {
  // Deferred, so that the counter answers a tap before the questions are weighed.
  const { matches, answers } = useDeferredValue(useKeyMatches());
  const skipped = useKey((key) => key.skipped);
  const nameOf = useNameOf();
  const [picked, setPicked] = useState<FurtherQuestion>();

  const open = openQuestions(matches, answers);
  const current =
    open.find(({ question }) => question === picked) ??
    open.find(({ question }) => !skipped.includes(question));
  const others = open.filter((other) => other !== current);

  const harmful = matches.filter((species) => species.harmsOnTouch);
  // Naming them all would push the question off a small screen.
  const widespread = maxBy(harmful, ({ states }) => states.length);

  const respond = (question: FurtherQuestion, value?: string) => {
    setPicked(undefined);
    if (value) answerQuestion(question, value);
    else skipQuestion(question);
    onNewQuestion();
  };

  return (
    <View className="gap-3">
      {widespread && (
        <Callout
          tone="danger"
          icon="warning"
          message={t('key.stillPossible', {
            name: nameOf(widespread.id),
            count: harmful.length - 1,
          })}
        />
      )}

      {current ? (
        <View testID="question" className="gap-2.5">
          <Announced message={wordingOf(current.question).ask}>
            <Heading>{wordingOf(current.question).ask}</Heading>
            <Text tone="muted">{wordingOf(current.question).hint}</Text>
          </Announced>
          <AnswerGrid
            question={current.question}
            choices={current.choices}
            onChoose={(value) => respond(current.question, value)}
          />
          <Button
            look="outlined"
            label={t('key.notSure')}
            onPress={() => respond(current.question)}
          />
        </View>
      ) : (
        others.length === 0 && (
          <Callout tone="accent" icon="checkmark-circle-outline" message={t('key.nothingToAsk')} />
        )
      )}

      <FurtherAnswers />

      {others.length > 0 && (
        <>
          <GroupLabel>{t('key.otherQuestions')}</GroupLabel>
          <RowCard>
            {others.map(({ question }) => (
              <LinkRow
                key={question}
                icon="help-circle-outline"
                label={wordingOf(question).ask}
                value={skipped.includes(question) ? t('key.notSure') : undefined}
                onPress={() => {
                  setPicked(question);
                  onNewQuestion();
                }}
              />
            ))}
          </RowCard>
        </>
      )}
    </View>
  );
}
