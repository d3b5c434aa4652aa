import { useRef, useState } from 'react';
import { Linking, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { Header } from '~/components/layout/Header';
import { Measured } from '~/components/layout/Measured';
import { Screen } from '~/components/layout/Screen';
import { SpeciesNames, useNameOf } from '~/components/species/Names';
import { Picture } from '~/components/species/Picture';
import { PictureCaption } from '~/components/species/PictureCaption';
import { Announced } from '~/components/ui/Announced';
import { IconButton } from '~/components/ui/IconButton';
import { Text } from '~/components/ui/Text';
import { t } from '~/i18n';
import type { Size } from '~/lib/map/camera';
import type { ScreenProps, Slide } from '~/navigation/routes';
import { removeFromCompare } from '~/stores/compare';
import { reportFailure } from '~/stores/notices';

function SlideView({ slide: { picture }, size }: { slide: Slide; size: Size }) {
  return (
    <View
      testID="slide"
      className={`items-center justify-center ${picture?.kind === 'photo' ? 'bg-page' : 'bg-paper'}`}
      style={size}
    >
      {picture ? (
        <Picture file={picture.file} />
      ) : (
        <Text tone="on-paper">{t('compare.noPhoto')}</Text>
      )}
    </View>
  );
}

const titleOf = ({ picture }: Slide) =>
  picture &&
  t('pictures.title', {
    kind: t(`pictures.${picture.kind}`),
    type: t(`pictures.types.${picture.type}`),
  });

const openPage = (page: string) =>
  void Linking.openURL(page).catch(reportFailure(t('failed.openPage')));

/** Pictures at full size, to swipe between and pinch to zoom. */
export function ViewerScreen({ route, navigation }: ScreenProps<'Viewer'>) {
  const { slides, start, comparing } = route.params;
  const gallery = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(start);
  const nameOf = useNameOf();
  const slide = slides[index];
  if (!slide) return null;
  const page = slide.picture?.page;

  const remove = () => {
    navigation.goBack();
    void removeFromCompare(slide.speciesId);
  };

  return (
    <Screen
      header={<Header exit="close" title={titleOf(slide) ?? t('tabs.Compare')} />}
      dock={
        <>
          <Announced
            testID="slide-caption"
            message={nameOf(slide.speciesId)}
            className="min-h-[100px]"
          >
            <SpeciesNames speciesId={slide.speciesId} />
            {slide.picture && <PictureCaption picture={slide.picture} />}
          </Announced>
          <View className="flex-row flex-wrap items-center gap-2">
            <IconButton
              icon="chevron-back"
              label={t('pictures.previous')}
              disabled={index === 0}
              onPress={() => gallery.current?.setIndex(index - 1)}
            />
            <IconButton
              icon="chevron-forward"
              label={t('pictures.next')}
              disabled={index === slides.length - 1}
              onPress={() => gallery.current?.setIndex(index + 1)}
            />
            <Text tone="muted" className="grow">
              {t('common.position', { position: index + 1, total: slides.length })}
            </Text>
            {page ? (
              <IconButton
                icon="open-outline"
                label={t('pictures.source')}
                onPress={() => openPage(page)}
              />
            ) : null}
            {comparing && (
              <IconButton icon="trash-outline" label={t('compare.remove')} onPress={remove} />
            )}
          </View>
        </>
      }
    >
      <Measured>
        {(size) => (
          <Gallery
            ref={gallery}
            data={slides}
            initialIndex={start}
            windowSize={3}
            onIndexChange={setIndex}
            renderItem={(item) => <SlideView slide={item} size={size} />}
          />
        )}
      </Measured>
    </Screen>
  );
}
