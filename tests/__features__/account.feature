Feature: Account

  Scenario: A new user signs up and sets up a profile without verifying the e-mail
    Given I have no account
    When I open "/" signed out
    And I press "Đăng ký"
    And I enter my e-mail and password
    And I press "Tạo tài khoản"
    And I type "Ngọc Lan" into "Họ và tên"
    And I type "(090) 555-0172" into "Số điện thoại"
    And I press "Lưu và bắt đầu"
    Then I am on "/"
    And I see "Ngọc Lan"

  Scenario: A session from a pasted e-mail with invisible characters survives a restart
    Given I have an account
    When I open "/" signed out
    And I paste my e-mail with invisible characters
    And I type my password into "Mật khẩu"
    And I press "Đăng nhập"
    Then I am on "/"
    When I restart the app on "/"
    Then I see "Mỹ Duyên"

  Scenario: A wrong password is reported and the form keeps its input
    Given I have an account
    When I open "/" signed out
    And I type my e-mail into "E-mail"
    And I type "sai mật khẩu" into "Mật khẩu"
    And I press "Đăng nhập"
    Then I see the error "invalid_credentials"
    And the field "E-mail" holds my e-mail

  Scenario: Signing up with a taken e-mail carries it back to sign-in
    Given I have an account
    When I open "/sign-up" signed out
    And I enter my e-mail and password
    And I press "Tạo tài khoản"
    Then I see the error "email_taken"
    When I press "Đăng nhập"
    Then I am on "/sign-in"
    And the field "E-mail" holds my e-mail

  Scenario: The language can be changed before signing in
    When I open "/" signed out
    And I press "English"
    Then I see "Forgot password?"

  Scenario: A pasted code with invisible characters signs a new user up
    Given I have no account
    When I request a code with "Nhận mã qua e-mail"
    And I paste the mailed code with invisible characters
    Then I am on "/profile-setup"

  Scenario: A wrong code is reported and the right one still works
    Given I have no account
    When I request a code with "Nhận mã qua e-mail"
    And I enter a wrong code
    Then I see the error "invalid_code"
    When I enter the mailed code
    Then I am on "/profile-setup"

  Scenario: An expired code is replaced after the countdown
    Given I have no account
    When I request a code with "Nhận mã qua e-mail"
    Then I see the resend countdown
    When the code's attempts are used up
    And I enter the mailed code
    Then I see the error "expired_code"
    When 30 seconds pass
    And I press "Gửi lại mã"
    Then I see "Đã gửi mã mới"
    When I enter the mailed code
    Then I am on "/profile-setup"

  Scenario: Forgot password ends with a new password
    Given I have an account
    And my e-mail is verified
    When I request a code with "Quên mật khẩu?"
    And I enter the mailed code
    And I type "mật khẩu mới" into "Mật khẩu mới"
    And I press "Lưu mật khẩu"
    Then I am on "/"
    And the password "mật khẩu mới" signs me in

  Scenario: A code sign-in that revokes the password offers a new one
    Given I have an account
    When I request a code with "Nhận mã qua e-mail"
    And I enter the mailed code
    Then I see "Đặt mật khẩu mới"
    When I press "Để sau"
    Then I am on "/"

  Scenario: A revoked session on an edited form returns to sign-in
    Given I have an account
    When I open "/profile/edit"
    And I type "Shop Mây Tre" into "Tên shop hoặc công ty"
    And my session is revoked as I press "Lưu"
    Then I am on "/sign-in"

  Scenario: Profile verifies the e-mail with a code
    Given I have an account
    When I open "/profile"
    And I press "Nhập mã"
    Then I see the resend countdown
    When I enter the mailed code
    Then I see "Đã xác nhận e-mail"
    And there is no button "Nhập mã"

  Scenario: An invalid phone number is reported on its field
    Given I have an account
    When I open "/profile/edit"
    And I type "12345" into "Số điện thoại"
    And I press "Lưu"
    Then I see "Hãy nhập số điện thoại Việt Nam, ví dụ 090 123 4567."

  Scenario: Editing the details keeps the default address
    Given I have an account
    When I open "/profile"
    And I press "Sửa thông tin"
    And I type "Shop Mây Tre" into "Tên shop hoặc công ty"
    And I press "Lưu"
    Then I am on "/profile"
    And I see "Shop Mây Tre"
    And I see "12 Nguyễn Huệ, Đà Nẵng"

  Scenario: Switching the default address off removes it
    Given I have an account
    When I open "/profile/edit"
    And I switch "Địa chỉ gửi mặc định"
    And I press "Lưu"
    Then I see "Chưa có địa chỉ gửi mặc định"

  Scenario: Leaving an edited profile asks first
    Given I have an account
    When I open "/profile/edit"
    And I type "Shop Mây Tre" into "Tên shop hoặc công ty"
    And I press "Quay lại"
    Then I see "Bỏ các thay đổi?"

  Scenario: Changing the password needs the current one
    Given I have an account
    When I open "/profile/password"
    And I type "sai mật khẩu" into "Mật khẩu hiện tại"
    And I type "mật khẩu mới" into "Mật khẩu mới"
    And I press "Lưu mật khẩu"
    Then I see the error "wrong_password"
    When I type my password into "Mật khẩu hiện tại"
    And I press "Lưu mật khẩu"
    Then I am on "/profile"
    And the password "mật khẩu mới" signs me in

  Scenario: Changing the e-mail needs the code sent to the new one
    Given I have an account
    And I have a new e-mail
    When I open "/profile/email"
    And I type my e-mail into "E-mail mới"
    And I press "Gửi mã"
    And I enter the mailed code
    Then I am on "/profile"
    And I see my e-mail

  Scenario: Denied push permission shows a hint that opens the settings
    Given I have an account
    And I denied push permission
    When I open "/profile"
    And I press "Mở Cài đặt"
    Then the system settings open

  Scenario: Signing out lasts after a restart
    Given I have an account
    When I open "/profile"
    And I press "Đăng xuất"
    And I press "Đăng xuất ngay"
    Then I am on "/sign-in"
    When I restart the app on "/"
    Then I am on "/sign-in"

  Scenario: Deleting the account says what happens and removes it
    Given I have an account
    When I open "/profile"
    And I press "Xoá tài khoản"
    Then I see "Đơn chưa giao sẽ bị huỷ"
    When I press "Xoá vĩnh viễn"
    Then I am on "/sign-in"
    And my password no longer signs me in

  Scenario: Call opens the dialer with the configured number
    Given I have an account
    When I open "/contact"
    And I press "Gọi ngay"
    Then the dialer opens with the consultant's number

  Scenario: E-mail from an order has its code in the subject
    Given I have an account
    When I open "/contact?order_code=UC-270108-0042"
    And I press "Gửi e-mail"
    Then a mail to the consultant opens with the subject "Gửi Xa: hỏi về đơn UC-270108-0042"

  Scenario: Without a mail app the address can be copied
    Given I have an account
    And no app opens links
    When I open "/contact"
    And I press "Gửi e-mail"
    Then I see "Máy này chưa có ứng dụng e-mail. Hãy sao chép địa chỉ ở trên để gửi bằng cách khác."
    When I press "Sao chép e-mail"
    Then the clipboard holds the consultant's e-mail
