package app

import (
	"context"

	"sweatproof/server/internal/event"
	"sweatproof/server/internal/httpapi"
)

const settleTaskType = "workout:settle"

func (a *App) wireWorkouts(context.Context) error {
	a.handlers.WorkoutHandlers = httpapi.WorkoutHandlers{Workouts: a.workouts, Reader: a.reader}
	a.handlers.HistoryHandlers = httpapi.HistoryHandlers{Workouts: a.workouts, Reader: a.reader}

	a.Jobs.AddHandler(settleTaskType, a.workouts.SettleLeague)
	a.Jobs.AddScan("due sessions", a.workouts.SettleAllLeagues)
	a.log.AddListener(func(_ context.Context, commit event.Commit) {
		for _, changed := range commit.Leagues {
			for _, dueAt := range changed.Deadlines {
				a.Jobs.Enqueue(settleTaskType, changed.League.ID, a.Clock.Until(dueAt))
			}
		}
	})
	return nil
}
