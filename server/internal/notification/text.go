package notification

import (
	"cmp"
	"fmt"
	"math"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/rivo/uniseg"
	"github.com/samber/lo"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/model"
)

// maxBodySize, in bytes, keeps an APNs payload under its limit of 4096 even if
// JSON escapes every byte of the body and the title to six.
const maxBodySize = 400

var workoutPhrases = map[api.WorkoutKind]string{
	api.WorkoutKindGym:   "a gym workout",
	api.WorkoutKindRun:   "a run",
	api.WorkoutKindRide:  "a ride",
	api.WorkoutKindSwim:  "a swim",
	api.WorkoutKindClass: "a class",
	api.WorkoutKindSport: "a sports session",
}

// content is the part of a notification that depends on the event's type.
type content struct {
	channel api.NotificationChannel
	title   string
	body    string
	path    string
}

func renderNotification(current subject, now time.Time) api.Notification {
	event := current.event
	var rendered content
	if isChatEvent(event) {
		rendered = renderMessage(current.league, current.message.Message)
	} else {
		rendered = renderWorkoutEvent(current, now)
	}
	return api.Notification{
		ID:        fmt.Sprintf("%s:%d", event.LeagueID, event.Sequence),
		Type:      api.NotificationType(event.Type),
		Channel:   rendered.channel,
		LeagueID:  event.LeagueID,
		Sequence:  event.Sequence,
		SubjectID: event.RefID,
		Title:     rendered.title,
		Body:      truncateBody(rendered.body),
		URL:       "sweatproof://" + rendered.path,
		CreatedAt: event.CreatedAt,
		ExpiresAt: findDeadline(current),
	}
}

func renderMessage(league access.League, message model.Message) content {
	mentionedIDs := lo.SliceToMap(message.Mentions, func(mention api.Mention) (int, uuid.UUID) {
		return mention.Offset, mention.UserID
	})
	var body strings.Builder
	if message.ImageID != nil {
		body.WriteString("📷 ")
	}
	for offset, character := range []rune(cmp.Or(message.Text, "Photo")) {
		body.WriteRune(character)
		if userID, isMention := mentionedIDs[offset]; isMention {
			body.WriteString(getName(league, userID))
		}
	}
	return content{
		channel: api.NotificationChannelChat,
		title:   getName(league, message.SenderID) + " · " + league.Name,
		body:    body.String(),
		path:    fmt.Sprintf("leagues/%s/messages/%s", league.ID, message.ID),
	}
}

func renderWorkoutEvent(current subject, now time.Time) content {
	session, leagueName := current.session, current.league.Name
	actorName := getName(current.league, lo.FromPtr(current.event.ActorID))
	phrase := cmp.Or(workoutPhrases[lo.FromPtr(session.Kind)], "a workout")
	noun := strings.TrimPrefix(phrase, "a ")
	aboutRequest := func(title, body string) content {
		return content{api.NotificationChannelSelfieChecks, title, body, "requests/" + session.Request.ID.String()}
	}
	aboutSelfie := func(title, body string) content {
		return content{api.NotificationChannelWorkouts, title, body, "selfies/" + session.Selfie.ID.String()}
	}

	switch current.event.Type {
	case model.EventSessionStarted:
		return content{
			channel: api.NotificationChannelWorkouts,
			title:   fmt.Sprintf("%s started %s", actorName, phrase),
			body:    fmt.Sprintf("You have %s to ask for a selfie in %s.", formatMinutes(session.RequestWindowEndsAt.Sub(now)), leagueName),
			path:    "leagues/" + session.LeagueID.String(),
		}
	case model.EventRequestCreated:
		return aboutRequest(actorName+" wants proof",
			fmt.Sprintf("Send a selfie within %s so your %s counts in %s.", formatMinutes(session.Request.DeadlineAt.Sub(now)), noun, leagueName))
	case model.EventRequestReminder:
		return aboutRequest(formatMinutes(session.Request.DeadlineAt.Sub(now))+" left for your selfie",
			fmt.Sprintf("Send it now so your %s counts in %s.", noun, leagueName))
	case model.EventSelfieSubmitted:
		return aboutSelfie(actorName+" sent a selfie", fmt.Sprintf("Take a look at their %s in %s.", noun, leagueName))
	case model.EventSelfieApproved:
		title := lo.Ternary(current.event.ActorID == nil, "Your selfie was approved", actorName+" approved your selfie")
		return aboutSelfie(title, fmt.Sprintf("Your %s counts in %s.", noun, leagueName))
	case model.EventSelfieRejected:
		return aboutSelfie(actorName+" rejected your selfie",
			lo.FromPtrOr(session.Selfie.RejectionReason, fmt.Sprintf("Your %s won’t count in %s.", noun, leagueName)))
	default:
		return aboutSelfie(actorName+" commented on your selfie", current.comment.Text)
	}
}

func getName(league access.League, userID uuid.UUID) string {
	switch member := league.GetMember(userID); {
	case member.Deleted:
		return "Deleted user"
	case !member.IsActive():
		return "Former member"
	default:
		return member.DisplayName
	}
}

func formatMinutes(duration time.Duration) string {
	minuteCount := int(math.Round(duration.Minutes()))
	if minuteCount <= 1 {
		return "1 minute"
	}
	return fmt.Sprintf("%d minutes", minuteCount)
}

// truncateBody cuts between grapheme clusters, so it never splits an emoji.
func truncateBody(body string) string {
	if len(body) <= maxBodySize {
		return body
	}
	clusters := uniseg.NewGraphemes(body)
	for clusters.Next() {
		if start, end := clusters.Positions(); end > maxBodySize {
			return body[:start] + "…"
		}
	}
	return body
}
