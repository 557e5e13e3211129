package app

import "context"

func (a *App) wirePrivacy(context.Context) error {
	return nil
}
