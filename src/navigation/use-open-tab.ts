import { useNavigation } from '@react-navigation/native';
import type { TabRoutes } from './routes';

/** Shows a tab, closing whatever screens are stacked over the tabs. */
export function useOpenTab(): (tab: keyof TabRoutes) => void {
  const navigation = useNavigation();
  return (screen) => navigation.navigate('Tabs', { screen }, { pop: true });
}
