package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/jobs"
)

func TestSchedule_RepeatsAFailingTaskWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	redisServer := miniredis.RunT(t)
	redisServer.SetError("LOADING Redis is loading the dataset in memory")
	client, err := jobs.NewRedisClient("redis://" + redisServer.Addr())
	require.NoError(t, err)
	defer client.Close()
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()

	const expectedRunCount = 3
	actualRunCount := 0
	queue := jobs.NewQueue(client, slog.New(slog.DiscardHandler))
	queue.Schedule("count_runs", time.Millisecond, func(context.Context) error {
		if actualRunCount++; actualRunCount == expectedRunCount {
			cancel()
		}
		return errors.New("task failed")
	})

	require.NoError(t, queue.Run(ctx))
	assert.GreaterOrEqual(t, actualRunCount, expectedRunCount)
}
