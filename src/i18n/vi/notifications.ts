export const notifications = {
  title: 'Thông báo',
  channelName: 'Cập nhật đơn hàng',
  unread: 'Chưa đọc',
  unreadTotal: '{{total}} chưa đọc',
  markAllRead: 'Đánh dấu tất cả là đã đọc',
  empty: {
    title: 'Chưa có thông báo',
    message: 'Khi đơn hàng đổi trạng thái hoặc được chốt giá, bạn sẽ thấy ở đây.',
    action: 'Xem đơn hàng',
  },
} as const;
