package app

import "context"

func (a *App) wireRealtime(context.Context) error {
	return nil
}
