// Package push delivers notifications to devices.
package push

// Sender delivers notifications.
type Sender any
