Feature: The consultants' area

  Background:
    Given I am a consultant

  Scenario: The queue lists a new order before a later one that is in review
    Given a sender has an order
    And a sender has an order
    And a consultant has set the order to "reviewing"
    When I open "/queue"
    Then I see text containing "Đơn mới"
    And the first order in the queue is "Mới tạo"

  Scenario: A search by code finds the order with its verdict flag and waiting time
    Given a sender has an order of "sạc dự phòng"
    When I open "/queue"
    And I search for the order's code
    Then the queue lists only that order
    And I see text containing "1 món bị cấm"
    And I see text containing "Chờ 1 phút"

  Scenario: A count filters the queue by its status
    Given a sender has an order
    And a consultant has set the order to "customs"
    When I open "/queue"
    And I press the count of "Hải quan"
    Then the first order in the queue is "Hải quan"

  Scenario: A queued order opens read-only while offline
    Given a sender has an order of "áo len"
    When I open "/queue"
    And I search for the order's code
    Then the queue lists only that order
    When I turn on airplane mode
    And I press the order's card
    Then I see text containing "áo len"
    And there is no button "Chuyển sang “Đang duyệt”"

  Scenario: One save sets the status, the price and the note
    Given a sender has an order
    When I manage the order
    And I choose "Đã chốt"
    And I type "1.250.000" into "Giá đã chốt"
    And I type "Cân lại 2,4 kg" into "Ghi chú cho người gửi"
    And I press "Chuyển sang “Đã chốt”"
    Then the save is confirmed
    And the sender's last event is "confirmed" at 1250000 with the note "Cân lại 2,4 kg"

  Scenario: Saving a tracking number alone keeps the status
    Given a sender has an order
    And a consultant has set the order to "picked_up"
    When I manage the order
    And I type "JD0123" into "Mã vận đơn"
    And I press "Chỉ lưu, giữ nguyên trạng thái"
    Then the save is confirmed
    And the sender's order has the tracking number "JD0123"
    And the sender's order is "picked_up"

  Scenario: A negative confirmed price is a field error
    Given a sender has an order
    When I manage the order
    And I type "-850.000" into "Giá đã chốt"
    And I press "Chuyển sang “Đang duyệt”"
    Then I see text containing "Hãy nhập số tiền từ 0 đồng"
    And the sender's order is "submitted"

  Scenario: Cancelling needs a note
    Given a sender has an order
    And a consultant has set the order to "in_transit"
    When I manage the order
    And I press "Huỷ đơn"
    And I press "Huỷ đơn này"
    Then I see text containing "Hãy ghi lý do"
    When I type "Hàng bị trả về" into "Lý do huỷ"
    And I press "Huỷ đơn này"
    Then I see text containing "Đơn đã huỷ ngày"
    And the sender's order is "cancelled"

  Scenario: A live update keeps the typed text and fills the other fields
    Given a sender has an order
    When I manage the order
    And I type "Chiều nay lấy hàng" into "Ghi chú cho người gửi"
    And another consultant confirms the order at 850000
    Then the field "Giá đã chốt" holds "850.000"
    And the field "Ghi chú cho người gửi" holds "Chiều nay lấy hàng"

  Scenario: A status change that loses a race is explained and keeps the typed text
    Given a sender has an order
    When I manage the order
    And I type "Chiều nay lấy hàng" into "Ghi chú cho người gửi"
    And the app goes to the background
    And the sender cancels the order
    And I press "Chuyển sang “Đang duyệt”"
    Then I see text containing "có người vừa chuyển đơn sang “Đã huỷ”"
    And the field "Ghi chú cho người gửi" holds "Chiều nay lấy hàng"

  Scenario: Call opens the dialer with the sender's phone
    Given a sender has an order
    When I manage the order
    And I press "Gọi cho người gửi"
    Then the phone opens "tel:+84905550172"

  Scenario: The attached scan shows its items and photo
    Given a sender has an order with an attached scan
    When I manage the order
    Then I see text containing "Kết quả quét hàng"
    When I press "Xem ảnh lớn"
    Then the photo is open

  Scenario: A rate edit is previewed and changes a new quote
    Given the test destination has an air rate
    When I edit the air rate
    And I type "150.000" into "Giá mỗi kg"
    Then I see text containing "3.200.000"
    When I press "Lưu bảng giá"
    Then I see "Đã lưu bảng giá"
    And a new quote for 2 kg has the prices "500000"

  Scenario: A negative rate is a field error
    Given the test destination has an air rate
    When I edit the air rate
    And I type "-1" into "Phí cố định"
    And I press "Lưu bảng giá"
    Then I see text containing "Hãy nhập số tiền từ 0 đồng"

  Scenario: A transit minimum above the maximum is a field error
    Given the test destination has an air rate
    When I edit the air rate
    And I type "9" into "Nhanh nhất"
    And I press "Lưu bảng giá"
    Then I see text containing "Số ngày nhanh nhất đang lớn hơn chậm nhất"
    And the field "Nhanh nhất" holds "9"

  Scenario: A deleted rate is no longer quoted
    Given the test destination has an air rate
    When I edit the air rate
    And I press "Xoá bảng giá"
    And I press "Xoá"
    Then I see "Đã xoá bảng giá"
    And a new quote for 2 kg has the prices ""

  Scenario: A category rule edit changes a check and names its author
    When I open the rules of the test destination
    And I press the button containing "Quần áo"
    And I choose "Bị cấm"
    And I type "Tạm ngừng nhận" into "Tiếng Việt"
    And I type "Suspended" into "Tiếng Anh"
    And I press "Lưu quy định"
    Then the rule of "Quần áo" names me as its author
    And a check of "áo len" is "prohibited"

  Scenario: An item rule can be added and deleted
    When I open the rules of the test destination
    And I press "Thêm quy định cho món"
    And I type "ca phe" into "Tìm món"
    And I press the button containing "Cà phê rang"
    And I choose "Bị cấm"
    And I type "Tạm ngừng nhận" into "Tiếng Việt"
    And I type "Suspended" into "Tiếng Anh"
    And I press "Lưu quy định"
    Then I see "Đã lưu quy định"
    And a check of "cà phê rang" is "prohibited"
    When I type "ca phe" into "Tìm món, nhóm hàng"
    And I press the button containing "Cà phê rang"
    And I press "Xoá quy định"
    And I press "Xoá"
    Then I see "Đã xoá quy định"
    And a check of "cà phê rang" is "restricted"
