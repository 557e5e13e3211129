package notification

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/database"
	"sweatproof/server/internal/model"
)

const (
	maxListedCount = 100
	// maxExaminedEvents applies to workout events and to chat events separately,
	// so that a busy chat cannot hide a selfie request.
	maxExaminedEvents = 1000
	// pollOverlap covers an event that commits after its time was read.
	pollOverlap = time.Minute
)

// selectWorkoutEvents spells the types out, because PostgreSQL does not match a
// partial index against parameters.
var selectWorkoutEvents = fmt.Sprintf(`SELECT league_events.* FROM memberships JOIN league_events USING (league_id)
	WHERE user_id = ? AND status = 'active' AND created_at >= ? AND type IN ('%s')
	ORDER BY created_at DESC LIMIT ?`,
	strings.Join(lo.Map(workoutEventTypes, func(eventType model.EventType, _ int) string { return string(eventType) }), "', '"))

const selectUnreadChatEvents = `SELECT unread.* FROM memberships, LATERAL (
		SELECT * FROM league_events
		WHERE league_events.league_id = memberships.league_id AND sequence > last_read_sequence AND type = 'message.new'
		ORDER BY sequence DESC LIMIT @limit) AS unread
	WHERE user_id = @userID AND status = 'active' AND chat_alert_mode <> 'muted' AND created_at >= @since
	ORDER BY created_at DESC, sequence DESC LIMIT @limit`

// List returns the user's notifications from since on that still matter, oldest first.
func (s *Service) List(ctx context.Context, userID uuid.UUID, since time.Time) (api.NotificationList, error) {
	now := model.ReadClock(s.clock)
	since = lo.Latest(since, now.Add(-maxAge))
	var notifications []addressed
	err := database.ReadSnapshot(ctx, s.db, func(db *gorm.DB) error {
		events, err := listCandidateEvents(db, userID, since)
		if err != nil || len(events) == 0 {
			return err
		}
		leagues, err := access.ListLeagues(db, userID)
		if err != nil {
			return err
		}
		notifications, err = addressEvents(db, leagues, events, now)
		return err
	})
	own := lo.FilterMap(notifications, func(item addressed, _ int) (api.Notification, bool) {
		return item.notification, slices.Contains(item.recipientIDs, userID)
	})
	own = own[:min(len(own), maxListedCount)]
	slices.SortFunc(own, func(first, second api.Notification) int {
		return cmp.Or(first.CreatedAt.Compare(second.CreatedAt), cmp.Compare(first.Sequence, second.Sequence))
	})
	return api.NotificationList{Notifications: own, NextSince: lo.Latest(since, now.Add(-pollOverlap))}, err
}

// listCandidateEvents returns workout events and then chat events, each newest first.
func listCandidateEvents(db *gorm.DB, userID uuid.UUID, since time.Time) ([]model.LeagueEvent, error) {
	var workoutEvents, chatEvents []model.LeagueEvent
	if err := db.Raw(selectWorkoutEvents, userID, since, maxExaminedEvents).Scan(&workoutEvents).Error; err != nil {
		return nil, err
	}
	parameters := map[string]any{"userID": userID, "since": since, "limit": maxExaminedEvents}
	err := db.Raw(selectUnreadChatEvents, parameters).Scan(&chatEvents).Error
	return append(workoutEvents, chatEvents...), err
}
