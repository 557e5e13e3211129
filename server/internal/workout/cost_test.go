package workout_test

import (
	"context"
	_ "embed"
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/view"
	"sweatproof/server/internal/workout"
)

const (
	monthWeekCount     = 4
	threeYearWeekCount = 157
)

//go:embed testdata/history.sql
var insertHistory string

// createLeagueWithHistory returns a league on the Monday after weekCount full
// weeks, when the dashboard includes the recap.
func createLeagueWithHistory(t testing.TB, memberCount, weekCount int) apptest.League {
	server := apptest.NewServer(t)
	owner := server.SignIn("owner")
	owner.Patch("/me", api.UserUpdate{DisplayName: new("Maya")}).RequireSuccess()
	league := owner.CreateLeague(apptest.NewLeagueInput())
	for index := range memberCount - 1 {
		league.AddMember(fmt.Sprint("Member ", index))
	}
	require.NoError(t, server.DB.Exec(insertHistory, map[string]any{"weekCount": weekCount, "firstDay": apptest.StartTime}).Error)
	require.NoError(t, server.DB.Exec("ANALYZE").Error)
	server.Clock.Advance(time.Duration(weekCount) * oneWeek)
	league.Owner = server.SignIn("owner")
	league.Owner.StartSession(league)
	return league
}

// queryCounter is a GORM logger that counts statements and the rows they return.
type queryCounter struct {
	logger.Interface
	queryCount int
	rowCount   int64
}

func (c *queryCounter) Trace(_ context.Context, _ time.Time, describe func() (string, int64), _ error) {
	_, rowCount := describe()
	c.queryCount++
	c.rowCount += rowCount
}

// newReader bypasses HTTP, so that the server's background work is not measured.
func newReader(league apptest.League, queryLogger logger.Interface) *view.Reader {
	db, clock := league.Server.DB.Session(&gorm.Session{Logger: queryLogger}), league.Server.Clock
	return &view.Reader{DB: db, Clock: clock, Workouts: &workout.Service{DB: db, Clock: clock}}
}

type readFunc func(ctx context.Context, reader *view.Reader, league apptest.League) error

func readDashboard(ctx context.Context, reader *view.Reader, league apptest.League) error {
	_, err := reader.GetDashboard(ctx, league.ID, league.Owner.ID)
	return err
}

func readStatistics(ctx context.Context, reader *view.Reader, league apptest.League) error {
	_, err := reader.GetStatistics(ctx, view.Profile{UserID: league.Owner.ID}, league.Owner.ID)
	return err
}

func countQueries(t *testing.T, league apptest.League, read readFunc) *queryCounter {
	counter := &queryCounter{Interface: logger.Discard}
	require.NoError(t, read(t.Context(), newReader(league, counter), league))
	return counter
}

func TestReadsOfA20MemberLeagueWithThreeYearsOfHistory(t *testing.T) {
	t.Parallel()
	league := createLeagueWithHistory(t, 20, threeYearWeekCount)

	t.Run("the streak spans every week", func(t *testing.T) {
		assert.Equal(t, threeYearWeekCount, league.Owner.GetDashboard(league).Streak)
	})
	t.Run("the dashboard runs as many queries as for two members and a month", func(t *testing.T) {
		baseline := countQueries(t, createLeagueWithHistory(t, 2, monthWeekCount), readDashboard)

		assert.Equal(t, 12, baseline.queryCount)
		assert.Equal(t, baseline.queryCount, countQueries(t, league, readDashboard).queryCount)
	})
	t.Run("the dashboard loads at most 1.5 times the rows of a month", func(t *testing.T) {
		baseline := countQueries(t, createLeagueWithHistory(t, 20, monthWeekCount), readDashboard)

		assert.LessOrEqual(t, countQueries(t, league, readDashboard).rowCount, baseline.rowCount*3/2)
	})
	t.Run("statistics run as many queries for three leagues as for one", func(t *testing.T) {
		baseline := countQueries(t, league, readStatistics)
		league.Owner.CreateLeague(apptest.NewLeagueInput())
		league.Owner.CreateLeague(apptest.NewLeagueInput())

		assert.Equal(t, baseline.queryCount, countQueries(t, league, readStatistics).queryCount)
	})
}

func getMedianMilliseconds(durations []time.Duration) float64 {
	slices.Sort(durations)
	return 1000 * durations[len(durations)/2].Seconds()
}

// BenchmarkHistoryCost alternates between a league with a month of history and
// one with three years, so that other load affects both alike. It reports medians.
func BenchmarkHistoryCost(b *testing.B) {
	leagues := []apptest.League{createLeagueWithHistory(b, 20, monthWeekCount), createLeagueWithHistory(b, 20, threeYearWeekCount)}
	for name, read := range map[string]readFunc{"dashboard": readDashboard, "statistics": readStatistics} {
		b.Run(name, func(b *testing.B) {
			var durations [2][]time.Duration
			for b.Loop() {
				for index, league := range leagues {
					startTime := time.Now()
					require.NoError(b, read(b.Context(), newReader(league, logger.Discard), league))
					durations[index] = append(durations[index], time.Since(startTime))
				}
			}
			month, threeYears := getMedianMilliseconds(durations[0]), getMedianMilliseconds(durations[1])
			b.ReportMetric(month, "month-ms")
			b.ReportMetric(threeYears, "three-years-ms")
			b.ReportMetric(threeYears/month, "ratio")
		})
	}
}
