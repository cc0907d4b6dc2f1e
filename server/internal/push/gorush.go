package push

// Config names the push gateway.
type Config struct {
	GatewayURL string `env:"PUSH_GATEWAY_URL,notEmpty"`
}

// NewSender returns a Sender for config.
func NewSender(config Config) (Sender, error) { panic("unimplemented") }
