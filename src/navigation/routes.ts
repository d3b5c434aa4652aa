import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Picture } from '~/lib/pictures';

export type TabRoutes = Record<'Guide' | 'Identify' | 'Compare' | 'Sightings' | 'Map', undefined>;

/** One page of the full-screen view. A Compare slot may have no picture. */
export interface Slide {
  speciesId: number;
  picture?: Picture;
}

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Results: undefined;
  Species: { id: number };
  Viewer: { slides: Slide[]; start: number; comparing?: boolean };
  Editor: undefined;
  PlacePin: undefined;
  Lists: undefined;
  Settings: undefined;
  Glossary: undefined;
  Credits: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation
    interface RootParamList extends StackRoutes {}
  }
}
