package workout_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/model"
)

// simulation applies random actions to a league and keeps its own record of
// goals, joins and away marks. Weeks are indexed from the league's first.
type simulation struct {
	t         *testing.T
	random    *rand.Rand
	league    apptest.League
	isMember  bool
	selfie    *api.Selfie
	goals     map[int]int
	joinWeeks map[int]bool
	awayWeeks map[int]bool
}

func TestStatisticsEqualARecomputationFromAllSessions(t *testing.T) {
	t.Parallel()
	for seed := range uint64(6) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			s := &simulation{
				t: t, random: rand.New(rand.NewPCG(seed, 0)), league: createLeague(t, 1), isMember: true,
				goals: map[int]int{0: 1}, joinWeeks: map[int]bool{0: true}, awayWeeks: map[int]bool{},
			}
			allowExtras(s.league)
			actions := []func(){
				s.completeWorkout, s.completeWorkout, s.completeWorkout, s.submitAtWeekEnd, s.reviewSelfie,
				s.enterNextWeek, s.enterNextWeek, s.skipWeeks, s.changeGoal, s.toggleAway, s.leaveLeague, s.startAsOwner,
			}
			for step := range 100 {
				actions[s.random.IntN(len(actions))]()
				if !s.isMember && s.random.IntN(2) == 0 {
					s.rejoinLeague()
				}
				if s.isMember {
					actual := getStatistics(s.league.Member)
					require.Equal(t, s.recomputeStatistics(actual), actual, "step %d", step)
				}
			}
		})
	}
}

func getWeekIndex(instant time.Time) int {
	return int(instant.Sub(firstWeekEnd.Add(-oneWeek)) / oneWeek)
}

func (s *simulation) getCurrentWeekIndex() int {
	return getWeekIndex(s.league.Server.Clock.Now())
}

func (s *simulation) getWeekEnd() time.Time {
	return firstWeekEnd.Add(time.Duration(s.getCurrentWeekIndex()) * oneWeek)
}

// setTime renews both tokens, which would expire during a long simulation.
func (s *simulation) setTime(instant time.Time) {
	s.league.Server.SetTime(lo.Latest(instant, s.league.Server.Clock.Now()))
	for _, client := range []*apptest.Client{s.league.Owner, s.league.Member} {
		client.Token = apptest.Decode[api.Credentials](client.Post("/auth/renew", nil)).AccessToken
	}
}

func (s *simulation) enterNextWeek() {
	s.setTime(s.getWeekEnd().Add(time.Duration(s.random.IntN(48)) * time.Hour))
}

func (s *simulation) skipWeeks() {
	s.setTime(s.getWeekEnd().Add(time.Duration(s.random.IntN(3)) * oneWeek))
}

func (s *simulation) completeWorkout() {
	if s.isMember {
		s.league.Member.CompleteWorkouts(s.league, 1+s.random.IntN(2))
	}
}

// startAsOwner advances the checkpoint, also while the member is absent.
func (s *simulation) startAsOwner() {
	s.league.Owner.CompleteWorkouts(s.league, 1)
}

// submitAtWeekEnd uploads in the next week: on time, in the grace period or too late.
func (s *simulation) submitAtWeekEnd() {
	if !s.isMember {
		return
	}
	s.setTime(s.getWeekEnd().Add(-10 * time.Minute))
	request := createRequest(s.league)
	s.league.Server.SetTime(request.DeadlineAt.Add(time.Duration(s.random.IntN(6)-2) * time.Minute))
	postSession(s.league.Owner, s.league).RequireSuccess()
	if response := uploadSelfie(s.league, request, request.CreatedAt); response.Status == http.StatusCreated {
		s.selfie = new(apptest.Decode[api.Selfie](response))
	}
	s.league.Server.Clock.Advance(30 * time.Minute)
}

func (s *simulation) reviewSelfie() {
	if s.selfie != nil && s.league.Server.Clock.Now().Before(*s.selfie.AutoApprovesAt) {
		decision := lo.Ternary(s.random.IntN(2) == 0, api.ReviewInputDecisionApprove, api.ReviewInputDecisionReject)
		s.league.Owner.ReviewSelfie(*s.selfie, decision).RequireSuccess()
		s.selfie = nil
	}
}

func (s *simulation) changeGoal() {
	goal := 1 + s.random.IntN(2)
	setGoal(s.league, goal)
	s.goals[s.getCurrentWeekIndex()] = goal
}

func (s *simulation) toggleAway() {
	if !s.isMember {
		return
	}
	weekOffset := s.random.IntN(3)
	weekIndex := s.getCurrentWeekIndex() + weekOffset
	weekKey := s.league.Member.GetDashboard(s.league).AwayWeeks[weekOffset].Week.Key
	method := lo.Ternary(s.awayWeeks[weekIndex], http.MethodDelete, http.MethodPut)
	s.league.Member.Send(method, s.league.FormatPath("/away-weeks/"+weekKey), nil).RequireSuccess()
	s.awayWeeks[weekIndex] = !s.awayWeeks[weekIndex]
}

func (s *simulation) leaveLeague() {
	if s.isMember {
		s.league.Member.Leave(s.league)
		s.isMember = false
	}
}

func (s *simulation) rejoinLeague() {
	s.league.Member.Join(s.league)
	s.isMember, s.joinWeeks[s.getCurrentWeekIndex()] = true, true
}

// recomputeStatistics replaces the totals of statistics with ones computed from
// every session since the league's first week.
func (s *simulation) recomputeStatistics(statistics api.Statistics) api.Statistics {
	var sessions []model.Session
	require.NoError(s.t, s.league.Server.DB.Joins("Request").Joins("Selfie").Find(&sessions, "sessions.user_id = ?", s.league.Member.ID).Error)
	statistics.SelfiesOnTime = lo.CountBy(sessions, func(session model.Session) bool { return session.Selfie != nil })
	statistics.SelfiesRequested = lo.CountBy(sessions, func(session model.Session) bool { return session.Request != nil })
	statistics.CountedWorkouts, statistics.CurrentStreak, statistics.BestStreak = 0, 0, 0

	sessionsByWeek := lo.GroupBy(sessions, func(session model.Session) int { return getWeekIndex(session.StartedAt) })
	goal := 0
	for index := range s.getCurrentWeekIndex() + 1 {
		goal = lo.ValueOr(s.goals, index, goal)
		states := lo.CountValuesBy(sessionsByWeek[index], func(session model.Session) api.SessionState { return session.State })
		count := states["approved"] + states["unchallenged"]
		pendingCount := states["open"] + states["requested"] + states["submitted"]
		if count >= goal {
			statistics.CurrentStreak++
		} else if index < s.getCurrentWeekIndex() && pendingCount == 0 && !s.joinWeeks[index] && !s.awayWeeks[index] {
			statistics.CurrentStreak = 0
		}
		statistics.BestStreak = max(statistics.BestStreak, statistics.CurrentStreak)
		statistics.CountedWorkouts += count
	}
	return statistics
}
