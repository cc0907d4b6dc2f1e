import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

const CARD_COUNT = 4;

/** Loading state in the shape of `OrderSummary`. */
export function OrderSummarySkeleton() {
  return (
    <View className="flex-row items-center gap-3">
      <Skeleton width={36} height={36} radius={18} />
      <View className="flex-1 gap-2.5">
        <Skeleton width="55%" />
        <Skeleton width="80%" />
      </View>
      <Skeleton width={64} height={22} />
    </View>
  );
}

/** Loading state in the shape of `OrderCard`. */
export function OrderListSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} className="gap-4">
          <OrderSummarySkeleton />
          <Skeleton height={4} />
          <View className="flex-row justify-between">
            <Skeleton width="34%" />
            <Skeleton width="26%" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
