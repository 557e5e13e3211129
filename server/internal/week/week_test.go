package week_test

import (
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/internal/week"
)

type boundaryCase struct {
	Name             string
	Timezone         string
	WeekStartDay     time.Weekday
	Instant          time.Time
	ExpectedWeekKey  string
	ExpectedStartsAt time.Time
	ExpectedEndsAt   time.Time
}

func runBoundaryCases(t *testing.T, findBounds func(row boundaryCase, location *time.Location) week.Bounds) {
	var rows []boundaryCase
	require.NoError(t, json.Unmarshal(lo.Must(os.ReadFile("testdata/boundaries.json")), &rows))
	require.NotEmpty(t, rows)
	for _, row := range rows {
		t.Run(row.Name, func(t *testing.T) {
			bounds := findBounds(row, lo.Must(week.LoadLocation(row.Timezone)))

			assert.Equal(t, row.ExpectedWeekKey, bounds.Key)
			assert.Equal(t, row.ExpectedStartsAt, bounds.StartsAt)
			assert.Equal(t, row.ExpectedEndsAt, bounds.EndsAt)
		})
	}
}

func TestFindBoundsReturnsTheWeekOfAnInstant(t *testing.T) {
	runBoundaryCases(t, func(row boundaryCase, location *time.Location) week.Bounds {
		return week.FindBounds(row.Instant, location, row.WeekStartDay)
	})
}

func TestParseKeyReturnsTheWeekOfAKey(t *testing.T) {
	runBoundaryCases(t, func(row boundaryCase, location *time.Location) week.Bounds {
		return lo.Must(week.ParseKey(row.ExpectedWeekKey, location, row.WeekStartDay))
	})
}

func TestParseKeyRefusesAKeyWithoutAWeek(t *testing.T) {
	for _, key := range []string{"", "2027-W00", "2027-W53", "2026-W54", "2027-W1", "2027-W01x", "last"} {
		_, exists := week.ParseKey(key, time.UTC, time.Monday)

		assert.False(t, exists, key)
	}
}

func TestConsecutiveWeeksAreAdjacentAndSortByKey(t *testing.T) {
	for _, name := range []string{"UTC", "America/Santiago", "America/Havana", "Australia/Lord_Howe", "Asia/Beirut"} {
		location := lo.Must(week.LoadLocation(name))
		for startDay := range time.Weekday(week.DayCount) {
			bounds := week.FindBounds(time.Date(2020, time.January, 1, 0, 0, 0, 0, time.UTC), location, startDay)
			for range 12 * 53 {
				next := bounds.AddWeeks(1)

				require.Equal(t, bounds.EndsAt, next.StartsAt, "%s %s", name, next.Key)
				require.Less(t, bounds.Key, next.Key)
				require.Equal(t, bounds, week.FindBounds(next.StartsAt.Add(-time.Nanosecond), location, startDay))
				require.Equal(t, next, lo.Must(week.ParseKey(next.Key, location, startDay)))
				bounds = next
			}
		}
	}
}

func TestFindDayIndexCountsCalendarDaysInA169HourWeek(t *testing.T) {
	instant := time.Date(2026, time.October, 25, 22, 30, 0, 0, time.UTC)
	bounds := week.FindBounds(instant, lo.Must(week.LoadLocation("Europe/Berlin")), time.Monday)

	assert.Equal(t, 6, bounds.FindDayIndex(instant))
}

func TestLoadLocationRefusesANameOutsideTheIANADatabase(t *testing.T) {
	for _, name := range []string{"", "Local", "Mars/Olympus", "+02:00"} {
		_, err := week.LoadLocation(name)

		assert.Error(t, err, name)
	}
}
