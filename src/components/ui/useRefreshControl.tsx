import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { usePalette } from '@/theme/usePalette';

/** Returns a pull-to-refresh control that spins for the user's pull, not for background fetches. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={palette.primary}
      colors={[palette.primary]}
      progressBackgroundColor={palette.surface}
    />
  );
}
