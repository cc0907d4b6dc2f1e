export const paperwork = {
  invoice: {
    title: 'Hoá đơn thương mại',
    hint: 'Khổ A4, bằng tiếng Anh, nộp cho hải quan',
    undeclaredHint: 'Đơn chưa có tờ khai: hãy điền tay số lượng và trị giá',
    print: 'In hoá đơn',
    share: 'Gửi PDF hoá đơn',
  },
  labels: {
    title: 'Nhãn kiện',
    hint_one: '{{count}} nhãn khổ 10 × 15 cm, có mã QR',
    hint_other: '{{count}} nhãn khổ 10 × 15 cm, có mã QR',
    print: 'In nhãn kiện',
    share: 'Gửi PDF nhãn kiện',
  },
  print: 'In',
  share: 'Gửi PDF',
  failed: 'Chưa tạo được giấy tờ. Hãy kiểm tra dung lượng máy rồi thử lại.',
} as const;
