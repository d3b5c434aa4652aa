import { AnswerGrid } from '~/components/key/AnswerGrid';
import { wordingOf } from '~/components/key/wording';
import { StateChip } from '~/components/species/StateChip';
import { Chip } from '~/components/ui/Button';
import { Segmented } from '~/components/ui/Segmented';
import { Text } from '~/components/ui/Text';
import { t } from '~/i18n';
import { answerTo, countAfter, shapesOffered } from '~/lib/key/answers';
import type { Question } from '~/lib/key/questions';
import { GROUPS } from '~/lib/species';
import { answerQuestion, skipQuestion, useKey, useKeyMatches } from '~/stores/key';
import { StepTitle } from './StepTitle';

const SKIP = 'skip';

export function ThreeSteps() {
  const { state, answers, inState } = useKeyMatches();
  const skipped = useKey((key) => key.skipped);
  const responseTo = (question: Question) =>
    skipped.includes(question) ? SKIP : answerTo(answers, question);
  const [group, shape] = [responseTo('group'), responseTo('leaf_shape')];
  const [groupWording, shapeWording] = [wordingOf('group'), wordingOf('leaf_shape')];

  return (
    <>
      <StepTitle step={1} title={t('key.state')} done>
        <StateChip state={state} />
      </StepTitle>

      <StepTitle step={2} title={groupWording.ask} done={group !== undefined} />
      <Segmented
        label={groupWording.ask}
        values={[...GROUPS, SKIP]}
        labelOf={(value) => groupWording.answers[value] ?? t('key.skip')}
        countOf={(value) => countAfter(inState, [], 'group', value === SKIP ? undefined : value)}
        chosen={group}
        onChoose={(value) =>
          value === SKIP ? skipQuestion('group') : answerQuestion('group', value)
        }
      />
      <Text tone="muted">{groupWording.hint}</Text>

      <StepTitle step={3} title={shapeWording.ask} done={shape !== undefined}>
        <Chip
          look={shape === SKIP ? 'primary' : 'outlined'}
          label={t('key.skip')}
          aria-label={t('key.skipShape')}
          onPress={() => skipQuestion('leaf_shape')}
        />
      </StepTitle>
      <AnswerGrid
        question="leaf_shape"
        choices={shapesOffered(group).map((value) => ({
          value,
          count: countAfter(inState, answers, 'leaf_shape', value),
        }))}
        chosen={shape}
        onChoose={(value) => answerQuestion('leaf_shape', value)}
      />
      {group !== 'conifer' && <Text tone="muted">{shapeWording.hint}</Text>}
    </>
  );
}
