package account_test

import (
	"testing"

	"guixa/server/internal/testserver"
)

func TestSetPushToken_AcceptsNewSession(t *testing.T) {
	t.Parallel()
	testserver.Start(t).NewSender().RegisterDevice()
}
