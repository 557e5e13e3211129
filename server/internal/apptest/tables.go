package apptest

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

// DumpTables returns every row as text, except those of excludedTables.
func (s *Server) DumpTables(excludedTables ...string) string {
	s.t.Helper()
	var tables, rows []string
	require.NoError(s.t, s.DB.Raw("SELECT tablename FROM pg_tables WHERE schemaname = 'public'").Scan(&tables).Error)
	queries := lo.Map(lo.Without(tables, excludedTables...), func(table string, _ int) string {
		return fmt.Sprintf("SELECT '%[1]s ' || entry::text FROM %[1]s AS entry", table)
	})
	require.NoError(s.t, s.DB.Raw(strings.Join(queries, " UNION ALL ")+" ORDER BY 1").Scan(&rows).Error)
	return strings.Join(rows, "\n")
}

// DumpState is DumpTables without the tables that background work changes.
func (s *Server) DumpState() string {
	s.t.Helper()
	return s.DumpTables("file_deletions", "history_checkpoints", "notification_cursors", "push_batches")
}

// SendInLockOrder holds a league's lock until each request in turn waits for a
// lock, and then releases it. PostgreSQL serves the waiters in that order.
func (s *Server) SendInLockOrder(leagueID uuid.UUID, requests ...func() Response) []Response {
	s.t.Helper()
	holder := s.DB.Begin()
	defer holder.Rollback()
	require.NoError(s.t, holder.Exec("SELECT FROM leagues WHERE id = ? FOR NO KEY UPDATE", leagueID).Error)
	results := lo.Map(requests, func(send func() Response, index int) <-chan Response {
		result := lo.Async(send)
		s.WaitForBlockedQueries(index + 1)
		return result
	})
	require.NoError(s.t, holder.Rollback().Error)
	return lo.Map(results, func(result <-chan Response, _ int) Response { return <-result })
}

// WaitForBlockedQueries returns once queryCount queries of this server wait for a lock.
func (s *Server) WaitForBlockedQueries(queryCount int) {
	s.t.Helper()
	require.Eventually(s.t, func() bool {
		var blockedCount int
		err := s.DB.Raw("SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'").
			Scan(&blockedCount).Error
		return err == nil && blockedCount >= queryCount
	}, frameTimeout, 5*time.Millisecond)
}

// WaitForEmptyOutbox returns once every outbox job has succeeded or been given up.
func (s *Server) WaitForEmptyOutbox() {
	s.t.Helper()
	require.Eventually(s.t, func() bool {
		var jobCount int64
		return s.DB.Table("outbox_jobs").Count(&jobCount).Error == nil && jobCount == 0
	}, frameTimeout, 5*time.Millisecond)
}
