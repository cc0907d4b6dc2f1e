//go:build faults

// Package faults stops, kills and stalls parts of a two-server deployment, and checks that nothing is lost.
// Each test has a cluster of its own.
package faults

import (
	"context"
	"log"
	"os"
	"testing"

	"guixa/server/dev/cluster"
)

var serverBinary string

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "guixa-faults-")
	if err != nil {
		log.Panic(err)
	}
	defer os.RemoveAll(outputDirectory)
	if serverBinary, err = cluster.BuildServer(context.Background(), outputDirectory); err != nil {
		log.Panic(err)
	}
	m.Run()
}
