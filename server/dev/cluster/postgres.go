package cluster

import (
	"cmp"
	"context"
	"fmt"
	"net/netip"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"

	"github.com/jackc/pgx/v5/pgconn"
)

// Postgres is a private PostgreSQL.
type Postgres struct {
	*Process
	Address netip.AddrPort
	// URL connects as the superuser, without a password.
	URL string
	// BinaryDirectory has the client programs of the same version, such as pgbench and pg_dump.
	BinaryDirectory string
}

func (c *Cluster) startPostgres(ctx context.Context) (*Postgres, error) {
	binaryDirectory, err := exec.CommandContext(ctx, "pg_config", "--bindir").Output()
	if err != nil {
		return nil, fmt.Errorf("locate PostgreSQL with pg_config: %w", err)
	}
	credential, err := getPostgresCredential()
	if err != nil {
		return nil, err
	}
	address, err := findFreeAddress()
	if err != nil {
		return nil, err
	}
	p := &Postgres{
		Address:         address,
		URL:             fmt.Sprintf("postgres://postgres@%s/postgres?sslmode=disable", address),
		BinaryDirectory: strings.TrimSpace(string(binaryDirectory)),
	}
	p.Process = &Process{name: "postgres", stopSignal: syscall.SIGINT, credential: credential, checkReady: p.checkConnection}

	dataDirectory, err := filepath.Abs(cmp.Or(c.options.PostgresDirectory, filepath.Join(c.Directory, "postgres")))
	if err != nil {
		return nil, err
	}
	if err := p.initializeDirectory(dataDirectory); err != nil {
		return nil, err
	}
	p.Arguments = []string{
		filepath.Join(p.BinaryDirectory, "postgres"), "-D", dataDirectory,
		"-h", address.Addr().String(), "-p", fmt.Sprint(address.Port()), "-c", "unix_socket_directories=",
	}
	for name, value := range c.options.PostgresSettings {
		p.Arguments = append(p.Arguments, "-c", name+"="+value)
	}
	return p, c.addProcess(ctx, p.Process)
}

// getPostgresCredential returns the postgres user under root, as which PostgreSQL refuses to run, and otherwise nil.
func getPostgresCredential() (*syscall.Credential, error) {
	if os.Geteuid() != 0 {
		return nil, nil
	}
	account, err := user.Lookup("postgres")
	if err != nil {
		return nil, err
	}
	// Both ids are decimal on every POSIX system.
	userID, _ := strconv.Atoi(account.Uid)
	groupID, _ := strconv.Atoi(account.Gid)
	return &syscall.Credential{Uid: uint32(userID), Gid: uint32(groupID)}, nil
}

func (p *Postgres) initializeDirectory(dataDirectory string) error {
	if _, err := os.Stat(filepath.Join(dataDirectory, "PG_VERSION")); err == nil {
		return nil
	}
	if err := os.MkdirAll(dataDirectory, 0o755); err != nil {
		return err
	}
	if p.credential != nil {
		if err := os.Chown(dataDirectory, int(p.credential.Uid), int(p.credential.Gid)); err != nil {
			return err
		}
	}
	output, err := p.newCommand(filepath.Join(p.BinaryDirectory, "initdb"), "--pgdata", dataDirectory,
		"--username", "postgres", "--auth", "trust", "--encoding", "UTF8", "--locale", "C.UTF-8", "--no-sync").CombinedOutput()
	if err != nil {
		return fmt.Errorf("run initdb in %s: %w\n%s", dataDirectory, err, output)
	}
	return nil
}

func (p *Postgres) checkConnection(ctx context.Context) error {
	connection, err := pgconn.Connect(ctx, p.URL)
	if err != nil {
		return err
	}
	return connection.Close(ctx)
}
