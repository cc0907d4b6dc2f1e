import { config } from '@/config';

import { getRequestHeaders } from './client';

/** The expo-image source of an `image_path`. The server serves images only with the token. */
export function getMediaSource(imagePath: string) {
  return {
    uri: `${config.apiBaseUrl}/media/${encodeURIComponent(imagePath)}`,
    headers: getRequestHeaders(),
  };
}
