package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sweatproof/server/api"
	"sweatproof/server/internal/week"
)

// League is a group of friends with a weekly goal.
type League struct {
	ID              uuid.UUID
	Name            string
	OwnerID         uuid.UUID
	WeeklyGoal      int
	AllowExtra      bool
	WeekStartDay    int
	Timezone        string
	InviteCode      string
	InviteExpiresAt time.Time
	MemberLimit     int
	// LastSequence is the sequence of the league's latest event.
	LastSequence int64
	CreatedAt    time.Time
}

// FindWeek returns the league week that contains instant.
func (l League) FindWeek(instant time.Time) week.Bounds {
	return week.FindBounds(instant, l.getLocation(), time.Weekday(l.WeekStartDay))
}

// ParseWeekKey returns the league week with the given key, and false if there is none.
func (l League) ParseWeekKey(key string) (week.Bounds, bool) {
	return week.ParseKey(key, l.getLocation(), time.Weekday(l.WeekStartDay))
}

// getLocation cannot fail: Timezone is validated at creation and never changes.
func (l League) getLocation() *time.Location {
	return lo.Must(week.LoadLocation(l.Timezone))
}

// MembershipStatus tells whether a user is still in a league.
type MembershipStatus string

// The values of MembershipStatus.
const (
	MembershipActive  MembershipStatus = "active"
	MembershipLeft    MembershipStatus = "left"
	MembershipRemoved MembershipStatus = "removed"
)

// Membership is a user's present or past relation to a league. The owner's role
// is recorded only in League.OwnerID.
type Membership struct {
	LeagueID uuid.UUID `gorm:"primaryKey"`
	UserID   uuid.UUID `gorm:"primaryKey"`
	Status   MembershipStatus
	// JoinedAt is the time of the latest join.
	JoinedAt          time.Time
	ChatAlertMode     api.ChatAlertMode
	LastReadSequence  int64
	LastReadMessageAt *time.Time
}
