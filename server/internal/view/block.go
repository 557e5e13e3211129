package view

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/model"
)

// ListBlocks returns the users whom the viewer has blocked. Only those who
// currently share a league with the viewer have a name.
func (r *Reader) ListBlocks(ctx context.Context, viewerID uuid.UUID) (api.BlockList, error) {
	return readSnapshot(ctx, r, viewerID, func(s *snapshot) (api.BlockList, error) {
		leagues, err := s.listLeagues()
		if err != nil {
			return api.BlockList{}, err
		}
		var users []model.User
		err = s.db.Where("id IN (SELECT blocked_id FROM blocks WHERE blocker_id = ?)", viewerID).Order("id").Find(&users).Error
		return api.BlockList{People: lo.Map(users, func(user model.User, _ int) api.Person {
			if user.Deleted {
				return api.Person{ID: user.ID, Status: api.PersonStatusDeleted}
			}
			sharedLeague, _ := lo.Find(leagues, func(league access.League) bool { return league.GetMember(user.ID).IsActive() })
			return RenderPerson(sharedLeague, user.ID)
		})}, err
	})
}
