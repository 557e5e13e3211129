// Package apperror defines the failures that a client may be told about.
package apperror

import (
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"sweatproof/server/api"
)

// Error is a failure with a stable code. Any other error is internal.
type Error struct {
	Code    api.ErrorCode
	Message string
	// RetryAfter is set when a limit resets with time.
	RetryAfter time.Duration
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// ErrNotFound covers both missing and inaccessible resources, so that a client
// cannot tell them apart.
var ErrNotFound = New(api.ErrorCodeNotFound, "resource does not exist or is not accessible")

// ErrUnauthenticated reports a missing, expired or revoked access token.
var ErrUnauthenticated = New(api.ErrorCodeUnauthenticated, "access token is missing, expired or revoked")

// New returns an Error with a formatted message.
func New(code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// Classify returns the form of err that is safe to send to a client.
func Classify(err error) *Error {
	if known, ok := errors.AsType[*Error](err); ok {
		return known
	}
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return ErrNotFound
	}
	if isOutage(err) {
		return New(api.ErrorCodeUnavailable, "the database or the image storage is unavailable")
	}
	return New(api.ErrorCodeInternal, "internal server error")
}
