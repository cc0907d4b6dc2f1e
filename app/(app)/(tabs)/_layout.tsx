import { Tabs } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Package from 'lucide-react-native/icons/package';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import type { ColorValue } from 'react-native';

import { TabBar } from '@/components/ui/TabBar';
import { useCurrentUser } from '@/features/session/session';

function getTabOptions(title: string, Icon: LucideIcon) {
  return {
    title,
    tabBarIcon: ({ color, size }: { color: ColorValue; size: number }) => (
      <Icon color={color} size={size} />
    ),
  };
}

export default function TabsLayout() {
  const { t } = useTranslation();
  const { role } = useCurrentUser();

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" options={getTabOptions(t('tabs.home'), House)} />
      <Tabs.Screen name="orders" options={getTabOptions(t('tabs.orders'), Package)} />
      <Tabs.Screen name="chats" options={getTabOptions(t('tabs.chats'), MessageCircle)} />
      <Tabs.Protected guard={role === 'staff'}>
        <Tabs.Screen name="queue" options={getTabOptions(t('tabs.queue'), Inbox)} />
      </Tabs.Protected>
      <Tabs.Screen name="profile" options={getTabOptions(t('tabs.profile'), User)} />
    </Tabs>
  );
}
