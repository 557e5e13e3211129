// Package mail sends email.
package mail

// Sender delivers email.
type Sender any
