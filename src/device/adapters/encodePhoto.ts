import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { Photo } from '../services';

const MAX_SIDE_PX = 2048;
const JPEG_QUALITY = 0.85;

/** Re-encodes any image that the system decodes, HEIC included, and applies its EXIF rotation. */
export async function encodePhoto(sourceUri: string): Promise<Photo> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The dimensions are upright only after decoding, so the size is read from a first render.
  let image = await context.renderAsync();
  try {
    if (Math.max(image.width, image.height) > MAX_SIDE_PX) {
      context.resize(image.width > image.height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
      const fullSizeImage = image;
      image = await context.renderAsync();
      fullSizeImage.release();
    }
    const { uri, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return { uri, width, height };
  } finally {
    image.release();
    context.release();
  }
}
