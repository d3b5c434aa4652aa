import sharp from 'sharp';
import { encodePhoto } from '../../tools/photos/encode';
import { picture } from './support';

const encoded = async (image) => encodePhoto(await image.toBuffer());

async function redAt(photo, left, top) {
  const [red] = await sharp(photo).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return red;
}

it.each([
  [1600, 400, 800, 200],
  [400, 1600, 200, 800],
  [300, 200, 300, 200],
])('makes %i × %i an AVIF of %i × %i', async (fromWidth, fromHeight, width, height) => {
  const photo = await encoded(picture(fromWidth, fromHeight).jpeg());
  expect(await sharp(photo).metadata()).toMatchObject({ compression: 'av1', width, height });
});

it('turns the pixels upright and strips the metadata', async () => {
  const redEnd = { create: { width: 50, height: 100, channels: 3, background: 'red' } };
  const sideways = picture(200, 100)
    .composite([{ input: redEnd, gravity: 'west' }])
    .withExif({ IFD0: { Make: 'Camera' }, IFD3: { GPSLatitudeRef: 'N' } })
    .withMetadata({ orientation: 6 });
  const photo = await encoded(sideways.jpeg());
  const { width, height, orientation, exif, icc } = await sharp(photo).metadata();

  expect({ width, height, orientation, exif, icc }).toEqual({ width: 100, height: 200 });
  expect(await redAt(photo, 50, 10)).toBeGreaterThan(200);
  expect(await redAt(photo, 50, 190)).toBeLessThan(50);
});

it('lays a transparent image on white', async () => {
  const photo = await encoded(picture().ensureAlpha(0).png());
  expect(await redAt(photo, 0, 0)).toBeGreaterThan(245);
});
