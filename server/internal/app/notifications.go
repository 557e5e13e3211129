package app

import "context"

func (a *App) wireNotifications(context.Context) error {
	return nil
}
