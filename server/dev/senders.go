package main

import (
	"guixa/server/internal/application"
	"guixa/server/internal/config"
	"guixa/server/internal/mail"
	"guixa/server/internal/push"
)

// useConfiguredSenders replaces the fake mail sender when SMTP_HOST is set, and the fake push sender when PUSH_GATEWAY_URL is.
func useConfiguredSenders(adapters *application.Adapters, environment map[string]string) error {
	if environment["SMTP_HOST"] != "" {
		settings, err := config.Parse[mail.Config](environment)
		if err != nil {
			return err
		}
		if adapters.Mail, err = mail.NewSMTPSender(settings); err != nil {
			return err
		}
	}
	if environment["PUSH_GATEWAY_URL"] != "" {
		settings, err := config.Parse[push.Config](environment)
		if err != nil {
			return err
		}
		if adapters.Push, err = push.NewSender(settings); err != nil {
			return err
		}
	}
	return nil
}
