Feature: Scan cargo

  Background:
    Given I have an account

  Scenario: Check 4: a lithium battery pack for Japan is flagged and raises the red banner
    When I open "/scan"
    And I choose the destination "Nhật Bản"
    And I take a photo
    Then the item "Sạc dự phòng" is "Bị cấm"
    And I see "Có 1 món bị cấm gửi đi Nhật Bản"
    And I see text containing "Chỉ mang tính tham khảo"

  Scenario: Check 5: without the camera permission, Scan cargo offers the gallery and the settings
    Given the camera permission is denied
    When I open "/scan"
    Then I see "Cần quyền dùng máy ảnh"
    And the button "Chọn ảnh" is enabled
    When I press "Mở Cài đặt"
    Then the system settings open

  Scenario: The camera is offered again on return from the settings
    Given the camera permission is denied
    When I open "/scan"
    And I grant the camera permission in the settings
    Then the button "Chụp ảnh" is enabled

  Scenario: A gallery photo is scanned without the camera permission
    Given the camera permission is denied
    When I open "/scan?destination=JP"
    And I press "Chọn ảnh"
    Then the item "Sạc dự phòng" is "Bị cấm"

  Scenario: A dismissed camera prompt is shown again
    Given I dismissed the camera prompt, and will allow the next one
    When I open "/scan"
    And I press "Mở Cài đặt"
    Then the button "Chụp ảnh" is enabled

  Scenario: The shutter waits for the camera
    Given the camera is slow to start
    When I open "/scan?destination=JP"
    And I press "Chụp ảnh"
    Then the button "Chụp" is disabled

  Scenario: A failed capture can be repeated
    Given the first capture will fail
    When I open "/scan?destination=JP"
    And I take a photo
    Then I see "Máy ảnh chưa chụp được"
    When I press "Thử lại"
    And I press "Chụp"
    Then the item "Sạc dự phòng" is "Bị cấm"

  Scenario: The destination is required
    When I open "/scan"
    And I press "Chụp ảnh"
    Then I see text containing "Hãy chọn nước nhận trước"

  Scenario: The last destination survives a restart
    When I open "/scan"
    And I choose the destination "Nhật Bản"
    And I restart the app on "/scan"
    Then the button "Nước nhận: Nhật Bản" is enabled

  Scenario: A cut-off scan offers no quote until Retry completes the same scan
    When I open "/scan?destination=AQ"
    And I take a photo
    Then I see "Chưa quét xong"
    And there is no button "Tính cước"
    When I press "Thử lại"
    Then the button "Tính cước" is enabled
    And the server holds one finished scan

  Scenario: A new photo replaces a failed scan
    Given I have a failed scan
    When I open the scan
    And I press "Chụp lại"
    And I press "Chụp"
    Then I see text containing "Đang nhận diện"

  Scenario: A past scan leads to a quote for its destination
    Given I have a finished scan
    When I open "/scan/history"
    And I press the button containing "Sạc dự phòng"
    And I press "Tính cước"
    Then the quote has that scan and its destination

  Scenario: Ask AI opens a chat about the scan
    Given I have a finished scan
    When I open the scan
    And I press "Hỏi AI"
    Then a new chat has that scan

  Scenario: Scanning is blocked offline
    When I open "/scan?destination=JP"
    And I turn on airplane mode
    Then I see the Offline banner
    And the button "Chụp ảnh" is disabled
    And the button "Chọn ảnh" is disabled

  Scenario: Typed items get verdicts, and an unknown one is restricted
    When I open "/scan?destination=JP"
    And I type the items "sac du phong, áo len, zxqw"
    Then the item "Sac du phong" is "Bị cấm"
    And the item "Áo len" is "Được gửi"
    And the item "Zxqw" is "Hạn chế"
    And I see "Có 1 món bị cấm gửi đi Nhật Bản"

  Scenario: A suggestion completes the item being typed, and the quote receives the list
    When I open "/scan?destination=JP"
    And I type the items "áo len, 2 hũ mam to"
    And I press "mắm tôm"
    And I press "Tính cước"
    Then the quote has the goods "áo len, 2 hũ mắm tôm"

  Scenario: A list over the limit is refused and kept
    When I open "/scan?destination=JP"
    And I type a list of 1001 characters
    Then I see text containing "1001/1000"
    And the button "Tính cước" is disabled
