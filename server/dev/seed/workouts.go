package seed

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"sweatproof/server/api"
	"sweatproof/server/internal/requestbody"
)

const (
	// Routines stop this long before now, which leaves the last hour to scheduleLastHour.
	routineCutoff = 2 * time.Hour
	// One session in this many gets a selfie check. Images are the slow part of the seed.
	recentCheckInterval = 3
	olderCheckInterval  = 17
)

// workout is one session. A nil requester leaves it unchallenged, and an empty
// decision leaves its selfie in review.
type workout struct {
	routine
	league    *api.League
	startedAt time.Time
	requester *member
	decision  api.ReviewInputDecision
	comments  []comment
}

type comment struct {
	author member
	text   string
}

// scheduleLeague returns a league that is filled in when its creation step runs.
func (s *seeder) scheduleLeague(plan leaguePlan, createdAt time.Time) *api.League {
	league := new(api.League)
	s.schedule(createdAt, func() {
		*league = send[api.League](s, plan.routines[0].member, http.MethodPost, "/leagues", api.LeagueInput{
			Name:         plan.name,
			WeeklyGoal:   plan.weeklyGoal,
			AllowExtra:   true,
			WeekStartDay: int(time.Monday),
			Timezone:     s.now.Location().String(),
		})
		for _, joiner := range plan.routines[1:] {
			send[api.League](s, joiner.member, http.MethodPost, "/leagues/join", map[string]any{"code": league.InviteCode})
		}
	})
	// The first invite has expired by now.
	s.schedule(s.now.Add(-routineCutoff), func() {
		send[api.League](s, plan.routines[0].member, http.MethodPost, "/leagues/"+league.ID.String()+"/invite", nil)
	})
	for routineIndex := range plan.routines {
		s.scheduleRoutine(league, plan, routineIndex)
	}
	return league
}

func (s *seeder) scheduleRoutine(league *api.League, plan leaguePlan, routineIndex int) {
	current := plan.routines[routineIndex]
	sessionIndex := routineIndex
	for weekIndex, count := range current.weeklyCounts {
		bounds := s.firstWeek.AddWeeks(weekIndex)
		if count == 0 {
			s.schedule(bounds.StartsAt.Add(time.Hour), func() {
				send[any](s, current.member, http.MethodPut, "/leagues/"+league.ID.String()+"/away-weeks/"+bounds.Key, nil)
			})
		}
		checkInterval := olderCheckInterval
		if weekIndex >= pastWeekCount-1 {
			checkInterval = recentCheckInterval
		}
		for _, dayIndex := range current.dayIndexes[:count] {
			sessionIndex++
			dayStart := bounds.StartsAt.In(s.now.Location()).AddDate(0, 0, dayIndex)
			delay := time.Duration(sessionIndex*17%50) * time.Minute
			planned := workout{routine: current, league: league, startedAt: dayStart.Add(plan.timeOfDay + delay)}
			if sessionIndex%checkInterval == 0 {
				friendIndex := (routineIndex + 1 + weekIndex%(len(plan.routines)-1)) % len(plan.routines)
				friend := plan.routines[friendIndex].member
				planned.requester, planned.decision = &friend, api.ReviewInputDecisionApprove
				planned.comments = []comment{{friend, comments[(sessionIndex+routineIndex)%len(comments)]}}
			}
			if s.now.Sub(planned.startedAt) > routineCutoff {
				s.scheduleWorkout(planned)
			}
		}
	}
}

// scheduleLastHour leaves Maya an approved selfie to see, one to review and a friend to ask.
func (s *seeder) scheduleLastHour(dawnPatrol *api.League) {
	s.scheduleWorkout(workout{
		routine: routine{member: priya, kind: api.WorkoutKindClass}, league: dawnPatrol,
		startedAt: s.now.Add(-51 * time.Minute), requester: &theo, decision: api.ReviewInputDecisionApprove,
		comments: []comment{{theo, "Caught you mid-burpee"}, {maya, "Unstoppable this week 🔥"}},
	})
	s.scheduleWorkout(workout{
		routine: routine{member: jonas, kind: api.WorkoutKindGym}, league: dawnPatrol,
		startedAt: s.now.Add(-14 * time.Minute), requester: &maya,
		comments: []comment{{theo, comments[0]}},
	})
	s.scheduleWorkout(workout{
		routine: routine{member: sam, kind: api.WorkoutKindRun}, league: dawnPatrol,
		startedAt: s.now.Add(-2 * time.Minute),
	})
}

func (s *seeder) scheduleWorkout(w workout) {
	var session api.Session
	s.schedule(w.startedAt, func() {
		session = send[api.Session](s, w.member, http.MethodPost, "/leagues/"+w.league.ID.String()+"/sessions",
			api.SessionInput{ClientID: uuid.New(), Kind: &w.kind})
	})
	if w.requester == nil {
		return
	}
	s.schedule(w.startedAt.Add(7*time.Minute), func() {
		session = send[api.Session](s, *w.requester, http.MethodPost, "/sessions/"+session.ID.String()+"/requests", nil)
	})
	capturedAt := w.startedAt.Add(9 * time.Minute)
	var selfiePath string
	s.schedule(capturedAt, func() {
		if s.err != nil {
			return
		}
		selfie := send[api.Selfie](s, w.member, http.MethodPost, "/requests/"+session.Request.ID.String()+"/selfie", requestbody.Form{
			Fields: map[string]string{"camera": string(api.CameraFront), "capturedAt": capturedAt.Format(time.RFC3339)},
			Image:  drawPortrait(w.member, w.startedAt.YearDay()+w.startedAt.Minute()),
		})
		selfiePath = "/selfies/" + selfie.ID.String()
	})
	if w.decision != "" {
		s.schedule(capturedAt.Add(2*time.Minute), func() {
			send[api.Selfie](s, *w.requester, http.MethodPost, selfiePath+"/review", api.ReviewInput{Decision: w.decision})
		})
	}
	for index, planned := range w.comments {
		s.schedule(capturedAt.Add(time.Duration(index+3)*time.Minute), func() {
			send[api.Comment](s, planned.author, http.MethodPost, selfiePath+"/comments",
				api.CommentInput{ClientID: uuid.New(), Text: planned.text})
		})
	}
}
