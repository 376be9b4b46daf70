package batch

import (
	"context"
	"errors"
	"sync"

	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"
)

const maxInputsPerBatch = 100

var errPanicked = errors.New("the request that ran the batch panicked")

// Runner merges simultaneous calls of a Query. It runs one batch at a time, and the calls that arrive
// meanwhile form the next, so an idle server adds no delay. Nothing is cached: a statement starts
// after each of its calls has arrived.
type Runner[Input, Output any] struct {
	db    *gorm.DB
	query Query[Input, Output]
	// runLock is a mutex whose wait ends with a context.
	runLock *semaphore.Weighted

	mutex sync.Mutex
	// open is the batch that new calls join, or nil.
	open *pendingBatch[Input, Output]
}

type pendingBatch[Input, Output any] struct {
	inputs []Input
	// outputs and err may be read once done is closed.
	outputs []*Output
	err     error
	done    chan struct{}
}

// NewRunner returns a Runner that executes query on db, outside any transaction.
func NewRunner[Input, Output any](db *gorm.DB, query Query[Input, Output]) *Runner[Input, Output] {
	return &Runner[Input, Output]{db: db, query: query, runLock: semaphore.NewWeighted(1)}
}

// Run returns the output for input, or nil if there is none. An error concerns the whole batch,
// which runs under the context of its first call.
func (r *Runner[Input, Output]) Run(ctx context.Context, input Input) (*Output, error) {
	joined, index := r.join(input)
	if index == 0 {
		r.execute(ctx, joined)
	} else {
		select {
		case <-joined.done:
		case <-ctx.Done():
			return nil, ctx.Err()
		}
	}
	if joined.err != nil {
		return nil, joined.err
	}
	return joined.outputs[index], nil
}

func (r *Runner[Input, Output]) join(input Input) (joined *pendingBatch[Input, Output], index int) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.open == nil || len(r.open.inputs) == maxInputsPerBatch {
		r.open = &pendingBatch[Input, Output]{err: errPanicked, done: make(chan struct{})}
	}
	r.open.inputs = append(r.open.inputs, input)
	return r.open, len(r.open.inputs) - 1
}

func (r *Runner[Input, Output]) execute(ctx context.Context, pending *pendingBatch[Input, Output]) {
	defer close(pending.done)
	err := r.runLock.Acquire(ctx, 1)
	r.seal(pending)
	if err != nil {
		pending.err = err
		return
	}
	defer r.runLock.Release(1)
	pending.outputs, pending.err = r.query.Run(r.db.WithContext(ctx), pending.inputs...)
}

// seal keeps further calls from joining pending.
func (r *Runner[Input, Output]) seal(pending *pendingBatch[Input, Output]) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.open == pending {
		r.open = nil
	}
}
