package fake

// NewEnvironment returns settings for a server that runs on fakes.
// Its rate limits are high, because every request comes from one address.
func NewEnvironment() map[string]string {
	const highLimit = "1000000"
	return map[string]string{
		"DATABASE_URL":                "postgres:///guixa_dev",
		"HTTP_ADDR":                   "127.0.0.1:8080",
		"JWT_SECRET":                  "a-dev-secret-that-protects-no-real-data",
		"BCRYPT_COST":                 "4",
		"AI_MODEL":                    "fake",
		"SIGN_INS_PER_EMAIL_PER_HOUR": highLimit,
		"SIGN_INS_PER_IP_PER_HOUR":    highLimit,
		"CODES_PER_EMAIL_PER_HOUR":    highLimit,
		"CODES_PER_IP_PER_HOUR":       highLimit,
		"SCANS_PER_USER_PER_HOUR":     highLimit,
		"MESSAGES_PER_USER_PER_HOUR":  highLimit,
		"UPLOADS_PER_USER_PER_HOUR":   highLimit,
	}
}
