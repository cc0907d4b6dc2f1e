import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

const QUESTION_WIDTHS = ['68%', '48%'] as const;

export function ChatSkeleton() {
  return (
    <SkeletonGroup className="pt-1.5">
      {QUESTION_WIDTHS.map((width) => (
        <View key={width} className="items-end gap-3">
          <Skeleton width={width} height={44} radius={18} />
          <View className="flex-row gap-1.5 self-stretch">
            <Skeleton width={34} height={26} />
            <Card className="flex-1 gap-3">
              <Skeleton width="90%" />
              <Skeleton width="76%" />
              <Skeleton width="42%" />
            </Card>
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
