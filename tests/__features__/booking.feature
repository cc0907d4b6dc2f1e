Feature: Quote and booking

  Background:
    Given I have an account

  Scenario: Check 2: a quote shows three VND prices, and air has the shortest transit
    When I open "/quote"
    And I choose the destination "Mỹ"
    And I type "5" into "Tổng cân nặng"
    And I press "Tính cước"
    Then the service cards read:
      | card                                                   |
      | Hàng không, 3.050.000 ₫, 3–5 ngày, 5 kg, Nhanh nhất    |
      | Chuyển phát, 2.500.000 ₫, 8–12 ngày, 5 kg, Rẻ nhất     |
      | Đường biển, 3.400.000 ₫, 45–60 ngày, 5 kg, Hợp hàng nặng |
    And I see text containing "Ước tính"

  Scenario: Check 3: a 2 kg box of 50×40×40 cm to Japan is priced at 16 kg by air
    When I open "/quote?destination=JP"
    And I type "2" into "Tổng cân nặng"
    And I type "50" into "Dài"
    And I type "40" into "Rộng"
    And I type "40" into "Cao"
    And I press "Tính cước"
    Then the service cards read:
      | card                                                 |
      | Hàng không, 3.490.000 ₫, 2–4 ngày, 16 kg, Nhanh nhất |
    And I see text containing "tính theo 16 kg quy đổi"

  Scenario Outline: A weight that cannot be priced gets a field error
    When I open "/quote?destination=JP"
    And I type "<weight>" into "Tổng cân nặng"
    And I press "Tính cước"
    Then I see text containing "<message>"
    And the field "Tổng cân nặng" holds "<weight>"

    Examples:
      | weight | message                  |
      | 1.000  | Số này có hai cách hiểu. |
      | 0,09   | Hãy nhập từ 0,1 trở lên. |

  Scenario: An edit removes the prices
    Given I have calculated a quote
    When I type "3" into "Tổng cân nặng"
    Then I do not see "Chọn dịch vụ"

  Scenario: A country without rates shows every service as not available
    When I open "/quote?destination=BT"
    And I type "2,5" into "Tổng cân nặng"
    And I press "Tính cước"
    Then I see "Chưa có bảng giá đi Bhutan"
    And every service is not available

  Scenario: Calculate is blocked offline
    When I open "/quote?destination=JP"
    And I turn on airplane mode
    Then I see the Offline banner
    And the button "Tính cước" is disabled

  Scenario: Check 7: Confirm creates the order, alerts staff and saves the address
    Given a consultant's phone is registered for pushes
    And I have calculated a quote
    When I choose the air service
    And I complete the address and service steps
    And I complete the contact step
    And I type "2 áo len" into "Mô tả hàng"
    And I press "Tiếp tục"
    And I press "Xác nhận tạo đơn"
    Then I see text containing "Đã tạo đơn UC-"
    And my only order opens as submitted
    And the consultant's phone gets one push for it
    When I go to "/addresses"
    Then I am on "/addresses"
    And I see text containing "Trần Minh Anh"

  Scenario: Check 11: Rebook on a saved address opens the quote step prefilled
    Given I have an order to a saved address
    When I open "/addresses"
    And I press the button containing "Đặt lại"
    Then I see text containing "Bước 2 trên 5"
    And I see text containing "Osaka, Nhật Bản"
    And the field "Tổng cân nặng" holds "2"
    And the air service is selected

  Scenario: Rebook on an order creates a copy with a fresh quote in two more taps
    Given I have an order to a saved address
    When I open the order
    And I press the button containing "Đặt lại"
    And I press "Xem lại đơn"
    And I press "Xác nhận tạo đơn"
    Then I have a copy of that order with another quote

  Scenario: Check 12: offline, an order opens from the cache and Confirm is blocked
    Given I have an order to a saved address
    And I am reviewing its Rebook
    When I turn on airplane mode
    And I restart the app on the order
    Then I see text containing "Umeda"
    When I go to "/booking"
    Then I see the Offline banner
    And the button "Xác nhận tạo đơn" is disabled

  Scenario: The address step shows the server's errors for its own fields only
    Given I have calculated a quote
    When I choose the air service
    And I type "Osaka" into "Thành phố hoặc mã bưu chính"
    And I type "1-2-3 Umeda" into "Số nhà, tên đường"
    And I type "12" into "Mã bưu chính"
    And I press "Tiếp tục"
    Then I see text containing "Hãy nhập mã bưu chính như"
    And I do not see text containing "Có mục chưa đúng"

  Scenario: A receiver's phone from another country is refused at the contact step
    Given I have calculated a quote
    When I choose the air service
    And I complete the address and service steps
    And I type "Trần Minh Anh" into "Tên người nhận"
    And I type "+84905550172" into "Số điện thoại người nhận"
    And I press "Tiếp tục"
    Then I see text containing "không phải số điện thoại ở Nhật Bản"

  Scenario: Typed text survives a restart
    When I open "/booking"
    And I type "1-2-3 Umeda" into "Số nhà, tên đường"
    And I restart the app on "/booking"
    Then the field "Số nhà, tên đường" holds "1-2-3 Umeda"

  Scenario: A draft is discarded only after a question
    When I open "/booking"
    And I type "1-2-3 Umeda" into "Số nhà, tên đường"
    And I press "Thoát tạo đơn"
    And I press "Bỏ bản nháp"
    And I restart the app on "/booking"
    Then the field "Số nhà, tên đường" holds ""

  Scenario Outline: A quote asks before it replaces a draft
    When I open "/booking"
    And I type "1-2-3 Umeda" into "Số nhà, tên đường"
    And I restart the app on "/quote?destination=JP"
    And I type "2" into "Tổng cân nặng"
    And I press "Tính cước"
    And I choose the air service
    And I press "<answer>"
    Then the field "Số nhà, tên đường" holds "<line>"

    Examples:
      | answer                   | line        |
      | Làm tiếp bản nháp        | 1-2-3 Umeda |
      | Bỏ bản nháp, tạo đơn mới |             |

  Scenario: A prohibited item of the description is repeated on the review
    Given I have an order to a saved address
    And I am reviewing its Rebook
    When I press "Sửa hàng gửi"
    And I type "áo len, sạc dự phòng" into "Mô tả hàng"
    And I press "Xem lại đơn"
    Then I see text containing "Bước 5 trên 5"
    And I see "Có 1 món bị cấm gửi đi Nhật Bản"

  Scenario: An attached scan fills the description, and its prohibited item is repeated on the review
    Given I have a finished scan
    And I have calculated a quote
    When I choose the air service
    And I complete the address and service steps
    And I complete the contact step
    And I attach the scan
    And I press "Tiếp tục"
    Then I see text containing "Có đính kèm lần quét"
    And I see "Có 1 món bị cấm gửi đi Nhật Bản"

  Scenario: Another destination drops the quote
    Given I have calculated a quote
    When I choose the air service
    And I choose the destination "Mỹ"
    And I type "San Jose" into "Thành phố hoặc mã bưu chính"
    And I type "120 Main St" into "Số nhà, tên đường"
    And I type "95112" into "Mã bưu chính"
    And I press "Tiếp tục"
    Then I see text containing "1.850.000 ₫"

  Scenario: Android's back button goes back one step
    Given I have an order to a saved address
    And I am reviewing its Rebook
    When I press the hardware back button
    Then I see text containing "Bước 4 trên 5"

  Scenario: A field that Confirm refuses opens its step
    Given I have an order to a saved address
    And I am reviewing its Rebook
    When I press "Sửa hàng gửi"
    And I type "12" into "Mã HS (không bắt buộc)"
    And I press "Xem lại đơn"
    And I press "Xác nhận tạo đơn"
    Then I see text containing "Mã HS chưa đúng"
    And I see text containing "Bước 4 trên 5"

  Scenario: A double tap on the way to the review creates no order
    Given I have an order to a saved address
    When I open the order
    And I press the button containing "Đặt lại"
    And I double-tap the button that opens the review
    Then the button "Xác nhận tạo đơn" is enabled
    And no new order is created

  Scenario: A double tap on Confirm creates one order
    Given I have an order to a saved address
    And I am reviewing its Rebook
    When I double-tap "Xác nhận tạo đơn"
    Then I have a copy of that order with another quote

  Scenario: Confirm after a lost response and a restart opens the same order
    Given I have an order to a saved address
    And I am reviewing its Rebook
    When I confirm and the response is lost
    And I restart the app on "/booking"
    And I press "Xác nhận tạo đơn"
    Then I have a copy of that order with another quote

  Scenario: Edits after a lost response are reported as not applied
    Given I have an order to a saved address
    And I am reviewing its Rebook
    When I confirm and the response is lost
    And I restart the app on "/booking"
    And I press "Sửa hàng gửi"
    And I type "Sách" into "Mô tả hàng"
    And I press "Xem lại đơn"
    And I press "Xác nhận tạo đơn"
    Then I see text containing "phần vừa sửa chưa được lưu"
    And I have a copy of that order with another quote

  Scenario Outline: A stale quote is renewed, and its price is shown before the order is created
    Given I have an order to a saved address
    And I am reviewing its Rebook
    And the draft's quote is <problem>
    When I press "Xác nhận tạo đơn"
    Then I see text containing "<message>"
    When I press "Xác nhận tạo đơn"
    Then I have a copy of that order with another quote

    Examples:
      | problem             | message                        |
      | gone                | Giá vẫn là 830.000 ₫       |
      | for another country | Giá mới là 830.000 ₫ (trước đó |
