package cluster

import (
	"context"
	"fmt"
	"maps"
	"net/netip"
	"os/exec"
	"path/filepath"
	"syscall"
)

// Server is a process of cmd/server. It keeps its addresses across restarts.
type Server struct {
	*Process
	Address    netip.AddrPort
	URL        string
	MetricsURL string
}

// BuildServer compiles cmd/server into outputDirectory. The working directory must be inside the module.
func BuildServer(ctx context.Context, outputDirectory string) (binary string, err error) {
	if binary, err = filepath.Abs(filepath.Join(outputDirectory, "server")); err != nil {
		return "", err
	}
	if output, err := exec.CommandContext(ctx, "go", "build", "-o", binary, "guixa/server/cmd/server").CombinedOutput(); err != nil {
		return "", fmt.Errorf("build cmd/server: %w\n%s", err, output)
	}
	return binary, nil
}

// AddServer starts one more server, whose settings overrides changes, and appends it to Servers.
func (c *Cluster) AddServer(ctx context.Context, overrides map[string]string) (*Server, error) {
	address, err := findFreeAddress()
	if err != nil {
		return nil, err
	}
	metricsAddress, err := findFreeAddress()
	if err != nil {
		return nil, err
	}
	s := &Server{Address: address, URL: "http://" + address.String(), MetricsURL: fmt.Sprintf("http://%s/metrics", metricsAddress)}

	environment := maps.Clone(c.environment)
	environment["HTTP_ADDR"] = address.String()
	environment["METRICS_ADDR"] = metricsAddress.String()
	environment["PUBLIC_BASE_URL"] = s.URL
	maps.Copy(environment, overrides)
	s.Process = &Process{
		Arguments:   []string{c.options.ServerBinary, "serve"},
		Environment: environment,
		name:        fmt.Sprintf("server-%d", len(c.Servers)),
		stopSignal:  syscall.SIGKILL,
		// A server listens only once it has migrated the database and built its services.
		checkReady: newListenerCheck(address),
	}
	c.Servers = append(c.Servers, s)
	return s, c.addProcess(ctx, s.Process)
}

// RunSubcommand runs the binary with the server's settings, and returns what it printed.
func (s *Server) RunSubcommand(arguments ...string) (output string, err error) {
	content, err := s.newCommand(append([]string{s.Arguments[0]}, arguments...)...).CombinedOutput()
	return string(content), err
}
