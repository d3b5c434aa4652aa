import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { GUTTER, useColumn } from '~/components/layout/measures';
import { WholePicture } from '~/components/species/Picture';
import { PictureCaption } from '~/components/species/PictureCaption';
import { Badge } from '~/components/ui/Badge';
import { PillTabs } from '~/components/ui/ChoiceStrip';
import { Tappable } from '~/components/ui/Tappable';
import { t } from '~/i18n';
import { PICTURE_TYPES, type PictureType } from '~/lib/pictures';
import type { Species, SpeciesDetail } from '~/lib/species';

const HEIGHT_SHARE = 0.86;
const TALLEST = 440;

/** All of a species' pictures in one strip. The tabs jump along it, and follow it. */
export function Carousel({
  species,
  pictures: unordered,
}: {
  species: Species;
  pictures: SpeciesDetail['pictures'];
}) {
  const navigation = useNavigation();
  const width = useColumn().columnWidth;
  const strip = useRef<FlatList<(typeof unordered)[number]>>(null);
  const [index, setIndex] = useState(0);

  const pictures = PICTURE_TYPES.flatMap((type) =>
    unordered.filter((picture) => picture.type === type),
  );
  const current = pictures[index] ?? pictures[0];
  if (!current) return null;
  const ofType = pictures.filter(({ type }) => type === current.type);

  const hasNeedles = species.group === 'conifer' && species.key.leaf_shape.includes('needle');
  const labelOf = (type: PictureType) =>
    type === 'leaf' && hasNeedles ? t('pictures.needles') : t(`pictures.types.${type}`);
  const enlarge = (start: number) =>
    navigation.navigate('Viewer', {
      start,
      slides: pictures.map((picture) => ({ speciesId: species.id, picture })),
    });
  const jumpTo = (chosen: PictureType) => {
    const first = pictures.findIndex(({ type }) => type === chosen);
    setIndex(first);
    strip.current?.scrollToIndex({ index: first, animated: false });
  };

  return (
    <View className="gap-2.5">
      <View className="overflow-hidden rounded-3xl bg-paper">
        <FlatList
          ref={strip}
          testID="carousel"
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={pictures}
          keyExtractor={({ file }) => file}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, at) => ({ index: at, length: width, offset: width * at })}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
          renderItem={({ item, index: at }) => (
            <Tappable
              aria-label={t('pictures.enlarge', {
                kind: t(`pictures.${item.kind}`),
                type: labelOf(item.type),
              })}
              className={item.kind === 'photo' ? 'bg-card' : 'bg-paper'}
              style={{ width, height: Math.min(width * HEIGHT_SHARE, TALLEST) }}
              onPress={() => enlarge(at)}
            >
              <WholePicture picture={item} />
            </Tappable>
          )}
        />
        <View pointerEvents="none" className="absolute inset-x-2.5 top-2.5 flex-row">
          {current.kind === 'drawing' && <Badge tone="on-paper" label={t('pictures.drawing')} />}
          {ofType.length > 1 && (
            <Badge
              tone="on-paper"
              className="ml-auto"
              label={t('common.position', {
                position: ofType.indexOf(current) + 1,
                total: ofType.length,
              })}
            />
          )}
        </View>
      </View>
      <View style={{ marginHorizontal: -GUTTER }}>
        <PillTabs
          label={t('pictures.type')}
          values={[...new Set(pictures.map(({ type }) => type))]}
          labelOf={labelOf}
          chosen={current.type}
          onChoose={jumpTo}
        />
      </View>
      <PictureCaption picture={current} />
    </View>
  );
}
