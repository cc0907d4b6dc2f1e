import type { Translation } from '../Translation';
import type { home as source } from '../vi/home';

export const home: Translation<typeof source> = {
  greeting: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  notifications: 'Notifications',
  unreadNotifications: 'Notifications, {{unreadCount}} unread',
  scan: {
    title: 'Can I send this?',
    message: 'Photograph your box and see at once what is prohibited.',
    action: 'Scan cargo',
  },
  tiles: { ask: 'Ask AI', quote: 'Get a quote', book: 'Book' },
  draft: { title: 'Continue your booking', step: 'Step {{stepNumber}} of {{stepCount}}' },
  recent: 'Recent orders',
  seeAll: 'See all',
  contact: 'Contact consultant',
  disclaimer:
    'Gửi Xa gives reference information and estimates. Logistics partners carry the goods.',
};
