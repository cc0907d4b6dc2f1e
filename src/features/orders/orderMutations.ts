import { useMutation } from '@tanstack/react-query';

import { cancelOrder, createTrackingLink, type Order, revokeTrackingLink } from '@/api/generated';
import { queryClient } from '@/features/query/queryClient';
import { queryKeys } from '@/features/query/queryKeys';

import { cacheOrder } from './orderQueries';

/** It refetches after a failure too: a refusal means that the cached order is out of date. */
function useOrderMutation(changeOrder: () => Promise<Order>) {
  return useMutation({
    mutationFn: changeOrder,
    onSuccess: cacheOrder,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: [queryKeys.orders] }),
  });
}

export function useCancelOrder({ id }: Order) {
  return useOrderMutation(async () => (await cancelOrder({ path: { id } })).data);
}

export function useCreateTrackingLink({ id }: Order) {
  return useOrderMutation(async () => (await createTrackingLink({ path: { id } })).data);
}

export function useRevokeTrackingLink(order: Order) {
  return useOrderMutation(async () => {
    await revokeTrackingLink({ path: { id: order.id } });
    return { ...order, tracking_url: undefined };
  });
}
