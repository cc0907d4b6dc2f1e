package cluster

import (
	"fmt"
	"math/rand/v2"
	"net"
	"net/netip"
	"sync/atomic"
)

// The ports are below the ephemeral range, where an outgoing connection could take the port of a stopped process.
const firstPort, portCount = 20_000, 12_000

var (
	portOffset   = rand.Int64N(portCount)
	portIndex    atomic.Int64
	loopbackIPv4 = netip.MustParseAddr("127.0.0.1")
)

// findFreeAddress returns a loopback address that nothing listens on, and a different one at each call.
func findFreeAddress() (netip.AddrPort, error) {
	for range portCount {
		address := netip.AddrPortFrom(loopbackIPv4, uint16(firstPort+(portOffset+portIndex.Add(1))%portCount))
		if listener, err := net.Listen("tcp", address.String()); err == nil {
			return address, listener.Close()
		}
	}
	return netip.AddrPort{}, fmt.Errorf("no port from %d to %d is free", firstPort, firstPort+portCount-1)
}
