Feature: Session and route guards

  Scenario: A signed-out user is sent to sign-in
    When I open "/orders" signed out
    Then I am on "/sign-in"

  Scenario: A user without a profile is sent to profile setup
    Given I have an account without a profile
    When I open "/"
    Then I am on "/profile-setup"

  Scenario: A deep link survives session restore
    Given I have an account
    When I open "/orders"
    Then I am on "/orders"

  Scenario: A sender cannot open the queue
    Given I have an account
    When I open "/queue"
    Then I am on "/"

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
    And I restart the app in airplane mode
    Then I am on "/"
    And I see the Offline banner
