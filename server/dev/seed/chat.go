package seed

import (
	"net/http"
	"net/url"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sweatproof/server/api"
	"sweatproof/server/internal/requestbody"
)

const day = 24 * time.Hour

// chatLine is one message. If it has a mention, the first "@" of text marks it.
type chatLine struct {
	age       time.Duration
	sender    member
	text      string
	mention   *member
	hasPhoto  bool
	isReply   bool // to the previous line
	reactions map[string][]member
}

var dawnPatrolChat = []chatLine{
	{age: 3*day + 40*time.Minute, sender: lena, text: "The pool is heated again, so I'm out of excuses"},
	{age: 3*day + 32*time.Minute, sender: maya, text: "Welcome back! We missed your selfies", isReply: true,
		reactions: map[string][]member{"❤️": {lena}}},
	{age: 2*day + 25*time.Minute, sender: jonas, text: "Who asks for a selfie in the middle of a deadlift?"},
	{age: 2*day + 21*time.Minute, sender: priya, text: "Rules are rules 😇",
		reactions: map[string][]member{"😂": {maya, theo, sam}}},
	{age: day + 18*time.Minute, sender: theo, text: "Ice on the river path today. Go slow by the bridge"},
	{age: day + 12*time.Minute, sender: maya, text: "Thanks @, taking the park loop instead", mention: &theo},
	{age: 36 * time.Minute, sender: priya, hasPhoto: true,
		reactions: map[string][]member{"🔥": {maya, jonas, lena}, "💪": {theo}}},
	{age: 30 * time.Minute, sender: maya, text: "Show-off. I'll head in soon"},
	{age: 17 * time.Minute, sender: jonas, text: "@ we'll be checking 👀", mention: &maya, isReply: true},
	{age: 4 * time.Minute, sender: theo, text: "Track on Saturday, anyone?"},
	{age: 3 * time.Minute, sender: lena, text: "Only if there's coffee after"},
}

var officeLiftersChat = []chatLine{
	{age: day + 3*time.Hour, sender: sam, text: "The squat rack is free after six"},
	{age: day + 2*time.Hour, sender: maya, text: "Save me a spot", reactions: map[string][]member{"👍": {sam}}},
}

// scheduleChat leaves each member's read position at their own last message.
func (s *seeder) scheduleChat(league *api.League, lines []chatLine) {
	var previous api.Message
	for _, line := range lines {
		s.schedule(s.now.Add(-line.age), func() {
			leaguePath := "/leagues/" + league.ID.String()
			input := api.MessageInput{ClientID: uuid.New(), Text: line.text}
			if line.isReply {
				input.ReplyToID = &previous.ID
			}
			if line.mention != nil {
				prefix, _, _ := strings.Cut(line.text, "@")
				input.Mentions = &[]api.Mention{
					{UserID: s.credentials[*line.mention].User.ID, Offset: utf8.RuneCountInString(prefix)},
				}
			}
			if line.hasPhoto {
				photo := requestbody.Form{Image: drawPortrait(line.sender, 2)}
				input.ImageID = new(send[api.Image](s, line.sender, http.MethodPost, leaguePath+"/images", photo).ID)
			}
			receipt := send[api.MessageReceipt](s, line.sender, http.MethodPost, leaguePath+"/messages", input)
			previous = lo.FromPtr(receipt.Message)
			send[api.ReadState](s, line.sender, http.MethodPut, leaguePath+"/read", api.ReadInput{Sequence: previous.Sequence})
			s.addReactions(previous, line.reactions)
		})
	}
}

func (s *seeder) addReactions(message api.Message, reactions map[string][]member) {
	for emoji, reactors := range reactions {
		for _, reactor := range reactors {
			send[any](s, reactor, http.MethodPut, "/messages/"+message.ID.String()+"/reactions/"+url.PathEscape(emoji), nil)
		}
	}
}
