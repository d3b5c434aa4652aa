import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { TitledCard } from '~/components/ui/Card';
import { Text } from '~/components/ui/Text';
import { t } from '~/i18n';
import { growsIn, RANGE_MAP_SIZE, type Species, type UsState } from '~/lib/species';
import { useCatalogue } from '~/stores/app';
import { useChosenState } from '~/stores/settings';
import { useTheme } from '~/theme/ThemeProvider';

const { width, height } = RANGE_MAP_SIZE;

function describeRange(species: Species, home: UsState | undefined): string {
  const states = t('species.nativeIn', {
    count: species.states.filter((code) => code !== 'DC').length,
  });
  const range = growsIn(species, 'DC') ? t('species.andDistrict', { states }) : states;
  if (!home || (home.code === 'DC' && growsIn(species, 'DC'))) return range;
  return t(growsIn(species, home.code) ? 'species.including' : 'species.excluding', {
    range,
    state: home.name,
  });
}

export function RangeCard({ species }: { species: Species }) {
  const { colors } = useTheme();
  const chosen = useChosenState();
  const states = [...useCatalogue().states.values()];
  const home = states.find(({ code }) => code === chosen);
  const fillOf = (code: string) => {
    if (!growsIn(species, code)) return colors.line;
    return code === chosen ? colors.accent : colors.range;
  };

  return (
    <TitledCard title={t('species.range')}>
      <View
        accessible
        role="img"
        aria-label={t('species.rangeMap')}
        style={{ aspectRatio: width / height }}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          {states.map(({ code, outline }) => (
            <Path key={code} d={outline} fill={fillOf(code)} stroke={colors.card} strokeWidth={2} />
          ))}
          {home && (
            <Path
              d={home.outline}
              fill="none"
              stroke={colors.ink}
              strokeWidth={4}
              strokeLinejoin="round"
            />
          )}
        </Svg>
      </View>
      <Text face="strong">{describeRange(species, home)}</Text>
      <Text>
        {states
          .filter(({ code }) => growsIn(species, code))
          .map(({ name }) => name)
          .join(', ')}
      </Text>
      <Text tone="muted">
        {t('species.withinRange', { frequency: t(`species.frequency.${species.frequency}`) })}
      </Text>
    </TitledCard>
  );
}
