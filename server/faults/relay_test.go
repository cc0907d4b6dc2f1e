//go:build faults

package faults

import (
	"io"
	"net"
	"net/netip"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// relay forwards TCP connections, and can stall them without closing any, as a frozen host does.
type relay struct {
	address string
	// stallMutex is locked for writing during a stall.
	stallMutex sync.RWMutex
}

func startRelay(t *testing.T, target netip.AddrPort) *relay {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	r := &relay{address: listener.Addr().String()}
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			go r.forwardConnection(client, target)
		}
	}()
	return r
}

func (r *relay) stall() (resume func()) {
	r.stallMutex.Lock()
	return r.stallMutex.Unlock
}

// forwardConnection ignores errors, which only mean that one side has disconnected.
func (r *relay) forwardConnection(client net.Conn, target netip.AddrPort) {
	defer client.Close()
	server, err := net.Dial("tcp", target.String())
	if err != nil {
		return
	}
	go func() {
		defer server.Close()
		_, _ = io.Copy(stallingWriter{server, &r.stallMutex}, client)
	}()
	_, _ = io.Copy(stallingWriter{client, &r.stallMutex}, server)
}

type stallingWriter struct {
	writer     io.Writer
	stallMutex *sync.RWMutex
}

func (w stallingWriter) Write(content []byte) (int, error) {
	w.stallMutex.RLock()
	defer w.stallMutex.RUnlock()
	return w.writer.Write(content)
}
