package cluster

import (
	"context"
	"fmt"
	"net/netip"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
)

// nginxMainConfig keeps every file in the prefix directory, so that nginx needs no privilege.
const nginxMainConfig = `daemon off;
master_process off;
pid nginx.pid;
events {}
http {
    access_log off;
    client_body_temp_path nginx-body;
    proxy_temp_path nginx-proxy;
    fastcgi_temp_path nginx-fastcgi;
    uwsgi_temp_path nginx-uwsgi;
    scgi_temp_path nginx-scgi;
%s
}
`

// StartNginx runs nginx with the site configuration that buildSite returns for a free loopback address.
func (c *Cluster) StartNginx(ctx context.Context, buildSite func(netip.AddrPort) string) (netip.AddrPort, error) {
	address, err := findFreeAddress()
	if err != nil {
		return address, err
	}
	configFile := filepath.Join(c.Directory, "nginx.conf")
	if err := os.WriteFile(configFile, fmt.Appendf(nil, nginxMainConfig, buildSite(address)), 0o600); err != nil {
		return address, err
	}
	binary, err := exec.LookPath("nginx")
	if err != nil {
		binary = "/usr/sbin/nginx" // Debian's location is only on the PATH of root.
	}
	return address, c.addProcess(ctx, &Process{
		Arguments:  []string{binary, "-p", c.Directory, "-c", configFile, "-e", "stderr"},
		name:       "nginx",
		stopSignal: syscall.SIGKILL,
		checkReady: newListenerCheck(address),
	})
}
