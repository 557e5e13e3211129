package view

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/cursor"
	"sweatproof/server/internal/model"
)

// GetComment returns a comment that the viewer may see.
func (r *Reader) GetComment(ctx context.Context, commentID, viewerID uuid.UUID) (api.Comment, error) {
	return readSnapshot(ctx, r, viewerID, func(s *snapshot) (api.Comment, error) {
		var comment model.Comment
		if err := s.db.Where(access.IsCommentVisible(viewerID)).Take(&comment, "id = ?", commentID).Error; err != nil {
			return api.Comment{}, err
		}
		league, err := s.findLeague(comment.LeagueID)
		return renderComment(league, comment), err
	})
}

// ListComments returns a page of a selfie's comments, oldest first.
func (r *Reader) ListComments(ctx context.Context, selfieID, viewerID uuid.UUID, page Page) (api.CommentPage, error) {
	after, err := cursor.Decode[uuid.UUID](page.Cursor)
	if err != nil {
		return api.CommentPage{}, err
	}
	return readSnapshot(ctx, r, viewerID, func(s *snapshot) (api.CommentPage, error) {
		session, err := s.findSession(`"Selfie".id = ?`, selfieID)
		if err != nil {
			return api.CommentPage{}, err
		}
		query := s.db.Where("selfie_id = ?", selfieID).Where(access.IsCommentVisible(viewerID))
		if after != nil {
			query = query.Where("(created_at, id) > (?, ?)", after.Time, after.Key)
		}
		var comments []model.Comment
		if err := query.Order("created_at, id").Limit(page.Limit + 1).Find(&comments).Error; err != nil {
			return api.CommentPage{}, err
		}
		comments, nextCursor, err := cursor.CutPage(comments, page.Limit, func(comment model.Comment) cursor.Position[uuid.UUID] {
			return cursor.Position[uuid.UUID]{Time: comment.CreatedAt, Key: comment.ID}
		})
		return api.CommentPage{
			Comments: lo.Map(comments, func(comment model.Comment, _ int) api.Comment {
				return renderComment(s.leagues[session.LeagueID], comment)
			}),
			NextCursor: nextCursor,
		}, err
	})
}

// countComments returns the number of visible comments by selfie id.
func (s *snapshot) countComments(selfieIDs []uuid.UUID) (map[uuid.UUID]int, error) {
	if len(selfieIDs) == 0 {
		return nil, nil
	}
	var rows []lo.Entry[uuid.UUID, int]
	err := s.db.Model(&model.Comment{}).Select("selfie_id AS key, count(*) AS value").
		Where("selfie_id IN ?", selfieIDs).Where(access.IsCommentVisible(s.viewerID)).
		Group("selfie_id").Scan(&rows).Error
	return lo.FromEntries(rows), err
}

func renderComment(league access.League, comment model.Comment) api.Comment {
	return api.Comment{
		ID:        comment.ID,
		SelfieID:  comment.SelfieID,
		UserID:    comment.UserID,
		Author:    RenderPerson(league, comment.UserID),
		Text:      comment.Text,
		CreatedAt: comment.CreatedAt,
	}
}
