// Package seed fills an empty server with two leagues and their history. It
// uses only the API, so counts, streaks and events are those of real use.
package seed

import (
	"context"
	"net/http"
	"slices"
	"time"

	"sweatproof/server/api"
	"sweatproof/server/internal/week"
)

// seenIntroVersion keeps "What's new" from covering the seeded leagues.
const seenIntroVersion = "1.0.0"

// Target is the server to fill.
type Target struct {
	Handler           http.Handler
	SetTime           func(instant time.Time)
	CreateSignInInput func(name string) api.SignInInput
}

type step struct {
	instant time.Time
	run     func()
}

// seeder collects timed steps and then runs them in order. After a request
// fails it sends no more, and err holds the failure.
type seeder struct {
	Target
	ctx         context.Context
	now         time.Time
	firstWeek   week.Bounds
	steps       []step
	credentials map[member]api.Credentials
	err         error
}

// Run creates a history that ends at now, in the time zone of now.
func Run(ctx context.Context, target Target, now time.Time) error {
	s := &seeder{
		Target:      target,
		ctx:         ctx,
		now:         now,
		firstWeek:   week.FindBounds(now, now.Location(), time.Monday).AddWeeks(-pastWeekCount),
		credentials: map[member]api.Credentials{},
	}
	s.scheduleAccounts()
	dawnPatrol := s.scheduleLeague(dawnPatrolPlan, s.firstWeek.StartsAt.Add(time.Minute))
	officeLifters := s.scheduleLeague(officeLiftersPlan, s.firstWeek.StartsAt.Add(2*time.Minute))
	s.scheduleLastHour(dawnPatrol)
	s.scheduleChat(dawnPatrol, dawnPatrolChat)
	s.scheduleChat(officeLifters, officeLiftersChat)

	slices.SortStableFunc(s.steps, func(a, b step) int { return a.instant.Compare(b.instant) })
	for _, next := range s.steps {
		target.SetTime(next.instant)
		next.run()
	}
	return s.err
}

func (s *seeder) schedule(instant time.Time, run func()) {
	s.steps = append(s.steps, step{instant: instant, run: run})
}

func (s *seeder) scheduleAccounts() {
	for _, person := range members {
		signIn := func() {
			s.credentials[person] = send[api.Credentials](s, person, http.MethodPost, "/auth/provider", s.CreateSignInInput(person.name))
		}
		s.schedule(s.firstWeek.StartsAt, func() {
			signIn()
			send[api.User](s, person, http.MethodPatch, "/me", api.UserUpdate{DisplayName: &person.name, LastSeenIntroVersion: new(seenIntroVersion)})
		})
		// The history is longer than a token's lifetime.
		s.schedule(s.firstWeek.AddWeeks(pastWeekCount/2).StartsAt, signIn)
	}
}
