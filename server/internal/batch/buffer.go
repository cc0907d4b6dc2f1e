// Package batch moves writes off a request's path, and merges those that arrive together.
package batch

import (
	"slices"
	"sync"
)

const (
	// maxBatchSize is the most items that one flush receives.
	maxBatchSize = 100
	// capacity bounds the memory that a stalled destination can occupy.
	capacity = 10_000
)

// Buffer passes items to a flush function in order, one batch at a time.
// It adds no delay: a batch is whatever arrived during the previous flush.
type Buffer[Item any] struct {
	flush func([]Item)

	mutex      sync.Mutex
	pending    []Item
	isFlushing bool
}

// NewBuffer returns a Buffer that calls flush on a goroutine of its own.
func NewBuffer[Item any](flush func([]Item)) *Buffer[Item] {
	return &Buffer[Item]{flush: flush}
}

// Add never blocks. It discards items while the Buffer is full, so their loss must be recoverable.
func (b *Buffer[Item]) Add(items ...Item) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if len(items) == 0 || len(b.pending) >= capacity {
		return
	}
	b.pending = append(b.pending, items...)
	if !b.isFlushing {
		b.isFlushing = true
		go b.flushPending()
	}
}

func (b *Buffer[Item]) flushPending() {
	for items := b.takePending(); len(items) > 0; items = b.takePending() {
		for chunk := range slices.Chunk(items, maxBatchSize) {
			b.flush(chunk)
		}
	}
}

func (b *Buffer[Item]) takePending() []Item {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	items := b.pending
	b.pending, b.isFlushing = nil, len(items) > 0
	return items
}
