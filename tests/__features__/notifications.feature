Feature: Notifications and live updates

  Scenario: Check 10: a status change reaches the owner by push and in the timeline
    Given I have an order
    And I am viewing the order
    And my phone is registered for pushes
    When staff set the order to "customs" with the note "Đang chờ thông quan"
    Then my phone receives 1 push for the order
    And the timeline shows the note "Đang chờ thông quan"

  Scenario: Without push permission the timeline still changes
    Given I have an order
    And I denied push permission
    And I am viewing the order
    When staff set the order to "picked_up" with the note "Đã nhận 1 kiện"
    Then the timeline shows the note "Đã nhận 1 kiện"

  Scenario: Permission granted in the settings takes effect on return
    Given I have an order
    And I denied push permission
    And I am viewing the inbox
    When I allow pushes in the settings and return
    Then my phone is registered for pushes

  Scenario: A change made in the background appears on return
    Given I have an order
    And I denied push permission
    And I am viewing the order
    When the app goes to the background
    And staff set the order to "in_transit" with the note "Đã lên máy bay"
    And the app returns to the foreground
    Then the timeline shows the note "Đã lên máy bay"

  Scenario: A notification that comes by push and by the stream shows one banner
    Given I have an order
    And I am viewing the inbox
    And my phone is registered for pushes
    When staff set the order to "reviewing" with the note "Đang xem đơn"
    Then my phone receives 1 push for the order
    And the inbox has 1 unread
    And one banner was shown

  Scenario: Tapping the banner opens the order
    Given I have an order
    And I am viewing the inbox
    When a push for the order arrives and I tap its banner
    Then the order is open

  Scenario: Cold start: a tapped push opens its order once
    Given I have an order
    When I launch the app by tapping a push for the order
    Then the order is open
    And Back leads Home

  Scenario: A consultant's push opens the staff screen
    Given I have an order
    When a consultant launches the app by tapping a push for the order
    Then the order is open in the staff area

  Scenario: Opening an inbox entry marks only that entry as read
    Given I have an order
    And staff set the order to "reviewing" with the note "Đang xem đơn"
    And staff set the order to "picked_up" with the note "Đã nhận 1 kiện"
    And I am viewing the inbox
    When I open the entry "Đã nhận 1 kiện"
    Then the order is open
    When I go back
    Then the inbox has 1 unread

  Scenario: Marking everything as read
    Given I have an order
    And staff set the order to "reviewing" with the note "Đang xem đơn"
    And I am viewing the inbox
    When I mark everything as read
    Then no entry is unread

  Scenario: Shared phone: nothing of a consultant reaches the next user
    Given I have an order
    And a consultant has used this phone and signed out
    When I sign in on the same phone
    And my phone is registered for pushes
    And another sender books
    And staff set the order to "reviewing" with the note "Đang xem đơn"
    Then my phone receives 1 push for the order
    And the phone stores nothing of the consultant

  Scenario: A link cannot skip Profile setup
    When a user without a profile opens the inbox by a link
    Then Profile setup is open
