// Package marknotation parses marks and wind readings as spreadsheets and result files write them.
// It uses integer arithmetic, because rounding a binary fraction up or down can change a mark.
package marknotation

import (
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/width"

	"splitline/server/api"
	"splitline/server/internal/marks"
	"splitline/server/internal/model"
)

// Error is the reason why a text is not a mark. Its value is the error code of the API.
type Error string

func (e Error) Error() string { return string(e) }

// The errors of Parse, in order of precedence.
const (
	ErrEmptyInput       Error = "empty_input"
	ErrNonNumericResult Error = "non_numeric_result"
	ErrUnitMismatch     Error = "unit_mismatch"
	ErrInvalidFormat    Error = "invalid_format"
	ErrOutOfRange       Error = "out_of_range"
	ErrAmbiguousFormat  Error = "ambiguous_format"
)

// maxFieldValue caps a parsed integer far above any valid mark and far below an overflow.
const maxFieldValue = 1_000_000_000

var resultCodes = []string{"DNS", "DNF", "DQ", "DSQ", "NM", "NH", "ND", "NT", "SCR", "FS", "FOUL", "O", "X", "-"}

var symbolNormalizer = strings.NewReplacer(
	"’", "'", "‘", "'", "′", "'", "´", "'", "”", `"`, "“", `"`, "″", `"`,
	"–", "-", "—", "-", "−", "-", ",", ".", "¼", " 1/4", "½", " 1/2", "¾", " 3/4", "⁄", "/",
)

var windSuffixPattern = regexp.MustCompile(` ?w(h?)$`)

// Mark is a value in the unit of its discipline.
type Mark struct {
	Value       float64
	IsHandTimed bool
	IsImperial  bool
}

// reading is a syntactically valid mark whose range has not been checked.
type reading struct {
	Mark
	isAmbiguous bool
}

// IsResultCode reports whether text is a code, such as DNF, that stands in place of a mark.
func IsResultCode(text string) bool {
	return slices.Contains(resultCodes, strings.ToUpper(normalizeText(text)))
}

// Parse returns the mark that text denotes in discipline. Each error is an Error. With
// ErrAmbiguousFormat it also returns the literal reading of text.
func Parse(text string, discipline model.Discipline) (Mark, error) {
	if IsResultCode(text) {
		return Mark{}, ErrNonNumericResult
	}
	text = normalizeText(text)
	if text == "" {
		return Mark{}, ErrEmptyInput
	}
	text, isNegative := strings.CutPrefix(windSuffixPattern.ReplaceAllString(text, "$1"), "-")

	readOwnUnit, readOtherUnit := readTime, readLength
	if discipline.Unit == api.MarkUnitMeters {
		readOwnUnit, readOtherUnit = readLength, readTime
	}
	result, ok := readOwnUnit(text, discipline)
	if !ok {
		if _, isOtherUnit := readOtherUnit(text, discipline); isOtherUnit {
			return Mark{}, ErrUnitMismatch
		}
		return Mark{}, ErrInvalidFormat
	}
	if isNegative || marks.CheckValue(result.Value, discipline.Unit) != nil {
		return Mark{}, ErrOutOfRange
	}
	if result.isAmbiguous {
		return result.Mark, ErrAmbiguousFormat
	}
	return result.Mark, nil
}

func normalizeText(text string) string {
	text = strings.ReplaceAll(symbolNormalizer.Replace(strings.ToLower(width.Fold.String(text))), "''", `"`)
	return strings.Join(strings.Fields(text), " ")
}

// parseDigits returns the value of a run of ASCII digits, 0 if it is empty, and at most maxFieldValue.
func parseDigits(digits string) (value int64) {
	for _, digit := range digits {
		value = min(value*10+int64(digit-'0'), maxFieldValue)
	}
	return value
}

// parseFraction returns the first digitCount decimal digits as an integer, and whether a later
// digit is not zero.
func parseFraction(digits string, digitCount int) (value int64, hasRemainder bool) {
	digits += strings.Repeat("0", digitCount)
	return parseDigits(digits[:digitCount]), parseDigits(digits[digitCount:]) > 0
}
