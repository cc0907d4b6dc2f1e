// Package cluster runs production server processes for fault tests and benchmarks.
//
// They use a private PostgreSQL, a private Redis and the fakes of the model, SMTP and gorush, all on loopback ports,
// so stopping or flushing any of them affects nothing else on the machine.
package cluster

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"net/http/httptest"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"guixa/server/dev/fake"
	"guixa/server/dev/sample"
	"guixa/server/internal/postgres"
)

const poolSize = 4

// Options configures a Cluster.
type Options struct {
	// ServerBinary is the result of BuildServer.
	ServerBinary string
	ServerCount  int
	// Environment overrides the settings of every server. By default, rate limits are high and BCRYPT_COST is low.
	Environment map[string]string
	// PostgresDirectory, when set, is a data directory that outlives the Cluster and is reused when it exists.
	// Under root, the postgres user must be able to traverse its parents.
	PostgresDirectory string
	// PostgresSettings overrides postgresql.conf.
	PostgresSettings map[string]string
	// ModelItemDelay is the pause before each item of a sample scan.
	ModelItemDelay time.Duration
}

// Cluster is a running deployment whose database is migrated and has the sample rates.
type Cluster struct {
	// Directory holds the logs and the data, and is removed by Close.
	Directory      string
	MediaDirectory string
	Postgres       *Postgres
	// Pool is the caller's own connection to the servers' database.
	Pool    *pgxpool.Pool
	Redis   *Redis
	Servers []*Server
	Model   *fake.ModelServer
	SMTP    *fake.SMTPServer
	Gorush  *fake.GorushServer

	options     Options
	environment map[string]string
	processes   []*Process
	cleanups    []func()
}

// Start returns once every server is ready. After an error, nothing is left running.
func Start(ctx context.Context, options Options) (*Cluster, error) {
	directory, err := os.MkdirTemp("", "guixa-cluster-")
	if err != nil {
		return nil, err
	}
	c := &Cluster{Directory: directory, MediaDirectory: filepath.Join(directory, "media"), options: options}
	if err := c.startComponents(ctx); err != nil {
		return nil, errors.Join(err, c.Close())
	}
	return c, nil
}

func (c *Cluster) startComponents(ctx context.Context) (err error) {
	// The postgres user has to reach its data directory inside.
	if err := os.Chmod(c.Directory, 0o711); err != nil {
		return err
	}
	if c.Postgres, err = c.startPostgres(ctx); err != nil {
		return err
	}
	if err := c.prepareDatabase(ctx); err != nil {
		return err
	}
	if c.Redis, err = c.startRedis(ctx); err != nil {
		return err
	}
	c.environment = fake.NewEnvironment()
	c.environment["DATABASE_URL"] = c.Postgres.URL
	c.environment["REDIS_URL"] = c.Redis.URL
	c.environment["MEDIA_DIRECTORY"] = c.MediaDirectory
	if err := c.startFakes(); err != nil {
		return err
	}
	maps.Copy(c.environment, c.options.Environment)

	for range c.options.ServerCount {
		if _, err := c.AddServer(ctx, nil); err != nil {
			return err
		}
	}
	return nil
}

func (c *Cluster) prepareDatabase(ctx context.Context) (err error) {
	if err := postgres.Migrate(c.Postgres.URL); err != nil {
		return err
	}
	if c.Pool, err = postgres.Connect(ctx, c.Postgres.URL, poolSize); err != nil {
		return err
	}
	c.cleanups = append(c.cleanups, c.Pool.Close)
	return sample.SeedRateCards(ctx, c.Pool)
}

func (c *Cluster) startFakes() (err error) {
	c.Model, c.Gorush = fake.NewModelServer(c.options.ModelItemDelay), &fake.GorushServer{}
	model, gorush := httptest.NewServer(c.Model), httptest.NewServer(c.Gorush)
	c.cleanups = append(c.cleanups, model.Close, gorush.Close)
	c.environment["AI_BASE_URL"], c.environment["PUSH_GATEWAY_URL"] = model.URL, gorush.URL

	if c.SMTP, err = fake.StartSMTPServer(fake.SMTPOptions{}); err != nil {
		return err
	}
	c.cleanups = append(c.cleanups, c.SMTP.Close)
	maps.Copy(c.environment, c.SMTP.NewEnvironment())
	return nil
}

// ReadLogs returns the end of each process's log, for the report of a failure.
func (c *Cluster) ReadLogs() string {
	var logs strings.Builder
	for _, process := range c.processes {
		fmt.Fprintf(&logs, "--- %s\n%s\n", process.name, process.readLogTail())
	}
	return logs.String()
}

// Close stops every process and fake, and removes Directory.
func (c *Cluster) Close() error {
	for _, process := range slices.Backward(c.processes) {
		process.Stop()
	}
	for _, cleanUp := range c.cleanups {
		cleanUp()
	}
	return os.RemoveAll(c.Directory)
}
