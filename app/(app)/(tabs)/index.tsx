import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Headset from 'lucide-react-native/icons/headset';
import { useTranslation } from 'react-i18next';

import { ActionTiles } from '@/components/home/ActionTiles';
import { DraftCard } from '@/components/home/DraftCard';
import { RecentOrders } from '@/components/home/RecentOrders';
import { ScanHero } from '@/components/home/ScanHero';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { getGivenName } from '@/domain/account/givenName';
import { getDayPeriod } from '@/domain/dayPeriod';
import { openBooking } from '@/features/booking/startBooking';
import { openNewChat } from '@/features/chat/openNewChat';
import { useUnreadCount } from '@/features/notifications/inbox';
import { openOrder } from '@/features/orders/orderNavigation';
import { useOrderList } from '@/features/orders/useOrderList';
import { useCurrentUser } from '@/features/session/session';

export default function HomeScreen() {
  const { t } = useTranslation('home');
  const user = useCurrentUser();
  const unreadCount = useUnreadCount();
  const { query, orders } = useOrderList();

  return (
    <Screen
      overline={t(`greeting.${getDayPeriod(new Date().getHours())}`)}
      title={getGivenName(user.full_name)}
      onRefresh={query.refetch}
      actions={
        <IconButton
          icon={Bell}
          label={unreadCount > 0 ? t('unreadNotifications', { unreadCount }) : t('notifications')}
          hasBadge={unreadCount > 0}
          onPress={() => router.navigate('/notifications')}
        />
      }
    >
      <ScanHero onScan={() => router.navigate('/scan')} />
      <ActionTiles
        onAsk={openNewChat}
        onQuote={() => router.navigate('/quote')}
        onBook={openBooking}
      />
      <DraftCard onResume={openBooking} />
      <RecentOrders
        query={query}
        orders={orders}
        onOpen={openOrder}
        onSeeAll={() => router.navigate('/orders')}
        onBook={openBooking}
      />
      <Button
        variant="secondary"
        icon={Headset}
        label={t('contact')}
        onPress={() => router.navigate('/contact')}
      />
      <Text variant="caption" color="textMuted" className="px-4 text-center">
        {t('disclaimer')}
      </Text>
    </Screen>
  );
}
