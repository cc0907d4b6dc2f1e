import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { getScan, type CargoScan, type Session } from '@/api/generated';

import { callAs } from './api';

/** The fake model cuts off the first attempt at a scan for this destination. */
export const FAILING_DESTINATION_CODE = 'AQ';

/** Scans the sample photo, and resolves when the scan has ended. */
export async function scanSamplePhoto(
  session: Session,
  destinationCode = 'JP',
): Promise<CargoScan> {
  const id = randomUUID();
  const image = new Blob([await readFile('dev/assets/sample-parcel.jpg')], { type: 'image/jpeg' });
  const body = new FormData();
  body.append('id', id);
  body.append('destination_code', destinationCode);
  body.append('image', image, 'photo.jpg');

  const options = callAs(session);
  // The model names the items in the language of the request.
  await options.client.post({ url: '/scans', body, headers: { 'Accept-Language': 'vi' } });
  return (await getScan({ ...options, path: { id } })).data;
}
