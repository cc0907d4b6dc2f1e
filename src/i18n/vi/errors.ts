export const errors = {
  offline: 'Không kết nối được. Hãy kiểm tra mạng rồi thử lại.',
  timeout: 'Chờ lâu quá mà chưa có phản hồi. Hãy thử lại.',
  invalid_response: 'Ứng dụng chưa đọc được dữ liệu. Hãy thử lại hoặc cập nhật ứng dụng.',
  unknown: 'Có trục trặc. Hãy thử lại sau ít phút.',
  required: 'Hãy điền mục này.',
  invalid: 'Thông tin chưa đúng. Hãy kiểm tra lại.',
  too_long: 'Nội dung dài quá. Hãy viết ngắn lại.',
  too_short: 'Nội dung ngắn quá. Hãy nhập thêm.',
  out_of_range: 'Số này nằm ngoài mức cho phép. Hãy kiểm tra lại.',
  invalid_number: 'Số chưa đúng. Hãy kiểm tra chữ số, dấu chấm và dấu phẩy.',
  ambiguous_number: 'Số này dễ hiểu nhầm: 1.000 là 1 hay 1000? Hãy nhập như 1, 1,5 hoặc 1000.',
} as const;
