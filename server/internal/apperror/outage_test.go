package apperror

import (
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"syscall"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"

	"sweatproof/server/api"
)

func TestOutageIsUnavailable(t *testing.T) {
	for _, cause := range []error{
		driver.ErrBadConn,
		io.ErrUnexpectedEOF,
		&net.OpError{Op: "read", Err: syscall.ECONNRESET},
		&pgconn.PgError{Code: "57P01", Message: "terminating connection due to administrator command"},
		&pgconn.PgError{Code: "53100", Message: "could not extend file"},
		&pgconn.PgError{Code: "25006", Message: "cannot execute INSERT in a read-only transaction"},
	} {
		assert.Equal(t, api.ErrorCodeUnavailable, Classify(fmt.Errorf("query: %w", cause)).Code, cause)
	}
}

func TestFaultOfTheServerIsInternal(t *testing.T) {
	for _, cause := range []error{
		errors.New("unexpected state"),
		&pgconn.PgError{Code: "23505", Message: "duplicate key value violates unique constraint"},
		&pgconn.PgError{Code: "40P01", Message: "deadlock detected"},
	} {
		assert.Equal(t, api.ErrorCodeInternal, Classify(cause).Code, cause)
	}
}
