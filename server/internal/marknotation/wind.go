package marknotation

import (
	"regexp"
	"slices"

	"splitline/server/internal/marks"
)

// ErrInvalidWind is the error of ParseWind.
const ErrInvalidWind Error = "invalid_wind"

var (
	windPattern          = regexp.MustCompile(`^\(?(?:w:? ?)?([+-]?) ?(\d*)(?:\.(\d+))? ?(?:m/s|mps|w)?\)?$`)
	missingWindSpellings = []string{"", "nwi", "n/a", "na", "-"}
)

// ParseWind returns the reading in text in m/s, rounded toward positive to 0.1. It returns nil for
// a missing reading, which is not the same as 0.0.
func ParseWind(text string) (*float64, error) {
	text = normalizeText(text)
	if slices.Contains(missingWindSpellings, text) {
		return nil, nil
	}
	match := windPattern.FindStringSubmatch(text)
	if match == nil || match[2]+match[3] == "" {
		return nil, ErrInvalidWind
	}
	sign := match[1]
	// A result list writes a tailwind as (1.2), and an accounting format writes a headwind so.
	if text[0] == '(' && sign == "" {
		return nil, ErrInvalidWind
	}
	tenths, hasRemainder := parseFraction(match[3], 1)
	tenths += parseDigits(match[2]) * 10
	if sign == "-" {
		tenths = -tenths
	} else if hasRemainder {
		tenths++
	}
	wind := float64(tenths) / 10
	if marks.CheckWind(&wind) != nil {
		return nil, ErrInvalidWind
	}
	return &wind, nil
}
