import { ScrollView, View } from 'react-native';
import { chipLabel } from '~/components/key/wording';
import { Header } from '~/components/layout/Header';
import { Screen } from '~/components/layout/Screen';
import { SpeciesList } from '~/components/species/SpeciesList';
import { useGalleryGrid } from '~/components/species/SpeciesTile';
import { useStateName } from '~/components/species/StateChip';
import { Announced } from '~/components/ui/Announced';
import { Badge } from '~/components/ui/Badge';
import { Button } from '~/components/ui/Button';
import { EmptyMessage } from '~/components/ui/EmptyState';
import { RemovableChip } from '~/components/ui/RemovableChip';
import { t } from '~/i18n';
import { openQuestions } from '~/lib/key/narrowing';
import { likeliestFirstRows } from '~/lib/species-rows';
import type { ScreenProps } from '~/navigation/routes';
import { answerQuestion, liftState, useKeyMatches } from '~/stores/key';
import { openSheet } from '~/stores/sheet';
import { NarrowSheet } from './NarrowSheet';

const narrowFurther = () =>
  openSheet({ title: t('key.narrow'), tall: true, content: <NarrowSheet /> });

export function ResultsScreen({ navigation }: ScreenProps<'Results'>) {
  const { state, answers, matches } = useKeyMatches();
  const stateName = useStateName(state);
  const { columns, margin } = useGalleryGrid();

  const filters = [
    ...(state ? [{ label: stateName, onRemove: () => liftState(true) }] : []),
    ...answers.map((answer) => ({
      label: chipLabel(answer),
      onRemove: () => answerQuestion(answer.question),
    })),
  ];
  const lastFilter = filters.at(-1);
  const count = t('species.count', { count: matches.length });

  return (
    <Screen
      header={
        <Header title={t('key.results')} exit="back">
          <Announced testID="result-count" message={count}>
            <Badge label={count} />
          </Announced>
        </Header>
      }
      dock={
        openQuestions(matches, answers).length > 0 && (
          <Button icon="options-outline" label={t('key.narrow')} onPress={narrowFurther} />
        )
      }
    >
      {/* One line, however many answers, so that the species stay in sight. */}
      <View>
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <View role="toolbar" className="flex-row gap-2 px-4 pb-1">
            {filters.map((filter) => (
              <RemovableChip key={filter.label} {...filter} />
            ))}
          </View>
        </ScrollView>
      </View>
      <SpeciesList
        data={likeliestFirstRows(matches, columns)}
        subject={filters.map(({ label }) => label).join()}
        margin={margin}
        onChoose={({ id }) => navigation.navigate('Species', { id })}
        ListEmptyComponent={
          <EmptyMessage icon="leaf-outline" title={t('key.noMatch')}>
            {lastFilter && (
              <Button
                label={t('key.removeLast', { name: lastFilter.label })}
                onPress={lastFilter.onRemove}
              />
            )}
          </EmptyMessage>
        }
      />
    </Screen>
  );
}
