package batch

import (
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
)

// flushAfterStall adds a first item, calls add while its flush is blocked, and returns the later batches.
func flushAfterStall(add func(*Buffer[int])) [][]int {
	var batches [][]int
	resume := make(chan struct{})
	buffer := NewBuffer(func(items []int) {
		<-resume
		batches = append(batches, items)
	})
	buffer.Add(0)
	synctest.Wait()
	add(buffer)
	close(resume)
	synctest.Wait()
	return batches[1:]
}

func TestBuffer_MergesItemsThatArriveDuringAFlush(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		actual := flushAfterStall(func(buffer *Buffer[int]) {
			buffer.Add(1)
			buffer.Add(2, 3)
		})

		assert.Equal(t, [][]int{{1, 2, 3}}, actual)
	})
}

func TestBuffer_DiscardsItemsBeyondItsCapacity(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		actual := flushAfterStall(func(buffer *Buffer[int]) {
			for item := range 2 * capacity {
				buffer.Add(item)
			}
		})

		assert.Len(t, actual, capacity/maxBatchSize)
	})
}
