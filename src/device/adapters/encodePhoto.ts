import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { Photo } from '../services';

const MAX_SIDE_PX = 2048;
const JPEG_QUALITY = 0.85;

/** Re-encodes any image that the system decodes, HEIC included, and applies its EXIF rotation. */
export async function encodePhoto(sourceUri: string): Promise<Photo> {
  // Given the URI, the manipulator would decode at full size: 430 MB for 108 megapixels.
  const source = await Image.loadAsync(sourceUri, {
    maxWidth: MAX_SIDE_PX,
    maxHeight: MAX_SIDE_PX,
  });
  // Android's manipulator refuses an animated reference, and reads the first frame from a URI.
  const context = ImageManipulator.manipulate(source.isAnimated ? sourceUri : source);
  const image = await context.renderAsync();
  try {
    const { uri, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return { uri, width, height };
  } finally {
    image.release();
    context.release();
    source.release();
  }
}
