import { bundledPicture } from '../bundled-pictures';
import type { Services } from '../services';

/** An older catalogue, kept on a full phone, may name a picture that this release has dropped. */
export const pictureSource: Services['pictureSource'] = (file) => {
  try {
    return bundledPicture(file);
  } catch {
    return null;
  }
};
