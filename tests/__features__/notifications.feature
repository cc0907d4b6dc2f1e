Feature: Notifications and live updates

  Background:
    Given I have an account
    And I have an order

  Scenario: Check 10: a status change reaches the owner by push and in the timeline
    Given I am viewing the order
    And my phone is registered for pushes
    When a consultant sets the order to "customs" with the note "Đang chờ thông quan"
    Then my phone receives 1 push for the order
    And I see "Đang chờ thông quan"

  Scenario: Without push permission the timeline still changes
    Given I denied push permission
    And I am viewing the order
    When a consultant sets the order to "picked_up" with the note "Đã nhận 1 kiện"
    Then I see "Đã nhận 1 kiện"

  Scenario: Permission granted in the settings takes effect on return
    Given I denied push permission
    And I am viewing the inbox
    When I allow pushes in the settings and return
    Then my phone is registered for pushes

  Scenario: A change made in the background appears on return
    Given I denied push permission
    And I am viewing the order
    When the app goes to the background
    And a consultant sets the order to "in_transit" with the note "Đã lên máy bay"
    And the app returns to the foreground
    Then I see "Đã lên máy bay"

  Scenario: A notification that comes by push and by the stream shows one banner
    Given I am viewing the inbox
    And my phone is registered for pushes
    When a consultant sets the order to "reviewing" with the note "Đang xem đơn"
    Then my phone receives 1 push for the order
    And the inbox has 1 unread
    And one banner was shown

  Scenario: Tapping the banner opens the order
    Given I am viewing the inbox
    When a push for the order arrives and I tap its banner
    Then the order is open

  Scenario: Cold start: a tapped push opens its order once
    When I launch the app by tapping a push for the order
    Then the order is open
    When I go back
    Then I am on "/"

  Scenario: A consultant's push opens the staff screen
    Given I am a consultant
    When I launch the app by tapping a push for the order
    Then the order is open in the staff area

  Scenario: Opening an inbox entry marks only that entry as read
    Given a consultant has set the order to "reviewing" with the note "Đang xem đơn"
    And a consultant has set the order to "picked_up" with the note "Đã nhận 1 kiện"
    And I am viewing the inbox
    When I press the button containing "Đã nhận 1 kiện"
    Then the order is open
    When I go back
    Then the inbox has 1 unread

  Scenario: One button marks every entry as read
    Given a consultant has set the order to "reviewing" with the note "Đang xem đơn"
    And I am viewing the inbox
    When I press "Đánh dấu tất cả là đã đọc"
    Then no entry is unread

  Scenario: Shared phone: nothing of a consultant reaches the next user
    Given a consultant has used this phone and signed out
    When I sign in on the same phone
    And my phone is registered for pushes
    And another sender books
    And a consultant sets the order to "reviewing" with the note "Đang xem đơn"
    Then my phone receives 1 push for the order
    And the phone stores nothing of the consultant
