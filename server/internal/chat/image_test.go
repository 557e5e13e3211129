package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/media"
	"sweatproof/server/internal/requestbody"
)

func newImageInput(imageID uuid.UUID) api.MessageInput {
	return api.MessageInput{ClientID: uuid.New(), ImageID: &imageID}
}

func TestImageIsStoredWithALongEdgeOf2048(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	image := apptest.Decode[api.Image](league.Owner.Post(league.FormatPath("/images"), requestbody.Form{Image: apptest.EncodeJPEG(4096, 64)}))

	assert.Equal(t, []int{2048, 32}, []int{image.Width, image.Height})
}

func TestImagePastTheSizeLimitIsRefused(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	response := league.Owner.Post(league.FormatPath("/images"), requestbody.Form{Image: make([]byte, media.MaxUploadBytes+1)})

	response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestImageIsServedToOthersOnlyOnceAttached(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	image := league.Owner.UploadChatImage(league)
	league.Member.Get(image.URL).RequireNotFound()

	message := league.Owner.CreateMessage(league, newImageInput(image.ID))

	assert.Equal(t, &image, message.Image)
	league.Member.Get(image.URL).RequireSuccess()
}

func TestOnlyTheSendersUnattachedImageOfTheLeagueIsAccepted(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	otherLeague := league.Member.CreateLeague(apptest.NewLeagueInput())

	for _, imageID := range []uuid.UUID{
		uuid.New(),
		league.Member.UploadChatImage(otherLeague).ID,
		league.Owner.UploadChatImage(league).ID,
		league.Member.SendImage(league).Image.ID,
		league.CreateSelfie().ImageID,
	} {
		league.Member.PostMessage(league, newImageInput(imageID)).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidImage)
	}
}

func TestRepeatedImageMessageReturnsTheFirst(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	input := newImageInput(league.Owner.UploadChatImage(league).ID)
	first := league.Owner.CreateMessage(league, input)

	assert.Equal(t, first, league.Owner.CreateMessage(league, input))
}

func TestRepeatWithAnotherImageLeavesThatImageUnattached(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	first := league.Owner.SendImage(league)
	secondImage := league.Owner.UploadChatImage(league)

	repeated := league.Owner.CreateMessage(league, api.MessageInput{ClientID: first.ClientID, ImageID: &secondImage.ID})

	assert.Equal(t, first, repeated)
	league.Owner.PostMessage(league, newImageInput(secondImage.ID)).RequireSuccess()
}

func TestUnattachedImageIsDeletedAfterADay(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	league := server.CreateLeague()
	image := league.Owner.UploadChatImage(league)
	server.Clock.Advance(24*time.Hour - time.Second)
	server.RunDueWork()
	league.Owner.Get(image.URL).RequireSuccess()

	server.Clock.Advance(time.Second)

	require.Eventually(t, func() bool {
		server.RunDueWork()
		return len(server.ListImageFiles()) == 0
	}, 20*time.Second, 10*time.Millisecond)
	league.Owner.Get(image.URL).RequireNotFound()
}

func TestAttachedImageDoesNotExpire(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	message := league.Owner.SendImage(league)

	league.Server.Clock.Advance(48 * time.Hour)
	league.Server.RunDueWork()

	league.Member.Get(message.Image.URL).RequireSuccess()
}

func TestMessageOutlivesTheImageOfADeletedAccount(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	expected := league.Member.CreateMessage(league, api.MessageInput{Text: "view", ImageID: new(league.Member.UploadChatImage(league).ID)})
	expected.Image, expected.ImageID = nil, nil

	league.Member.DeleteAccount()

	assert.Equal(t, []api.Message{expected}, league.Owner.ListMessages(league))
}
