package apperror

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/samber/lo"
)

var connectionErrors = []error{
	driver.ErrBadConn, sql.ErrConnDone, pgconn.ErrConnClosed, io.ErrUnexpectedEOF, context.DeadlineExceeded,
}

// outageStates are prefixes of PostgreSQL's SQLSTATE codes.
var outageStates = []string{
	"08",    // connection exception
	"25006", // read-only transaction, as on a standby after a failover
	"53",    // insufficient resources, such as a full disk
	"57P",   // shutdown or start-up
}

// isOutage reports whether err comes from a service that is down, so that the
// same request may succeed later.
func isOutage(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if _, ok := errors.AsType[*net.OpError](err); ok {
		return true
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return lo.SomeBy(outageStates, func(prefix string) bool { return strings.HasPrefix(postgresError.Code, prefix) })
	}
	return lo.SomeBy(connectionErrors, func(target error) bool { return errors.Is(err, target) })
}
