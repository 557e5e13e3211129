package model

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
)

// IDList is a jsonb array of ids. GORM's JSON serializer does not serve here: it
// makes a LEFT JOIN without a match yield an empty struct instead of nil.
type IDList []uuid.UUID

// Scan implements sql.Scanner.
func (l *IDList) Scan(source any) error {
	data, ok := source.([]byte)
	if !ok {
		return fmt.Errorf("scan IDList: source has type %T, expected []byte", source)
	}
	return json.Unmarshal(data, l)
}

// Value implements driver.Valuer.
func (l IDList) Value() (driver.Value, error) {
	return json.Marshal(l)
}

// GormDataType tells GORM that the list is a column and not an association.
func (IDList) GormDataType() string { return "jsonb" }
