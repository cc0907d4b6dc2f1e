// Package generation runs scans and replies to completion, whether or not their client stays connected.
package generation

import (
	"context"
	"log/slog"
)

// Runner runs generations.
type Runner struct{}

// NewRunner returns a Runner.
func NewRunner(logger *slog.Logger) *Runner { return &Runner{} }

// Drain waits for the running generations, and fails those that are still running when ctx ends.
func (r *Runner) Drain(ctx context.Context) {}
