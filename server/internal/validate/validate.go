// Package validate checks single fields of input that the OpenAPI validator does not see, and
// reports them with the same error codes.
package validate

import (
	"cmp"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"splitline/server/internal/apperror"
)

const minYear, maxYear = 1900, 9998

// CheckID rejects the nil UUID, which is how a missing id decodes.
func CheckID(field string, id uuid.UUID) error {
	if id == uuid.Nil {
		return apperror.NewField(field, "required", "%s is missing", field)
	}
	return nil
}

// CheckEnum rejects a value that is not a member of its generated enum type.
func CheckEnum(field string, value interface{ Valid() bool }) error {
	if !value.Valid() {
		return apperror.NewField(field, "invalid_value", "%s is not a member of %T", field, value)
	}
	return nil
}

// CheckText rejects more than maxLength characters, and NUL, which PostgreSQL cannot store. A nil
// text is valid.
func CheckText(field string, text *string, maxLength int) error {
	switch {
	case text == nil:
		return nil
	case utf8.RuneCountInString(*text) > maxLength:
		return apperror.NewField(field, "too_long", "%s has more than %d characters", field, maxLength)
	case strings.ContainsRune(*text, 0):
		return apperror.NewField(field, "invalid_text", "%s contains a NUL character", field)
	}
	return nil
}

// CheckRange rejects a value outside the inclusive range. A nil value is valid.
func CheckRange[Number cmp.Ordered](field string, value *Number, minValue, maxValue Number) error {
	if value != nil && (*value < minValue || *value > maxValue) {
		return apperror.NewField(field, "out_of_range", "%s is %v, expected %v to %v", field, *value, minValue, maxValue)
	}
	return nil
}

// CheckTime rejects the zero time, which is how a missing time decodes, and a year that RFC 3339
// cannot express in every time zone. A nil value is valid.
func CheckTime(field string, value *time.Time) error {
	switch {
	case value == nil:
		return nil
	case value.IsZero():
		return apperror.NewField(field, "required", "%s is missing", field)
	case value.Year() < minYear || value.Year() > maxYear:
		return apperror.NewField(field, "out_of_range", "the year of %s is %d, expected %d to %d", field, value.Year(), minYear, maxYear)
	}
	return nil
}
