import { Image, type ImageStyle } from 'expo-image';
import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import type { Picture as PictureRecord } from '~/lib/pictures';
import { useServices } from '~/stores/app';

const BACKDROP_BLUR = 24;

interface Props {
  /** A path under assets/. */
  file: string;
  fit?: 'contain' | 'cover';
  blur?: number;
  style?: ImageStyle;
}

/** Every photo, drawing and key icon. It fills its parent, whose text names it. */
export function Picture({ file, fit = 'contain', blur, style }: Props) {
  const { pictureSource } = useServices();
  // A new picture takes a moment to decode in any case, so the text around it need not wait.
  if (!useDeferredValue(true, false)) return null;
  return (
    <Image
      accessibilityLabel=""
      source={pictureSource(file)}
      // Blanks a recycled cell, which would otherwise show the last species until this one loads.
      recyclingKey={file}
      contentFit={fit}
      blurRadius={blur}
      // Bundled files are on the disk already.
      cachePolicy="memory"
      draggable={false}
      style={style ?? StyleSheet.absoluteFill}
    />
  );
}

/** A picture shown whole. What a photo leaves of its frame is filled with its own blur. */
export function WholePicture({ picture: { kind, file } }: { picture: PictureRecord }) {
  return (
    <>
      {kind === 'photo' && <Picture file={file} fit="cover" blur={BACKDROP_BLUR} />}
      <Picture file={file} />
    </>
  );
}
