import type { Photo, PhotoService } from '@/device/services';

import { client } from './generated/client.gen';
import { zMedia } from './generated/zod.gen';

/** Uploads `photo` and resolves with its `image_path`. */
export async function uploadPhoto(photos: PhotoService, photo: Photo): Promise<string> {
  const form = new FormData();
  await photos.appendToForm(form, 'image', photo);
  const { data } = await client.post({ url: '/media', body: form });
  return zMedia.parse(data).image_path;
}
