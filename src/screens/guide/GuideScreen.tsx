import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Header } from '~/components/layout/Header';
import { Screen } from '~/components/layout/Screen';
import { SearchField } from '~/components/species/SearchField';
import { StateChip } from '~/components/species/StateChip';
import { Segmented } from '~/components/ui/Segmented';
import { t } from '~/i18n';
import { GUIDE_VIEWS, setGuideQuery, setGuideView, useGuide } from '~/stores/guide';
import { useChosenState } from '~/stores/settings';
import { GuideList } from './GuideList';
import { useGuideRows } from './use-guide-rows';

export function GuideScreen() {
  const { view, query } = useGuide();
  const { rows, count } = useGuideRows();
  const state = useChosenState();
  // Above a keyboard, the matches need the room more than the view switch does.
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);

  return (
    <Screen
      header={
        <Header title={t('tabs.Guide')}>
          <StateChip state={state} />
        </Header>
      }
      dock={<SearchField query={query} onChange={setGuideQuery} count={count} />}
    >
      <View className={typing ? 'hidden' : 'px-4 pb-2.5'}>
        <Segmented
          label={t('guide.view')}
          values={GUIDE_VIEWS}
          labelOf={(value) => t(`guide.views.${value}`)}
          chosen={view}
          onChoose={setGuideView}
        />
      </View>
      {/* Each view has rows of its own heights, which one list would carry over. */}
      <GuideList key={view} rows={rows} />
    </Screen>
  );
}
