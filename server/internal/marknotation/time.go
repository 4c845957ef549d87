package marknotation

import (
	"regexp"
	"slices"

	"splitline/server/internal/model"
)

// A time outside these speeds probably has a mistyped separator, such as 2.33 for 2:33.
const (
	minMetersPerSecond = 0.5
	maxMetersPerSecond = 12
)

var timeSuffixPattern = regexp.MustCompile(`^(.*?) ?(?:s|secs?|seg)? ?(h?)$`)

// Each of timePatterns captures the integer fields, seconds last, and then the fraction.
var timePatterns = []*regexp.Regexp{
	regexp.MustCompile(`^(?:(?:(\d+):)?(\d+):)?(\d+)(?:\.(\d+))?$`),       // 12.31, 2:05.34, 1:23:45
	regexp.MustCompile(`^(\d+)\.(\d+)\.(\d+)$`),                           // 2.05.34
	regexp.MustCompile(`^(?:(?:(\d+)h ?)?(\d+)' ?)?(\d+)" ?(\d*)$`),       // 11"45, 2'05"34, 1h23'45"
	regexp.MustCompile(`^(?:(?:(\d+)h ?)?(\d+)' ?)?(\d+)(?:\.(\d+))?"?$`), // 2'05, 2'05.34"
}

func readTime(text string, discipline model.Discipline) (reading, bool) {
	suffixMatch := timeSuffixPattern.FindStringSubmatch(text)
	numeral, isHandTimed := suffixMatch[1], suffixMatch[2] != ""
	for _, pattern := range timePatterns {
		match := pattern.FindStringSubmatch(numeral)
		if match == nil {
			continue
		}
		fractionDigits := match[len(match)-1]
		fields := slices.DeleteFunc(match[1:len(match)-1], func(field string) bool { return field == "" })
		result, ok := combineTimeFields(fields, fractionDigits, isHandTimed)
		result.isAmbiguous = result.isAmbiguous || hasImpossibleSpeed(result.Value, discipline)
		return result, ok
	}
	return reading{}, false
}

func combineTimeFields(fields []string, fractionDigits string, isHandTimed bool) (result reading, ok bool) {
	seconds := parseDigits(fields[0])
	for _, field := range fields[1:] {
		if len(field) > 2 || parseDigits(field) >= 60 {
			return reading{}, false
		}
		// 1:5 is 1:05 or 1:50.
		result.isAmbiguous = result.isAmbiguous || len(field) == 1
		seconds = seconds*60 + parseDigits(field)
	}

	digitCount, ticksPerSecond := 2, int64(100)
	if isHandTimed {
		digitCount, ticksPerSecond = 1, 10
	}
	ticks, hasRemainder := parseFraction(fractionDigits, digitCount)
	if hasRemainder {
		ticks++
	}
	result.Mark = Mark{Value: float64(seconds*ticksPerSecond+ticks) / float64(ticksPerSecond), IsHandTimed: isHandTimed}
	return result, true
}

func hasImpossibleSpeed(seconds float64, discipline model.Discipline) bool {
	if discipline.DistanceMeters == nil {
		return false
	}
	metersPerSecond := *discipline.DistanceMeters / seconds
	return metersPerSecond < minMetersPerSecond || metersPerSecond > maxMetersPerSecond
}
