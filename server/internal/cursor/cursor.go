// Package cursor encodes positions in lists that are ordered by time and key.
package cursor

import (
	"encoding/base64"
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
)

// Key is the column that orders rows with equal times.
type Key interface{ uuid.UUID | int64 }

// Position identifies the last row of a page.
type Position[K Key] struct {
	Time time.Time `json:"t"`
	Key  K         `json:"k"`
}

// Decode parses a cursor from CutPage. It returns nil for a nil cursor.
func Decode[K Key](encoded *string) (*Position[K], error) {
	if encoded == nil {
		return nil, nil
	}
	var position Position[K]
	data, err := base64.RawURLEncoding.DecodeString(*encoded)
	if err != nil || json.Unmarshal(data, &position) != nil {
		return nil, apperror.New(api.ErrorCodeInvalidRequest, "cursor is not a nextCursor value of this list")
	}
	return &position, nil
}

// CutPage takes rows that were queried with a limit of limit+1. It returns the
// page and the next page's cursor, which is nil on the last page.
func CutPage[Row any, K Key](rows []Row, limit int, getPosition func(Row) Position[K]) ([]Row, *string, error) {
	if len(rows) <= limit {
		return rows, nil, nil
	}
	data, err := json.Marshal(getPosition(rows[limit-1]))
	return rows[:limit], new(base64.RawURLEncoding.EncodeToString(data)), err
}
