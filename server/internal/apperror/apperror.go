// Package apperror defines the errors that the API reports to clients.
package apperror

import "fmt"

// Kind classifies an Error. Package httpapi maps each Kind to an HTTP status.
type Kind int

// The kinds of Error.
const (
	Invalid Kind = iota + 1
	Unauthenticated
	Forbidden
	Conflict
	Gone
	TooLarge
	UnsupportedType
	RateLimited
	Unavailable
)

// Error is an expected failure. Clients translate Code and the values of Fields.
type Error struct {
	Kind    Kind
	Code    string
	Message string
	Fields  map[string]string
}

// New returns an Error with a snake_case code and a formatted message.
func New(kind Kind, code, format string, args ...any) *Error {
	return &Error{Kind: kind, Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewField returns an Invalid error that reports code at the named request field.
func NewField(field, code, format string, args ...any) *Error {
	err := New(Invalid, code, format, args...)
	err.Fields = map[string]string{field: code}
	return err
}

func (e *Error) Error() string { return e.Code + ": " + e.Message }

// Is makes errors.Is match two Errors with the same Code.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}
