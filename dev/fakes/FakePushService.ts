import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { config } from '@/config';
import type { PushListener, PushMessage, PushService, PushToken } from '@/device/services';

const POLL_INTERVAL_MS = 500;

const recordedPushesSchema = z.object({
  items: z.array(
    z.object({
      title: z.string(),
      body: z.string(),
      order_id: z.string().optional(),
      for_staff: z.boolean(),
    }),
  ),
});

/** Delivers the sends that server/dev recorded for this device's token. */
export class FakePushService implements PushService {
  isPermissionGranted = true;
  token: string | null = null;
  readonly receivedMessages: PushMessage[] = [];

  private readonly receiveListeners = new Set<PushListener>();
  private readonly tapListeners = new Set<PushListener>();
  private launchMessage: PushMessage | null = null;
  private deliveredCount = 0;
  private pollTimer?: ReturnType<typeof setInterval>;

  async register(): Promise<PushToken | null> {
    if (!this.isPermissionGranted) return null;
    this.token ??= randomUUID();
    return { token: this.token, platform: 'android' };
  }

  async unregister(): Promise<void> {
    this.token = null;
    this.deliveredCount = 0;
  }

  onReceive(listener: PushListener): () => void {
    this.receiveListeners.add(listener);
    this.pollTimer ??= setInterval(() => void this.deliverRecordedSends(), POLL_INTERVAL_MS);
    return () => {
      this.receiveListeners.delete(listener);
      if (this.receiveListeners.size > 0) return;
      clearInterval(this.pollTimer);
      this.pollTimer = undefined;
    };
  }

  onTap(listener: PushListener): () => void {
    this.tapListeners.add(listener);
    if (this.launchMessage) listener(this.launchMessage);
    this.launchMessage = null;
    return () => this.tapListeners.delete(listener);
  }

  triggerReceive(message: PushMessage): void {
    this.receivedMessages.push(message);
    this.receiveListeners.forEach((listener) => listener(message));
  }

  /** Without a listener this is the tap that launches the app: the first listener receives it. */
  triggerTap(message: PushMessage): void {
    if (this.tapListeners.size === 0) this.launchMessage = message;
    this.tapListeners.forEach((listener) => listener(message));
  }

  private async deliverRecordedSends(): Promise<void> {
    const { token } = this;
    if (!token) return;
    // While the server is unreachable nothing arrives, as on a phone.
    const response = await axios
      .get(`${config.apiBaseUrl}/dev/pushes`, { params: { token } })
      .catch(() => null);
    if (!response || token !== this.token) return;

    const { items } = recordedPushesSchema.parse(response.data);
    const newSends = items.slice(this.deliveredCount);
    this.deliveredCount += newSends.length;
    for (const { title, body, order_id, for_staff } of newSends) {
      this.triggerReceive({ title, body, orderId: order_id, isForStaff: for_staff });
    }
  }
}
