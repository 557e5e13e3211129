// Package realtime delivers frames over WebSockets.
package realtime

// Hub holds the open sockets.
type Hub struct{}
