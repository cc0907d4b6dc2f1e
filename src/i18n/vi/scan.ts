export const scan = {
  title: 'Quét hàng',
  destination: {
    label: 'Nước nhận',
    required: 'Hãy chọn nước nhận trước: mỗi nước một quy định.',
  },
  mode: { label: 'Cách kiểm tra', photo: 'Bằng ảnh', names: 'Gõ tên' },
  intro: {
    title: 'Một tấm ảnh,\nbiết cả thùng',
    message: 'AI nhận ra từng món rồi đối chiếu với quy định hải quan.',
    tips: { spread: 'Bày rời', labels: 'Rõ nhãn', light: 'Đủ sáng' },
  },
  actions: { takePhoto: 'Chụp ảnh', retake: 'Chụp lại', askAi: 'Hỏi AI', getQuote: 'Tính cước' },
  result: {
    title: 'Kết quả quét',
    partial: 'Mới nhận ra một phần',
    itemCount_one: '{{count}} món',
    itemCount_other: '{{count}} món',
  },
  summary: {
    prohibited: 'Có món phải bỏ ra',
    restricted: 'Có món cần xem kỹ',
    allowed: 'Các món này đều được gửi',
  },
  referenceOnly:
    'Chỉ mang tính tham khảo. Món nào không có ở đây là chưa được kiểm tra; hải quan nước nhận quyết định cuối cùng.',
  names: {
    label: 'Bạn định gửi những gì?',
    placeholder: 'Ví dụ: 2 hũ mắm tôm, sạc dự phòng, áo len',
    examples: {
      shrimpPaste: 'mắm tôm',
      powerBank: 'sạc dự phòng',
      coffee: 'cà phê',
      porkFloss: 'chà bông',
      sweater: 'áo len',
    },
    nextItemHint: 'Thêm dấu phẩy để gõ món tiếp theo.',
    addExample: 'Thêm {{name}}',
    empty: {
      title: 'Gõ đến đâu, biết đến đó',
      message: 'Ngăn cách các món bằng dấu phẩy. Gõ không dấu cũng được.',
    },
    noItems: {
      title: 'Chưa thấy tên món nào',
      message: 'Hãy gõ tên từng món, như “cà phê, áo len”.',
    },
    failed: 'Chưa kiểm tra được',
    clear: 'Kiểm tra thùng khác',
    question: 'Tôi muốn gửi đi {{country}}: {{goods}}. Cần lưu ý gì?',
  },
  history: {
    title: 'Lịch sử quét',
    recent: 'Quét gần đây',
    seeAll: 'Xem tất cả',
    unsent: 'Ảnh vừa rồi chưa tải lên được. Hãy bấm Xem lại để thử lần nữa.',
    openUnsent: 'Xem lại',
    empty: {
      title: 'Chưa có lần quét nào',
      message: 'Hãy chụp thùng hàng, kết quả sẽ được lưu ở đây.',
    },
  },
  status: {
    uploading: 'Đang tải ảnh lên…',
    analysing: 'Đang nhận diện…',
    failed: 'Chưa quét xong',
  },
  verdictCount: {
    prohibited_one: '{{count}} bị cấm',
    prohibited_other: '{{count}} bị cấm',
    restricted_one: '{{count}} hạn chế',
    restricted_other: '{{count}} hạn chế',
    allowed_one: '{{count}} được gửi',
    allowed_other: '{{count}} được gửi',
  },
  photo: { open: 'Xem ảnh lớn', label: 'Ảnh hàng gửi' },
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
        'Gửi Xa dùng máy ảnh để nhận ra các món bạn gửi. Hãy cho phép dùng máy ảnh, hoặc chọn ảnh có sẵn.',
    },
    failed: {
      title: 'Máy ảnh chưa chụp được',
      message: 'Có thể ứng dụng khác đang dùng máy ảnh. Hãy thử lại, hoặc chọn ảnh có sẵn.',
    },
  },
  row: { untitled: 'Ảnh thùng hàng' },
} as const;
