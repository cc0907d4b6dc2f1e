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
  photo: { label: 'Ảnh hàng gửi' },
  camera: {
    title: 'Máy ảnh',
    hint: 'Để các món nằm gọn trong khung, quay nhãn lên trên',
    shutter: 'Chụp',
    gallery: 'Chọn ảnh',
    galleryFailed: 'Chưa mở được ảnh này. Hãy chọn ảnh khác.',
    turnTorchOn: 'Bật đèn',
    turnTorchOff: 'Tắt đèn',
    allow: 'Cho phép máy ảnh',
    openSettings: 'Mở Cài đặt',
    permission: {
      title: 'Cần quyền dùng máy ảnh',
      message:
        'Gửi Xa dùng máy ảnh để nhận ra các món bạn gửi. Hãy bật quyền máy ảnh trong Cài đặt, hoặc chọn ảnh có sẵn.',
    },
    failed: {
      title: 'Máy ảnh chưa chụp được',
      message: 'Có thể ứng dụng khác đang dùng máy ảnh. Hãy thử lại, hoặc chọn ảnh có sẵn.',
    },
  },
  row: { untitled: 'Ảnh thùng hàng' },
} as const;
