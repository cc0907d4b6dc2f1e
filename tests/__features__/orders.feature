Feature: Orders

  Background:
    Given I have an account

  Scenario: Check 1: a new account sees "No orders yet" and a Book button
    When I open "/orders"
    Then I see "Chưa có đơn hàng nào"
    When I press "Tạo đơn"
    Then I am on "/booking"

  Scenario: Check 8: the sender cancels an order in review
    Given I have an order in "reviewing"
    When I open the order
    And I press "Huỷ đơn"
    And I press "Huỷ đơn này"
    Then I see "Đã huỷ đơn"
    And the order's events are "submitted, reviewing, cancelled"

  Scenario: Check 9: an order in transit has no Cancel
    Given I have an order in "in_transit"
    When I open the order
    Then I see "Liên hệ tư vấn viên"
    And I do not see "Huỷ đơn"

  Scenario: A cancellation that comes too late leads to a consultant
    Given I have an order in "reviewing"
    When I open the order
    And I press "Huỷ đơn"
    And I confirm the cancellation just after a consultant sets "picked_up"
    Then I see "Bạn không tự huỷ đơn này được nữa. Hãy liên hệ tư vấn viên."
    And the order's events are "submitted, reviewing, picked_up"

  Scenario: A higher confirmed price is explained
    Given I have an order in "reviewing"
    And a consultant raised its price by 120000 with the note "Thùng nặng hơn khai báo"
    When I open the order
    Then I see "Tăng 120.000 ₫"
    And I see "Cập nhật giá"
    And the note "Thùng nặng hơn khai báo" is in the timeline and beside the price

  Scenario: The tracking number can be copied
    Given I have an order in "in_transit"
    And a consultant entered the tracking number "EE123456785VN"
    When I open the order
    And I press "Sao chép mã vận đơn"
    Then "EE123456785VN" is on the clipboard

  Scenario: The sender shares a tracking link
    Given I have an order in "confirmed"
    When I open the order
    And I press "Chia sẻ và giấy tờ"
    And I press "Tạo liên kết"
    And I press "Gửi liên kết"
    Then the order's tracking link is shared

  Scenario: The sender revokes a tracking link
    Given I have an order in "confirmed"
    When I open the order
    And I press "Chia sẻ và giấy tờ"
    And I press "Tạo liên kết"
    And I press "Thu hồi liên kết"
    And I press "Thu hồi"
    Then I see "Tạo liên kết"
    And the order has no tracking link

  Scenario: The sender prints the invoice and shares the labels
    Given I have an order in "confirmed"
    When I open the order
    And I press "Chia sẻ và giấy tờ"
    And I press "In hoá đơn"
    And I press "Gửi PDF nhãn kiện"
    Then the invoice is printed and the labels are shared

  Scenario: A failure to print is shown
    Given I have an order in "confirmed"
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
    When I search for "quoc bao"
    Then I do not see "Lê Thu Hà"
    And I see "Đỗ Quốc Bảo"

  Scenario: Home lists the three latest orders from the cache
    Given I have orders to "Một, Hai, Ba, Bốn"
    When I open "/"
    Then I see "Bốn"
    When I restart the app on "/" in airplane mode
    Then I see "Hai"
    And I do not see "Một"

  Scenario: An order that was only seen in the list opens offline
    Given I have orders to "Lê Thu Hà"
    When I open "/orders"
    Then I see "Lê Thu Hà"
    When I restart the app on "/orders" in airplane mode
    And I press the order to "Lê Thu Hà"
    Then I see "Đã tạo đơn"

  Scenario: A status chip filters the cached orders offline
    Given I have orders to "Lê Thu Hà"
    And I have an order in "customs"
    When I open "/orders"
    Then I see "Lê Thu Hà"
    When I restart the app on "/orders" in airplane mode
    And I choose the status "Hải quan"
    Then I do not see "Lê Thu Hà"
    And I see "佐藤 花"

  Scenario: Home resumes a booking draft
    When I open "/"
    And I have a booking draft at the step "goods"
    Then I see "Bước 4 trên 5"
    When I press the draft
    Then I am on "/booking"

  Scenario: A list of 1,000 orders mounts only its visible rows
    When I open "/orders" with 1000 cached orders
    Then fewer than 20 orders are mounted

  Scenario: Typing in the search field re-renders no list
    When I open "/orders" with 1000 cached orders
    Then typing "UC-2701" does not render the list again
