package cluster

import (
	"context"
	"fmt"
	"net"
	"net/netip"
	"syscall"
)

// Redis is a private Redis without persistence, so Stop and Start also flush it.
type Redis struct {
	*Process
	URL string
}

func (c *Cluster) startRedis(ctx context.Context) (*Redis, error) {
	address, err := findFreeAddress()
	if err != nil {
		return nil, err
	}
	r := &Redis{URL: "redis://" + address.String(), Process: &Process{
		Arguments: []string{
			"redis-server", "--bind", address.Addr().String(), "--port", fmt.Sprint(address.Port()), "--save", "", "--dir", c.Directory,
		},
		name:       "redis",
		stopSignal: syscall.SIGKILL,
		checkReady: newListenerCheck(address),
	}}
	return r, c.addProcess(ctx, r.Process)
}

func newListenerCheck(address netip.AddrPort) func(context.Context) error {
	return func(ctx context.Context) error {
		connection, err := new(net.Dialer).DialContext(ctx, "tcp", address.String())
		if err != nil {
			return err
		}
		return connection.Close()
	}
}
