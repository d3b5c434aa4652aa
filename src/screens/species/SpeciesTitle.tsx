import { View } from 'react-native';
import { useColumn } from '~/components/layout/measures';
import { inOrder, useTitleFace } from '~/components/species/Names';
import { Badge } from '~/components/ui/Badge';
import { FittedHeading } from '~/components/ui/FittedHeading';
import { Tappable } from '~/components/ui/Tappable';
import { Text } from '~/components/ui/Text';
import { t } from '~/i18n';
import type { Species } from '~/lib/species';
import { useOpenTab } from '~/navigation/use-open-tab';
import { useCatalogue } from '~/stores/app';
import { revealFamily } from '~/stores/guide';
import { useNameOrder } from '~/stores/settings';

export function SpeciesTitle({ species }: { species: Species }) {
  const openTab = useOpenTab();
  const order = useNameOrder();
  const face = useTitleFace();
  const { columnWidth } = useColumn();
  const family = useCatalogue().families.get(species.family);
  const [first, second] = inOrder(species, order);

  const openFamily = () => {
    revealFamily(species.family);
    openTab('Guide');
  };

  return (
    <View className="-mb-1.5">
      <FittedHeading testID="species-title" size="title" face={face} room={columnWidth}>
        {first}
      </FittedHeading>
      <Text face={order === 'latin' ? 'regular' : 'latin'} size="heading" tone="muted">
        {second}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2">
        {family && (
          <Tappable role="link" className="max-w-full justify-center py-1.5" onPress={openFamily}>
            <Badge label={inOrder(family, order).join(' · ')} />
          </Tappable>
        )}
        {species.rare && <Badge tone="warning" label={t('species.rare')} className="my-1.5" />}
      </View>
    </View>
  );
}
