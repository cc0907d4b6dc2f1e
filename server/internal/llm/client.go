// Package llm streams completions from a Chat Completions server.
package llm

// Config names the model server.
type Config struct {
	BaseURL string `env:"AI_BASE_URL,notEmpty"`
	Model   string `env:"AI_MODEL,notEmpty"`
	APIKey  string `env:"AI_API_KEY"`
}

// Client calls the model server.
type Client struct{}

// NewClient returns a Client for config.
func NewClient(config Config) *Client { return &Client{} }
