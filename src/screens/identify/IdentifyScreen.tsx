import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { FurtherAnswers } from '~/components/key/FurtherAnswers';
import { FurtherQuestions } from '~/components/key/FurtherQuestions';
import { MatchCounter } from '~/components/key/MatchCounter';
import { Header } from '~/components/layout/Header';
import { Screen } from '~/components/layout/Screen';
import { ScrollBody } from '~/components/layout/ScrollBody';
import { Chip } from '~/components/ui/Button';
import { CARD } from '~/components/ui/Card';
import { Icon } from '~/components/ui/Icon';
import { Tappable } from '~/components/ui/Tappable';
import { Text } from '~/components/ui/Text';
import { t } from '~/i18n';
import { startOver, useKeyMatches } from '~/stores/key';
import { LastFew } from './LastFew';
import { ThreeSteps } from './ThreeSteps';

export function IdentifyScreen() {
  const navigation = useNavigation();
  const { matches } = useKeyMatches();
  const [narrowing, setNarrowing] = useState(false);
  const [stepsHeight, setStepsHeight] = useState(0);
  const [pageHeight, setPageHeight] = useState(0);
  const page = useRef<KeyboardAwareScrollViewRef>(null);
  const showQuestion = () => page.current?.scrollTo({ y: stepsHeight });

  const restart = () => {
    startOver();
    setNarrowing(false);
    page.current?.scrollTo({ y: 0 });
  };
  const toggleNarrowing = () => {
    setNarrowing(!narrowing);
    // After the section has been laid out, or there would be nowhere to scroll to.
    if (!narrowing) requestAnimationFrame(showQuestion);
  };

  return (
    <Screen
      header={
        <Header title={t('tabs.Identify')}>
          <Chip label={t('key.startOver')} onPress={restart} />
        </Header>
      }
      dock={<MatchCounter count={matches.length} onShow={() => navigation.navigate('Results')} />}
    >
      <ScrollBody
        ref={page}
        onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height || pageHeight)}
      >
        <View
          className="gap-2.5"
          onLayout={({ nativeEvent }) => setStepsHeight(nativeEvent.layout.height)}
        >
          <ThreeSteps />
        </View>
        {/* A screen tall when open, so that each new question stands where the last one did. */}
        <View className="gap-3" style={{ minHeight: narrowing ? pageHeight : 0 }}>
          <Tappable
            aria-expanded={narrowing}
            className={`flex-row items-center gap-3 p-3.5 ${CARD}`}
            onPress={toggleNarrowing}
          >
            <Icon name="options-outline" tone="accent" />
            <Text face="strong" className="flex-1">
              {t('key.narrow')}
            </Text>
            <Icon name={narrowing ? 'chevron-up' : 'chevron-down'} tone="muted" />
          </Tappable>
          {narrowing && <LastFew matches={matches} />}
          {narrowing ? <FurtherQuestions onNewQuestion={showQuestion} /> : <FurtherAnswers />}
        </View>
      </ScrollBody>
    </Screen>
  );
}
