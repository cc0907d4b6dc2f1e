import type { Translation } from '../Translation';
import type { notifications as source } from '../vi/notifications';

export const notifications: Translation<typeof source> = {
  title: 'Notifications',
  channelName: 'Order updates',
  unread: 'Unread',
  unreadTotal: '{{total}} unread',
  markAllRead: 'Mark all as read',
  empty: {
    title: 'No notifications yet',
    message: 'When an order changes status or its price is confirmed, you will see it here.',
    action: 'View orders',
  },
};
