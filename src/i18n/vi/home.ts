export const home = {
  greeting: { morning: 'Chào buổi sáng', afternoon: 'Chào buổi chiều', evening: 'Chào buổi tối' },
  notifications: 'Thông báo',
  unreadNotifications: 'Thông báo, {{unreadCount}} chưa đọc',
  scan: {
    title: 'Gửi được không?',
    message: 'Chụp ảnh thùng hàng, biết ngay món nào bị cấm.',
    action: 'Quét hàng',
  },
  tiles: { ask: 'Hỏi AI', quote: 'Tính cước', book: 'Tạo đơn' },
  draft: { title: 'Tiếp tục đơn đang tạo', step: 'Bước {{stepNumber}} trên {{stepCount}}' },
  recent: 'Đơn gần đây',
  seeAll: 'Xem tất cả',
  contact: 'Liên hệ tư vấn viên',
  disclaimer:
    'Gửi Xa cung cấp thông tin tham khảo và giá ước tính. Hàng do đối tác của Gửi Xa vận chuyển.',
} as const;
