export const scan = {
  status: { analysing: 'Đang nhận diện…', failed: 'Chưa quét xong' },
  verdictCount: {
    prohibited_one: '{{count}} món bị cấm',
    prohibited_other: '{{count}} món bị cấm',
    restricted_one: '{{count}} món hạn chế',
    restricted_other: '{{count}} món hạn chế',
    allowed_one: '{{count}} món được gửi',
    allowed_other: '{{count}} món được gửi',
  },
  row: { untitled: 'Ảnh thùng hàng' },
} as const;
