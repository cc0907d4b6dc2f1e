package mail

// Config names the SMTP server.
type Config struct {
	Host string `env:"SMTP_HOST,notEmpty"`
}

// NewSMTPSender returns a Sender for config.
func NewSMTPSender(config Config) (Sender, error) { panic("unimplemented") }
