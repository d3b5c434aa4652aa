import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { askAction } from '~/components/sheets/ask-action';
import { t } from '~/i18n';
import { CompareScreen } from '~/screens/compare/CompareScreen';
import { GuideScreen } from '~/screens/guide/GuideScreen';
import { IdentifyScreen } from '~/screens/identify/IdentifyScreen';
import { MapScreen } from '~/screens/map/MapScreen';
import { SightingsScreen } from '~/screens/sightings/SightingsScreen';
import { describeError } from '~/stores/describe-error';
import { resumeDraft } from '~/stores/editor/open';
import type { ScreenProps, TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const reportClosedLog = (error: unknown) =>
  askAction({
    title: t('failed.openLog'),
    message: describeError(error),
    actions: [],
    cancelLabel: t('common.openGuide'),
  });

export function Tabs({ navigation }: ScreenProps<'Tabs'>) {
  // The log's first use, once the guide is on screen.
  useEffect(() => {
    resumeDraft().then((found) => found && navigation.navigate('Editor'), reportClosedLog);
  }, [navigation]);

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Guide" component={GuideScreen} />
      <Tab.Screen name="Identify" component={IdentifyScreen} />
      <Tab.Screen name="Compare" component={CompareScreen} />
      <Tab.Screen name="Sightings" component={SightingsScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
    </Tab.Navigator>
  );
}
