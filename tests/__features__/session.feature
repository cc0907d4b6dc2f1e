Feature: Session and route guards

  Scenario: A signed-out user is sent to sign-in
    When I open "/orders" signed out
    Then I am on "/sign-in"

  Scenario: A user without a profile is sent to profile setup
    Given I have an account without a profile
    When I open "/"
    Then I am on "/profile-setup"

  Scenario: A link cannot skip profile setup
    Given I have an account without a profile
    When I open "/notifications"
    Then I am on "/profile-setup"

  Scenario: A deep link survives session restore
    Given I have an account
    When I open "/orders"
    Then I am on "/orders"

  Scenario Outline: A sender cannot open the consultants' area
    Given I have an account
    When I open "<url>"
    Then I am on "/"
    And I do not see "Xử lý"

    Examples:
      | url          |
      | /queue       |
      | /staff/rates |

  Scenario: A consultant can open the queue
    Given I am a consultant
    When I open "/queue"
    Then I am on "/queue"

  Scenario: A revoked session returns to sign-in
    Given I have an account
    And my session is revoked
    When I open "/"
    Then I am on "/sign-in"

  Scenario: A cold start without a network stays signed in
    Given I have an account
    When I open "/"
    And I turn on airplane mode
    And I restart the app on "/"
    Then I am on "/"
    And I see the Offline banner
