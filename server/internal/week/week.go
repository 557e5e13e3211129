// Package week holds all arithmetic on league weeks.
package week

import (
	"fmt"
	"sort"
	"sync"
	"time"
	_ "time/tzdata" // Week bounds must not depend on the host's zone files.
)

// DayCount is the number of days in a week.
const DayCount = 7

const keyFormat = "%04d-W%02d"

// Bounds is one league week.
type Bounds struct {
	// Key is the ISO week of the fourth day, such as "2025-W14". Keys sort in
	// chronological order.
	Key      string
	StartsAt time.Time
	// EndsAt is exclusive.
	EndsAt time.Time

	firstDate time.Time
	location  *time.Location
}

// FindBounds returns the week that contains instant.
func FindBounds(instant time.Time, location *time.Location, startDay time.Weekday) Bounds {
	date := toDate(instant, location)
	return newBounds(date.AddDate(0, 0, -countDaysFrom(startDay, date.Weekday())), location)
}

// ParseKey returns the week whose Key is key, and false if there is none.
func ParseKey(key string, location *time.Location, startDay time.Weekday) (Bounds, bool) {
	var year, number int
	if _, err := fmt.Sscanf(key, keyFormat, &year, &number); err != nil {
		return Bounds{}, false
	}
	// January 4 always lies in ISO week 1.
	january4 := time.Date(year, time.January, 4, 0, 0, 0, 0, time.UTC)
	monday := january4.AddDate(0, 0, (number-1)*DayCount-countDaysFrom(time.Monday, january4.Weekday()))
	fourthDate := monday.AddDate(0, 0, countDaysFrom(time.Monday, (startDay+3)%DayCount))
	bounds := newBounds(fourthDate.AddDate(0, 0, -3), location)
	return bounds, bounds.Key == key
}

// AddWeeks returns the week that lies weekCount weeks later.
func (b Bounds) AddWeeks(weekCount int) Bounds {
	return newBounds(b.GetDate(weekCount*DayCount), b.location)
}

// GetDate returns the calendar date of the day at dayIndex, as midnight UTC.
func (b Bounds) GetDate(dayIndex int) time.Time {
	return b.firstDate.AddDate(0, 0, dayIndex)
}

// FindDayIndex returns the day of instant, where 0 is the week's first day.
func (b Bounds) FindDayIndex(instant time.Time) int {
	return int(toDate(instant, b.location).Sub(b.firstDate) / (24 * time.Hour))
}

var locationsByName sync.Map

// LoadLocation is time.LoadLocation with a cache, for IANA names only.
func LoadLocation(name string) (*time.Location, error) {
	if cached, ok := locationsByName.Load(name); ok {
		return cached.(*time.Location), nil
	}
	if name == "" || name == "Local" {
		return nil, fmt.Errorf("unknown time zone %q", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, err
	}
	locationsByName.Store(name, location)
	return location, nil
}

func newBounds(firstDate time.Time, location *time.Location) Bounds {
	year, number := firstDate.AddDate(0, 0, 3).ISOWeek()
	return Bounds{
		Key:       fmt.Sprintf(keyFormat, year, number),
		StartsAt:  findFirstInstant(firstDate, location),
		EndsAt:    findFirstInstant(firstDate.AddDate(0, 0, DayCount), location),
		firstDate: firstDate,
		location:  location,
	}
}

// findFirstInstant uses a binary search because time.Date has no defined result
// where a daylight saving change skips or repeats midnight.
func findFirstInstant(date time.Time, location *time.Location) time.Time {
	earliest := date.Add(-24 * time.Hour)
	minuteCount := sort.Search(48*60, func(minuteCount int) bool {
		return !toDate(earliest.Add(time.Duration(minuteCount)*time.Minute), location).Before(date)
	})
	return earliest.Add(time.Duration(minuteCount) * time.Minute)
}

func toDate(instant time.Time, location *time.Location) time.Time {
	year, month, day := instant.In(location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

func countDaysFrom(from, to time.Weekday) int {
	return int(to-from+DayCount) % DayCount
}
