// Package textutil normalizes the names and email addresses that people type or import.
package textutil

import (
	"net/mail"
	"strings"

	"golang.org/x/text/unicode/norm"
)

const maxEmailLength = 254

// NormalizeLine trims text, collapses each run of whitespace to one space and converts it to NFC.
func NormalizeLine(text string) string {
	return norm.NFC.String(strings.Join(strings.Fields(text), " "))
}

// NormalizeEmail returns email in the form in which it is stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(NormalizeLine(email))
}

// IsValidEmail reports whether email is one bare address whose domain contains a dot.
func IsValidEmail(email string) bool {
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email || len(email) > maxEmailLength {
		return false
	}
	_, domain, _ := strings.Cut(email, "@")
	return strings.Contains(domain, ".")
}
