import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

const CARD_COUNT = 3;
const LINE_WIDTHS = ['55%', '40%', '70%', '25%', '45%'] as const;

/** Loading state in the shape of `SavedAddressCard`. */
export function SavedAddressListSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row gap-3">
            <Skeleton width={36} height={36} radius={18} />
            <View className="flex-1 gap-2.5">
              {LINE_WIDTHS.map((width) => (
                <Skeleton key={width} width={width} />
              ))}
            </View>
          </View>
          <Divider />
          <Skeleton height={44} radius={22} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
