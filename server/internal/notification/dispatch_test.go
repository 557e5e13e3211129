package notification_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/notification"
)

// dispatchTogether inserts messageCount messages into each league and dispatches them
// in one call. It returns the league of each notification that userID receives.
func dispatchTogether(t *testing.T, userID uuid.UUID, messageCount int, leagues ...apptest.League) (notifiedLeagueIDs []uuid.UUID) {
	server := leagues[0].Server
	// The server's own scan does not see the messages of this transaction.
	tx := server.DB.Begin()
	defer tx.Rollback()
	for _, league := range leagues {
		league.Server = new(*server)
		league.Server.App = new(*server.App)
		league.Server.DB = tx
		league.InsertMessages(league.Owner.ID, messageCount)
	}
	service := notification.NewService(tx, server.Clock, server.Logger, func(userIDs []uuid.UUID, frame any) {
		if lo.Contains(userIDs, userID) {
			notifiedLeagueIDs = append(notifiedLeagueIDs, frame.(api.NotificationFrame).Notification.LeagueID)
		}
	}, nil)
	leagueIDs := lo.Map(leagues, func(league apptest.League, _ int) uuid.UUID { return league.ID })
	require.NoError(t, service.DispatchLeagues(t.Context(), leagueIDs))
	return notifiedLeagueIDs
}

func TestLeaguesDispatchedTogetherNotifyOnlyTheirOwnMembers(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	league, other := server.CreateLeague(), server.CreateLeague()

	assert.Equal(t, []uuid.UUID{league.ID}, dispatchTogether(t, league.Member.ID, 1, league, other))
}

func TestChatBurstLimitAppliesToEachLeagueOfADispatch(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	league, other := server.CreateLeague(), server.CreateLeague()
	league.Member.Join(other)

	notifiedLeagueIDs := dispatchTogether(t, league.Member.ID, 15, league, other)

	assert.Equal(t, map[uuid.UUID]int{league.ID: 10, other.ID: 10}, lo.CountValues(notifiedLeagueIDs))
}
