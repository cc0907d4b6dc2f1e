export const quote = {
  title: 'Tính cước',
  calculate: 'Tính cước',
  form: {
    destination: 'Nước nhận',
    weight: 'Tổng cân nặng',
    packages: 'Số kiện',
    dimensions: 'Kích thước mỗi kiện, cm (nếu có)',
    incompleteDimensions: 'Hãy nhập đủ ba chiều, hoặc để trống cả ba.',
    length: 'Dài',
    width: 'Rộng',
    height: 'Cao',
  },
  prompt: {
    title: 'So giá ba dịch vụ',
    message: 'Nhập cân nặng rồi bấm Tính cước để xem giá và số ngày vận chuyển.',
  },
  options: 'Chọn dịch vụ',
  notAvailable: 'Chưa có dịch vụ',
  disclaimer: 'Tư vấn viên sẽ chốt giá sau khi cân hàng.',
  tag: {
    fastest: 'Nhanh nhất',
    cheapest: 'Rẻ nhất',
    balanced: 'Cân đối',
    heavy_goods: 'Hợp hàng nặng',
  },
  weightBasis: {
    actual: 'Cước tính theo cân nặng thực {{weight}}.',
    volumetric:
      'Thùng cồng kềnh nên cước tính theo {{weight}} quy đổi ({{mode}}); thùng nhỏ hơn sẽ rẻ hơn.',
    minimum: 'Cước {{mode}} tính tối thiểu {{weight}}.',
  },
  unserved: {
    title: 'Chưa có bảng giá đi {{country}}',
    message: 'Hãy chọn nước nhận khác, hoặc nhờ tư vấn viên báo giá riêng cho tuyến này.',
    action: 'Liên hệ tư vấn viên',
  },
} as const;
