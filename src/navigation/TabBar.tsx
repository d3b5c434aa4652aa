import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { ChoiceGroup } from '~/components/ui/ChoiceGroup';
import { Icon } from '~/components/ui/Icon';
import { Tappable } from '~/components/ui/Tappable';
import { Text } from '~/components/ui/Text';
import { t } from '~/i18n';
import { TAB_LABEL } from '~/theme/typography';
import type { TabRoutes } from './routes';

const ICONS = {
  Guide: 'book',
  Identify: 'leaf',
  Compare: 'grid',
  Sightings: 'journal',
  Map: 'map',
} as const;

/** The library's own bar cuts 15 pt labels short on a narrow phone. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View className="items-center bg-card" style={{ paddingBottom: insets.bottom }}>
      <ChoiceGroup role="tablist" className="w-full max-w-2xl flex-row">
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const selected = index === state.index;
          const tone = selected ? 'accent' : 'muted';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={selected}
              className="flex-1 items-center pb-1.5 pt-2"
              onPress={() => navigation.navigate(name)}
            >
              <Icon
                name={selected ? ICONS[name] : `${ICONS[name]}-outline`}
                tone={tone}
                size={26}
              />
              <Text face="strong" tone={tone} allowFontScaling={false} style={TAB_LABEL}>
                {t(`tabs.${name}`)}
              </Text>
            </Tappable>
          );
        })}
      </ChoiceGroup>
    </View>
  );
}
