Feature: Orders

  Background:
    Given I have an account

  Scenario: Check 1: a new account sees "No orders yet" and a Book button
    When I open "/orders"
    Then I see "Chưa có đơn hàng nào"
    When I press "Tạo đơn"
    Then I am on "/booking"

  Scenario: Check 8: the sender cancels an order in review
    Given I have an order
    And a consultant has set the order to "reviewing"
    When I open the order
    And I press "Huỷ đơn"
    And I press "Huỷ đơn này"
    Then I see "Đã huỷ đơn"
    And the order's events are "submitted, reviewing, cancelled"

  Scenario: Check 9: an order in transit has no Cancel
    Given I have an order
    And a consultant has set the order to "in_transit"
    When I open the order
    Then the button "Liên hệ tư vấn viên" is enabled
    And I do not see "Huỷ đơn"

  Scenario: A cancellation that comes too late leads to a consultant
    Given I have an order
    And a consultant has set the order to "reviewing"
    When I open the order
    And I press "Huỷ đơn"
    And the app goes to the background
    And a consultant sets the order to "picked_up"
    And I press "Huỷ đơn này"
    Then I see the error "order_not_cancellable"
    And the order's events are "submitted, reviewing, picked_up"

  Scenario: A higher confirmed price is explained
    Given I have an order
    And a consultant has set the order to "reviewing"
    And a consultant raised its price by 120000 with the note "Thùng nặng hơn khai báo"
    When I open the order
    Then I see "Tăng 120.000 ₫"
    And I see "Cập nhật giá"
    And the note "Thùng nặng hơn khai báo" is in the timeline and beside the price

  Scenario: The tracking number can be copied
    Given I have an order
    And a consultant has set the order to "in_transit"
    And a consultant entered the tracking number "EE123456785VN"
    When I open the order
    And I press "Sao chép mã vận đơn"
    Then the clipboard holds "EE123456785VN"

  Scenario: The sender shares a tracking link
    Given I have an order
    And a consultant has set the order to "confirmed"
    When I open the order
    And I press "Chia sẻ và giấy tờ"
    And I press "Tạo liên kết"
    And I press "Gửi liên kết"
    Then the order's tracking link is shared

  Scenario: The sender revokes a tracking link
    Given I have an order
    And a consultant has set the order to "confirmed"
    When I open the order
    And I press "Chia sẻ và giấy tờ"
    And I press "Tạo liên kết"
    And I press "Thu hồi liên kết"
    And I press "Thu hồi"
    Then I see "Tạo liên kết"
    And the order has no tracking link

  Scenario: The sender prints the invoice and shares the labels
    Given I have an order
    And a consultant has set the order to "confirmed"
    When I open the order
    And I press "Chia sẻ và giấy tờ"
    And I press "In hoá đơn"
    And I press "Gửi PDF nhãn kiện"
    Then the invoice is printed and the labels are shared

  Scenario: A failure to print is shown
    Given I have an order
    And a consultant has set the order to "confirmed"
    When I open the order
    And printing fails
    And I press "Chia sẻ và giấy tờ"
    And I press "In hoá đơn"
    Then I see "Chưa tạo được giấy tờ. Hãy kiểm tra dung lượng máy rồi thử lại."

  Scenario: Another account's order is not found
    Given another account has an order
    When I open the order
    Then I see "Không tìm thấy đơn này"

  Scenario: A search without diacritics finds the receiver
    Given I have orders to "Đỗ Quốc Bảo, Lê Thu Hà"
    When I open "/orders"
    Then I see "Lê Thu Hà"
    When I type "quoc bao" into "Mã đơn, người nhận"
    Then I do not see "Lê Thu Hà"
    And I see "Đỗ Quốc Bảo"

  Scenario: Home lists the three latest orders from the cache
    Given I have orders to "Một, Hai, Ba, Bốn"
    When I open "/"
    Then I see "Bốn"
    When I turn on airplane mode
    And I restart the app on "/"
    Then I see "Hai"
    And I do not see "Một"

  Scenario: Home renders from the cache while no request is answered
    Given I have orders to "Lê Thu Hà"
    When I open "/"
    Then I see "Lê Thu Hà"
    When the network stops answering
    And I restart the app on "/"
    Then I see "Lê Thu Hà"
    And I do not see "Ngoại tuyến."

  Scenario: An order that was only seen in the list opens offline
    Given I have orders to "Lê Thu Hà"
    When I open "/orders"
    Then I see "Lê Thu Hà"
    When I turn on airplane mode
    And I restart the app on "/orders"
    And I press the button containing "Lê Thu Hà"
    Then I see "Đã tạo đơn"

  Scenario: A status chip filters the cached orders offline
    Given I have orders to "Lê Thu Hà"
    And I have an order
    And a consultant has set the order to "customs"
    When I open "/orders"
    Then I see "Lê Thu Hà"
    When I turn on airplane mode
    And I restart the app on "/orders"
    And I choose "Hải quan"
    Then I do not see "Lê Thu Hà"
    And I see "佐藤 花"

  Scenario: Home resumes a booking draft
    When I open "/"
    And I have a booking draft at the step "goods"
    Then I see "Bước 4 trên 5"
    When I press the button containing "Tiếp tục đơn đang tạo"
    Then I am on "/booking"

  Scenario: A list of 1,000 orders mounts only its visible rows
    When I open "/orders" with 1000 cached orders
    Then fewer than 20 orders are mounted

  Scenario: Typing in the search field re-renders no list
    When I open "/orders" with 1000 cached orders
    Then typing "UC-2701" does not render the list again
