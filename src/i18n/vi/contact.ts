export const contact = {
  title: 'Liên hệ tư vấn viên',
  introTitle: 'Bạn cần hỗ trợ?',
  introMessage: 'Hỏi tư vấn viên về hàng khó gửi, giá cước hay đơn đang đi.',
  orderIntroMessage: 'Hãy đọc mã đơn này khi gọi. E-mail đã ghi sẵn mã ở tiêu đề.',
  subject: 'Gửi Xa: cần tư vấn',
  orderSubject: 'Gửi Xa: hỏi về đơn {{orderCode}}',
  phone: {
    label: 'Điện thoại',
    action: 'Gọi ngay',
    copy: 'Sao chép số điện thoại',
    unavailable: 'Máy này không gọi được. Hãy sao chép số ở trên để gọi bằng cách khác.',
  },
  email: {
    label: 'E-mail',
    action: 'Gửi e-mail',
    copy: 'Sao chép e-mail',
    unavailable:
      'Máy này chưa có ứng dụng e-mail. Hãy sao chép địa chỉ ở trên để gửi bằng cách khác.',
  },
} as const;
