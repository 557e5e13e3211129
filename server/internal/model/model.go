// Package model holds the GORM structs of the tables that several packages read.
// The schema itself is defined by the SQL migrations.
package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
)

// NewID returns a time-ordered UUID, which keeps index inserts local.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

// FindPartition assigns id to one of up to 256 partitions, by its last byte, which is random.
func FindPartition(id uuid.UUID, partitionCount int) int {
	return int(id[len(id)-1]) % partitionCount
}

// ReadClock returns the current time at the precision that PostgreSQL stores.
func ReadClock(clock clockwork.Clock) time.Time {
	return clock.Now().UTC().Truncate(time.Microsecond)
}
