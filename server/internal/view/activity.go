package view

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/cursor"
	"sweatproof/server/internal/model"
)

// isActivity repeats the predicate of the index league_events_activity, which
// the planner can use only when the types are literals.
const isActivity = `type IN ('session.started', 'request.created', 'selfie.approved', 'member.joined', 'goal.met')`

// ActivityFilter selects part of a league's Activity.
type ActivityFilter struct {
	// WeekKey is nil for the current week.
	WeekKey     *string
	SelfiesOnly bool
}

// ListActivity returns a page of one week's events, newest first.
func (r *Reader) ListActivity(ctx context.Context, leagueID, viewerID uuid.UUID, filter ActivityFilter, page Page) (api.ActivityPage, error) {
	before, err := cursor.Decode[int64](page.Cursor)
	if err != nil {
		return api.ActivityPage{}, err
	}
	return readWorkouts(ctx, r, viewerID, func(s *snapshot) (api.ActivityPage, error) {
		league, err := s.findLeague(leagueID)
		if err != nil {
			return api.ActivityPage{}, err
		}
		bounds, err := s.findWeek(league, lo.FromPtrOr(filter.WeekKey, league.FindWeek(s.now).Key))
		if err != nil {
			return api.ActivityPage{}, err
		}
		query := s.db.Where(isActivity).Where(isActivityVisible(viewerID)).
			Where("league_id = ? AND created_at >= ? AND created_at < ?", leagueID, bounds.StartsAt, bounds.EndsAt)
		if filter.SelfiesOnly {
			query = query.Where("type = ?", model.EventSelfieApproved)
		}
		if before != nil {
			query = query.Where("(created_at, sequence) < (?, ?)", before.Time, before.Key)
		}
		var events []model.LeagueEvent
		if err := query.Order("created_at DESC, sequence DESC").Limit(page.Limit + 1).Find(&events).Error; err != nil {
			return api.ActivityPage{}, err
		}
		events, nextCursor, err := cursor.CutPage(events, page.Limit, func(event model.LeagueEvent) cursor.Position[int64] {
			return cursor.Position[int64]{Time: event.CreatedAt, Key: event.Sequence}
		})
		if err != nil {
			return api.ActivityPage{}, err
		}
		items, err := s.renderActivity(league, events)
		return api.ActivityPage{Week: s.renderWeek(league, bounds), Items: items, NextCursor: nextCursor}, err
	})
}

// isActivityVisible filters in SQL, so that hidden events never shorten a page.
func isActivityVisible(viewerID uuid.UUID) clause.Expr {
	return gorm.Expr(`CASE type
		WHEN 'selfie.approved' THEN (SELECT ? FROM selfies WHERE selfies.id = ref_id)
		WHEN 'request.created' THEN actor_id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = ?)
		ELSE true END`, access.IsSelfieVisible("selfies", viewerID), viewerID)
}

func (s *snapshot) renderActivity(league access.League, events []model.LeagueEvent) ([]api.ActivityItem, error) {
	sessionsByRef, selfiesByID, err := s.loadActivitySubjects(events)
	return lo.Map(events, func(event model.LeagueEvent, _ int) api.ActivityItem {
		item := api.ActivityItem{
			ID:        fmt.Sprintf("%s:%d", league.ID, event.Sequence),
			LeagueID:  league.ID,
			Type:      api.ActivityType(event.Type),
			ActorID:   lo.FromPtr(event.ActorID),
			RefID:     event.RefID,
			CreatedAt: event.CreatedAt,
			Session:   sessionsByRef[event.RefID],
		}
		if event.Type == model.EventSelfieApproved {
			selfie := selfiesByID[event.RefID]
			item.Selfie, item.ActorID = &selfie, selfie.UserID
		}
		item.Actor = RenderPerson(league, item.ActorID)
		return item
	}), err
}

// loadActivitySubjects indexes the events' sessions by their own id and their
// request's id, and the visible selfies by id.
func (s *snapshot) loadActivitySubjects(events []model.LeagueEvent) (map[uuid.UUID]*api.Session, map[uuid.UUID]api.Selfie, error) {
	refIDs := lo.Map(events, func(event model.LeagueEvent, _ int) uuid.UUID { return event.RefID })
	var sessions []model.Session
	err := s.querySessions().Where(`sessions.id IN (
		SELECT id FROM sessions WHERE id IN ?
		UNION ALL SELECT session_id FROM selfie_requests WHERE id IN ?
		UNION ALL SELECT session_id FROM selfies WHERE id IN ?)`, refIDs, refIDs, refIDs).Find(&sessions).Error
	if err != nil {
		return nil, nil, err
	}
	sessionsByRef := map[uuid.UUID]*api.Session{}
	for _, session := range s.renderSessions(sessions) {
		sessionsByRef[session.ID] = &session
		if session.Request != nil {
			sessionsByRef[session.Request.ID] = &session
		}
	}
	selfies, err := s.renderSelfies(lo.Filter(sessions, hasSelfie))
	return sessionsByRef, lo.KeyBy(selfies, func(selfie api.Selfie) uuid.UUID { return selfie.ID }), err
}
