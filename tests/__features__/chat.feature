Feature: Chat with the assistant

  Background:
    Given I have an account

  Scenario: Check 6: a question with an image gets a Vietnamese reply, and the chat is kept
    Given I have opened a new chat
    When I attach 1 of my photos
    And I send "Cà phê này gửi đi Mỹ được không?"
    Then the sample reply arrives, for reference only
    When I restart the app on "/chats"
    And I press "Cà phê này gửi đi Mỹ được không?"
    Then the chat has 1 image

  Scenario: Retrying a failed reply duplicates nothing
    Given I have opened a new chat
    When I send "Gửi trà đi Nhật #fail"
    And I press "Thử lại"
    Then the sample reply arrives, for reference only
    And the server holds one question and one reply

  Scenario: An unsent message keeps its text and image after a restart
    Given I have opened a new chat
    When I attach 1 of my photos
    And the network drops as I send "Gửi áo dài đi Úc"
    And I restart the app on "/chats"
    And I press "Gửi áo dài đi Úc"
    And I press "Thử lại"
    Then the sample reply arrives, for reference only
    And the chat has 1 image
    And the server holds one question and one reply

  Scenario: A message takes at most three images
    Given I have opened a new chat
    When I attach 4 of my photos
    Then the draft has 3 images
    And the button "Đính kèm ảnh" is disabled

  Scenario: A message of 2,000 decomposed letters is accepted
    Given I have opened a new chat
    When I type 2000 decomposed letters
    And I press "Gửi"
    Then the sample reply arrives, for reference only

  Scenario: A message of 2,001 letters cannot be sent
    Given I have opened a new chat
    When I type 2001 decomposed letters
    Then I see "2.001/2.000"
    And the button "Gửi" is disabled

  Scenario: A chat about a scan suggests a question and books with that scan
    Given I have a finished scan
    And I have opened a new chat about the scan
    When I press "Cước đi Nhật Bản khoảng bao nhiêu?"
    Then the sample reply arrives, for reference only
    When I press "Tạo đơn"
    Then Booking opens with a quote for Japan and the scan

  Scenario: A chat seen only in the list opens offline, read-only
    Given I asked "Gửi giày đi Đức" on another phone
    And I have seen the chats list
    When I turn on airplane mode
    And I restart the app on "/chats"
    And I press "Gửi giày đi Đức"
    And I type 5 decomposed letters
    Then the sample reply arrives, for reference only
    And I see the Offline banner
    And the button "Gửi" is disabled

  Scenario: Deleting a chat asks first
    Given I asked "Gửi giày đi Đức" on another phone
    And I have seen the chats list
    When I swipe to delete "Gửi giày đi Đức"
    And I press "Xoá cuộc trò chuyện"
    Then I see "Chưa có cuộc trò chuyện nào"
    And the server holds no chat
