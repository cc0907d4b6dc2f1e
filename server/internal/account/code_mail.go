package account

import (
	"fmt"

	"guixa/server/internal/api"
	"guixa/server/internal/mail"
)

type codeMailText struct {
	subject, signInPurpose, emailChangePurpose string
	// body takes the purpose, the code and its lifetime in minutes. Phones offer to fill in a mail's
	// six-digit number, so the body holds no other, and never the address, which may contain one.
	body string
}

var codeMailTexts = map[api.Language]codeMailText{
	api.LanguageVi: {
		subject:            "Mã xác nhận Gửi Xa của bạn",
		signInPurpose:      "Nhập mã này trong ứng dụng Gửi Xa để đăng nhập hoặc xác nhận e-mail của bạn:",
		emailChangePurpose: "Nhập mã này trong ứng dụng Gửi Xa để chuyển tài khoản sang e-mail này:",
		body: "Chào bạn,\n\n%s\n\n%s\n\nMã dùng được một lần, trong %d phút. " +
			"Đừng cho ai biết mã này, kể cả tư vấn viên Gửi Xa.\n\nNếu bạn không yêu cầu mã, hãy bỏ qua e-mail này.\n",
	},
	api.LanguageEn: {
		subject:            "Your Gửi Xa code",
		signInPurpose:      "Enter this code in the Gửi Xa app to sign in or to verify your e-mail address:",
		emailChangePurpose: "Enter this code in the Gửi Xa app to move your account to this e-mail address:",
		body: "Hello,\n\n%s\n\n%s\n\nThe code works once, for %d minutes. " +
			"Don't share it with anyone, not even a Gửi Xa consultant.\n\nIf you didn't ask for a code, you can ignore this e-mail.\n",
	},
}

func buildCodeMail(email, code string, language api.Language, isEmailChange bool) mail.Message {
	texts := codeMailTexts[language]
	purpose := texts.signInPurpose
	if isEmailChange {
		purpose = texts.emailChangePurpose
	}
	return mail.Message{To: email, Subject: texts.subject, Body: fmt.Sprintf(texts.body, purpose, code, int(codeLifetime.Minutes()))}
}
