package database

import (
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/samber/lo"
)

// ToArray passes values as one array parameter. GORM expands a slice to one
// parameter per element, which makes the driver prepare a statement per length.
func ToArray[Value any](values []Value) pgtype.Array[Value] {
	return pgtype.Array[Value]{
		Elements: values,
		Dims:     []pgtype.ArrayDimension{{Length: int32(len(values)), LowerBound: 1}},
		Valid:    true,
	}
}

// ToColumn is ToArray for one field of each row, as an argument of unnest.
func ToColumn[Row, Value any](rows []Row, getValue func(row Row) Value) pgtype.Array[Value] {
	return ToArray(lo.Map(rows, func(row Row, _ int) Value { return getValue(row) }))
}
