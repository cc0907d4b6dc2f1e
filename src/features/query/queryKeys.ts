/** The first element of a resource's query keys. Invalidating it refetches the whole resource. */
export const queryKeys = {
  addresses: 'addresses',
  chats: 'chats',
  notifications: 'notifications',
  orders: 'orders',
  staffOrders: 'staff-orders',
} as const;
