import type { PushMessage } from '@/device/services';

export type Channel = 'push' | 'stream';

const MAX_UNPAIRED_COUNT = 100;

/**
 * A notification arrives by push, by the event stream or by both, and a push has no id. The
 * returned function is false for the second copy. Equal messages on one channel are distinct.
 */
export function createDuplicateFilter(): (message: PushMessage, channel: Channel) => boolean {
  let unpairedArrivals: { key: string; channel: Channel }[] = [];

  return ({ orderId, title, body }, channel) => {
    const key = JSON.stringify([orderId, title, body]);
    const firstCopy = unpairedArrivals.find(
      (arrival) => arrival.key === key && arrival.channel !== channel,
    );
    unpairedArrivals = firstCopy
      ? unpairedArrivals.filter((arrival) => arrival !== firstCopy)
      : [...unpairedArrivals, { key, channel }].slice(-MAX_UNPAIRED_COUNT);
    return !firstCopy;
  };
}
