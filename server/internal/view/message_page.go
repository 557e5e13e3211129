package view

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/event"
	"sweatproof/server/internal/model"
)

// messageWindow bounds a page on both sides of a sequence.
type messageWindow struct {
	// pivot is the lowest sequence of the newer side.
	pivot              int64
	maxOlder, maxNewer int
}

// ListMessages returns a page of a league's messages, oldest first.
func (r *Reader) ListMessages(ctx context.Context, leagueID, viewerID uuid.UUID, params api.ListMessagesParams) (api.MessagePage, error) {
	if lo.Count([]bool{params.Before != nil, params.After != nil, params.Around != nil, lo.FromPtr(params.AroundUnread)}, true) > 1 {
		return api.MessagePage{}, apperror.New(api.ErrorCodeInvalidRequest, "at most one of before, after, around and aroundUnread may be set")
	}
	return readSnapshot(ctx, r, viewerID, func(s *snapshot) (api.MessagePage, error) {
		league, err := s.findLeague(leagueID)
		if err != nil {
			return api.MessagePage{}, err
		}
		window, err := s.findMessageWindow(league, params)
		if err != nil {
			return api.MessagePage{}, err
		}
		page, err := s.loadMessagePage(league, window, *params.Limit)
		if err != nil {
			return api.MessagePage{}, err
		}
		page.ReadState, err = findReadState(s.db, leagueID, viewerID)
		return page, err
	})
}

func (s *snapshot) queryMessages(league access.League) *gorm.DB {
	return s.db.Model(&model.Message{}).Where("league_id = ?", league.ID).Where(access.IsMessageVisible(s.viewerID))
}

func (s *snapshot) findMessageWindow(league access.League, params api.ListMessagesParams) (messageWindow, error) {
	limit := *params.Limit
	window := messageWindow{pivot: league.LastSequence + 1, maxOlder: limit, maxNewer: limit}
	var err error
	switch {
	case params.Before != nil:
		window.pivot, window.maxNewer = *params.Before, 0
	case params.After != nil:
		window.pivot, window.maxOlder = min(*params.After, league.LastSequence)+1, 0
	case params.Around != nil:
		err = s.queryMessages(league).Select("sequence").Where("id = ?", params.Around).Take(&window.pivot).Error
	case lo.FromPtr(params.AroundUnread):
		// Without an unread message, the pivot stays after the latest one.
		err = s.db.Model(&model.Membership{}).
			Select("coalesce((?), ?)", selectUnreadSequences(s.db, s.viewerID).Limit(1), window.pivot).
			Where("league_id = ? AND user_id = ?", league.ID, s.viewerID).Take(&window.pivot).Error
	}
	return window, err
}

func (s *snapshot) loadMessagePage(league access.League, window messageWindow, limit int) (api.MessagePage, error) {
	var olderIDs, newerIDs []uuid.UUID
	err := s.queryMessages(league).Where("sequence < ?", window.pivot).
		Order("sequence DESC").Limit(window.maxOlder+1).Pluck("id", &olderIDs).Error
	if err != nil {
		return api.MessagePage{}, err
	}
	err = s.queryMessages(league).Where("sequence >= ?", window.pivot).
		Order("sequence").Limit(window.maxNewer+1).Pluck("id", &newerIDs).Error
	if err != nil {
		return api.MessagePage{}, err
	}
	// Each side gets half of the page, and whatever the other side cannot fill.
	newerCount := min(len(newerIDs), window.maxNewer, limit-min(len(olderIDs), window.maxOlder, limit/2))
	olderCount := min(len(olderIDs), window.maxOlder, limit-newerCount)
	slices.Reverse(olderIDs[:olderCount])
	messageIDs := slices.Concat(olderIDs[:olderCount], newerIDs[:newerCount])

	messages, err := event.LoadMessages(s.db, messageIDs)
	viewer := league.GetMember(s.viewerID)
	return api.MessagePage{
		Messages: lo.Map(messageIDs, func(id uuid.UUID, _ int) api.Message { return renderMessage(viewer, messages[id]) }),
		HasOlder: len(olderIDs) > olderCount,
		HasNewer: len(newerIDs) > newerCount,
		Sequence: league.LastSequence,
	}, err
}
