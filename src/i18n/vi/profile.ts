export const profile = {
  role: {
    sender: 'Người gửi',
    staff: 'Tư vấn viên',
  },
  noAddress: 'Chưa có địa chỉ gửi mặc định',
  version: 'Gửi Xa · Phiên bản {{version}}',
  sections: {
    signIn: 'Đăng nhập và bảo mật',
    app: 'Ứng dụng',
  },
  links: {
    addresses: 'Địa chỉ đã lưu',
    scans: 'Lịch sử quét',
  },
  setup: {
    title: 'Thông tin của bạn',
    introTitle: 'Chào mừng bạn!',
    introMessage: 'Điền một lần, Gửi Xa sẽ tự điền phần người gửi cho mọi đơn.',
    submit: 'Lưu và bắt đầu',
  },
  form: {
    fullName: 'Họ và tên',
    phone: 'Số điện thoại',
    phoneHint: 'Tư vấn viên gọi số này khi cần hỏi về đơn.',
    invalidPhone: 'Hãy nhập số điện thoại Việt Nam, ví dụ 090 123 4567.',
    company: 'Tên shop hoặc công ty',
    optional: 'Không bắt buộc',
    address: 'Địa chỉ gửi mặc định',
    addressHint: 'Điền sẵn nơi lấy hàng khi tạo đơn.',
  },
  edit: {
    title: 'Sửa thông tin',
    note: 'Thay đổi chỉ áp dụng cho đơn mới. Đơn đã tạo vẫn giữ thông tin cũ.',
    saved: 'Đã lưu thông tin',
  },
  verification: {
    title: 'Xác nhận e-mail',
    message: 'E-mail của bạn chưa được xác nhận.',
    action: 'Nhập mã',
    done: 'Đã xác nhận e-mail',
  },
  email: {
    title: 'Đổi e-mail',
    introTitle: 'Dùng e-mail khác',
    introMessage: 'Bạn sẽ nhận mã 6 số ở e-mail mới. Đơn hàng và địa chỉ của bạn vẫn giữ nguyên.',
    label: 'E-mail mới',
    saved: 'Đã đổi e-mail',
  },
  password: {
    change: 'Đổi mật khẩu',
    set: 'Đặt mật khẩu',
    none: 'Bạn đang đăng nhập bằng mã qua e-mail',
    message: 'Sau khi lưu, tài khoản sẽ được đăng xuất khỏi các máy khác.',
  },
  language: {
    title: 'Ngôn ngữ',
    hint: 'Dùng cho ứng dụng, thông báo và e-mail',
  },
  push: {
    denied: 'Thông báo đang tắt. Bạn vẫn xem được cập nhật trong từng đơn hàng.',
    openSettings: 'Mở Cài đặt',
  },
  signOut: {
    action: 'Đăng xuất',
    title: 'Đăng xuất khỏi máy này?',
    message: 'Đơn hàng vẫn còn trong tài khoản. Đơn đang tạo dở trên máy này sẽ bị xoá.',
    confirm: 'Đăng xuất ngay',
  },
  deletion: {
    action: 'Xoá tài khoản',
    title: 'Xoá tài khoản?',
    message: 'Đã xoá thì không khôi phục được.',
    ordersTitle: 'Đơn chưa giao sẽ bị huỷ',
    ordersMessage: 'Kể cả đơn đang trên đường. Gửi Xa sẽ báo cho tư vấn viên.',
    dataTitle: 'Mọi dữ liệu sẽ bị xoá',
    dataMessage: 'Thông tin, đơn hàng, địa chỉ, ảnh quét hàng và các cuộc trò chuyện.',
    confirm: 'Xoá vĩnh viễn',
    cancel: 'Giữ tài khoản',
    done: 'Đã xoá tài khoản',
  },
  licences: {
    title: 'Giấy phép và nguồn dữ liệu',
    customs: {
      title: 'Quy định hải quan',
      message:
        'Do AI tổng hợp, chưa được đại lý hải quan rà soát và chỉ mang tính tham khảo. Quy định nào có nguồn đều ghi rõ cơ quan ban hành.',
    },
    places: {
      title: 'Thành phố và mã bưu chính',
      message:
        'Có dùng dữ liệu từ các nguồn sau, đã được lọc và chỉnh sửa. Tên tiếng Việt của các địa danh do AI bổ sung.',
    },
    design: {
      title: 'Chữ và hình',
      message: 'Phông chữ, biểu tượng, cờ và tên các nước.',
    },
    libraries: {
      title: 'Phần mềm nguồn mở',
      message: 'Các thư viện chính làm nên ứng dụng.',
    },
  },
} as const;
