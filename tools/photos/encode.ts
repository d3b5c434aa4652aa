import sharp from 'sharp';
import { PhotoFault } from './errors';

const LONG_SIDE_PX = 800;
/** Anything smaller is an icon or a "not found" placeholder. */
const MIN_LONG_SIDE_PX = 100;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'tiff'];

/** 8-bit 4:2:0 is AVIF's baseline profile, the one that every phone decoder reads. */
const AVIF = { quality: 40, effort: 3, bitdepth: 8, chromaSubsampling: '4:2:0' } as const;

/** An upright AVIF in sRGB. sharp drops all metadata unless it is told to keep some. */
export async function encodePhoto(original: Buffer): Promise<Buffer> {
  if (original.length === 0) throw new PhotoFault('an empty file');
  const image = sharp(original, { autoOrient: true, failOn: 'error' });
  const metadata = await image.metadata().catch(() => undefined);
  if (!metadata || !PHOTO_FORMATS.includes(metadata.format)) {
    throw new PhotoFault('not a photo, perhaps an error page');
  }
  if (Math.max(metadata.width, metadata.height) < MIN_LONG_SIDE_PX) {
    throw new PhotoFault(`smaller than ${MIN_LONG_SIDE_PX} px`);
  }
  return image
    .resize(LONG_SIDE_PX, LONG_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .avif(AVIF)
    .toBuffer()
    .catch(() => {
      throw new PhotoFault('a cut-off or damaged image');
    });
}
