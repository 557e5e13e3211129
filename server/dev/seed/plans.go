package seed

import (
	"time"

	"sweatproof/server/api"
)

const pastWeekCount = 11

type member struct {
	name        string
	skinColor   string
	hairColor   string
	hasLongHair bool
}

var (
	maya  = member{name: "Maya Okafor", skinColor: "#8D5A3B", hairColor: "#1C1410", hasLongHair: true}
	jonas = member{name: "Jonas Richter", skinColor: "#F0C09C", hairColor: "#5B3A21"}
	priya = member{name: "Priya Nair", skinColor: "#B97A50", hairColor: "#2B1D16", hasLongHair: true}
	theo  = member{name: "Theo Adams", skinColor: "#74472C", hairColor: "#15100D"}
	sam   = member{name: "Sam Kim", skinColor: "#EBC39E", hairColor: "#17171C"}
	lena  = member{name: "Lena Fischer", skinColor: "#F5CDB0", hairColor: "#B9792F", hasLongHair: true}

	members = []member{maya, jonas, priya, theo, sam, lena}
)

// routine is one member's training in one league.
type routine struct {
	member member
	kind   api.WorkoutKind
	// dayIndexes are the member's days, from 0 for Monday. A week with n workouts uses the first n.
	dayIndexes []int
	// weeklyCounts ends with the current week, of which only the past days happen.
	// A week with none is marked as away.
	weeklyCounts [pastWeekCount + 1]int
}

// leaguePlan lists the owner's routine first.
type leaguePlan struct {
	name       string
	weeklyGoal int
	timeOfDay  time.Duration
	routines   []routine
}

var dawnPatrolPlan = leaguePlan{
	name: "Dawn Patrol", weeklyGoal: 4, timeOfDay: 6 * time.Hour,
	routines: []routine{
		{maya, api.WorkoutKindRun, []int{0, 1, 3, 5, 6}, [...]int{3, 4, 4, 2, 3, 4, 5, 4, 4, 5, 4, 3}},
		{jonas, api.WorkoutKindGym, []int{0, 2, 5, 6, 3}, [...]int{4, 2, 3, 4, 4, 3, 2, 4, 3, 4, 4, 2}},
		{priya, api.WorkoutKindClass, []int{0, 1, 2, 3, 5}, [...]int{4, 4, 3, 4, 4, 5, 4, 4, 4, 4, 5, 4}},
		{theo, api.WorkoutKindRide, []int{1, 3, 5, 6}, [...]int{2, 3, 4, 1, 3, 4, 4, 2, 4, 3, 4, 3}},
		{sam, api.WorkoutKindSport, []int{2, 5, 0, 6}, [...]int{1, 2, 2, 3, 4, 2, 3, 4, 4, 4, 3, 2}},
		{lena, api.WorkoutKindSwim, []int{1, 2, 4, 6}, [...]int{4, 4, 4, 3, 0, 2, 4, 1, 4, 4, 4, 3}},
	},
}

var officeLiftersPlan = leaguePlan{
	name: "Office Lifters", weeklyGoal: 2, timeOfDay: 18 * time.Hour,
	routines: []routine{
		{sam, api.WorkoutKindGym, []int{1, 3}, [...]int{2, 2, 1, 2, 2, 2, 1, 2, 2, 2, 2, 2}},
		{maya, api.WorkoutKindGym, []int{0, 2, 3}, [...]int{1, 2, 0, 2, 2, 1, 2, 1, 2, 2, 2, 3}},
		{theo, api.WorkoutKindGym, []int{2, 4}, [...]int{0, 1, 2, 1, 0, 2, 1, 2, 0, 1, 2, 1}},
		{lena, api.WorkoutKindClass, []int{3, 0}, [...]int{1, 1, 2, 0, 0, 1, 2, 2, 1, 2, 1, 1}},
	},
}

var comments = []string{
	"That headband is doing overtime",
	"How are you smiling at this hour?",
	"Proof accepted. Respect 💪",
	"Okay, now I have to go too",
	"Look at that post-workout glow",
}
