package database

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// uuidCodec sends a uuid.UUID as its bytes. Without it, pgx formats each one as
// text through driver.Valuer and parses it again.
type uuidCodec struct{ pgtype.UUIDCodec }

func (c uuidCodec) PlanEncode(types *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	switch value.(type) {
	case uuid.UUID, *uuid.UUID:
		if format == pgtype.BinaryFormatCode {
			return uuidEncodePlan{}
		}
	}
	return c.UUIDCodec.PlanEncode(types, oid, format, value)
}

type uuidEncodePlan struct{}

// Encode returns nil for NULL.
func (uuidEncodePlan) Encode(value any, buffer []byte) ([]byte, error) {
	if id, isValue := value.(uuid.UUID); isValue {
		return append(buffer, id[:]...), nil
	}
	if id := value.(*uuid.UUID); id != nil {
		return append(buffer, id[:]...), nil
	}
	return nil, nil
}
