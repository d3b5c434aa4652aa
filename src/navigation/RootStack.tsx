import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SheetHost } from '~/components/sheets/SheetHost';
import { EditorScreen } from '~/screens/editor/EditorScreen';
import { PlacePinScreen } from '~/screens/editor/PlacePinScreen';
import { ListsScreen } from '~/screens/lists/ListsScreen';
import { ResultsScreen } from '~/screens/results/ResultsScreen';
import { CreditsScreen } from '~/screens/settings/CreditsScreen';
import { GlossaryScreen } from '~/screens/settings/GlossaryScreen';
import { SettingsScreen } from '~/screens/settings/SettingsScreen';
import { SpeciesScreen } from '~/screens/species/SpeciesScreen';
import { ViewerScreen } from '~/screens/viewer/ViewerScreen';
import { useTheme } from '~/theme/ThemeProvider';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootStack() {
  const { colors } = useTheme();
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="Species" component={SpeciesScreen} />
        {/* On these two, a swipe belongs to the picture or the map. */}
        <Stack.Screen
          name="Viewer"
          component={ViewerScreen}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Screen
          name="PlacePin"
          component={PlacePinScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Lists" component={ListsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Glossary" component={GlossaryScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
      </Stack.Navigator>
      <SheetHost />
    </NavigationContainer>
  );
}
