import { bundledPicture } from '~/services/bundled-pictures';

// Empty unless the browser checks have filled it. Only their own catalogue names these files.
const testPhotos = require.context('../test-photos', true, /\.avif$/);
const TEST_FOLDER = 'test-photos/';

export const pictureSource = (file: string): number =>
  file.startsWith(TEST_FOLDER) ? testPhotos(file.replace(TEST_FOLDER, './')) : bundledPicture(file);
