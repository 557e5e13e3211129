package workout

import (
	"context"

	"github.com/google/uuid"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/database"
	"sweatproof/server/internal/event"
	"sweatproof/server/internal/model"
	"sweatproof/server/internal/text"
)

const maxCommentLength = 500

// CreateComment adds a comment to a selfie and returns the comment's id.
func (s *Service) CreateComment(ctx context.Context, selfieID, userID uuid.UUID, input api.CommentInput) (uuid.UUID, error) {
	commentID := model.NewID()
	findSession := findByVisibleSelfie(selfieID, userID)
	err := s.writeSession(ctx, userID, findSession, func(write *event.LeagueWrite, _ *model.Session) error {
		existing, err := database.FindOptional[model.Comment](
			write.DB.Where("selfie_id = ? AND user_id = ? AND client_id = ?", selfieID, userID, input.ClientID))
		if err != nil {
			return err
		}
		if existing != nil {
			commentID = existing.ID
			return nil
		}
		commentText, err := text.CleanRequired("text", input.Text, maxCommentLength)
		if err != nil {
			return err
		}
		write.Append(model.EventCommentCreated, userID, commentID)
		return write.DB.Create(&model.Comment{
			ID:        commentID,
			SelfieID:  selfieID,
			LeagueID:  write.League.ID,
			UserID:    userID,
			ClientID:  input.ClientID,
			Text:      commentText,
			CreatedAt: write.Now,
		}).Error
	})
	return commentID, err
}

// DeleteComment erases the text of the user's own comment.
func (s *Service) DeleteComment(ctx context.Context, commentID, userID uuid.UUID) error {
	var comment model.Comment
	if err := s.DB.WithContext(ctx).Take(&comment, "id = ?", commentID).Error; err != nil {
		return err
	}
	return s.Log.WriteLeague(ctx, comment.LeagueID, userID, func(write *event.LeagueWrite) error {
		if comment.UserID != userID {
			return apperror.New(api.ErrorCodeForbidden, "only its author may delete a comment")
		}
		result := write.DB.Model(&comment).Where("NOT deleted").Updates(map[string]any{"deleted": true, "text": ""})
		if result.RowsAffected > 0 {
			write.Append(model.EventCommentDeleted, userID, commentID)
		}
		return result.Error
	})
}
