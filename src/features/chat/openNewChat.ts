import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

/** Opens an empty chat, which the server stores with its first message. `text` fills the composer. */
export function openNewChat({ scanId, text }: { scanId?: string; text?: string } = {}): void {
  router.push({
    pathname: '/chat/[id]',
    params: { id: randomUUID(), is_new: 'true', scan_id: scanId, text },
  });
}
