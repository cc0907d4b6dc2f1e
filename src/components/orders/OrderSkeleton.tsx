import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { MILESTONES } from '@/domain/orders/orderTimeline';
import { radii } from '@/theme/tokens';

/** Loading state in the shape of the hero, the timeline and the price. */
export function OrderSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={162} radius={radii.hero} />
      <Card className="gap-3">
        {MILESTONES.map((status, index) => (
          <View key={status} className="flex-row items-center gap-3">
            <Skeleton width={22} height={22} />
            <Skeleton width={index % 2 === 0 ? '38%' : '52%'} />
          </View>
        ))}
      </Card>
      <Card className="flex-row items-center justify-between">
        <Skeleton width="26%" />
        <Skeleton width="38%" height={22} />
      </Card>
    </SkeletonGroup>
  );
}
