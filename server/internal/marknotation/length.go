package marknotation

import (
	"regexp"
	"strings"

	"splitline/server/internal/model"
)

// A quarter inch is exactly 0.00635 m.
const (
	quarterInchNumerator   = 635
	quarterInchDenominator = 100_000
)

// maxMetersByKeyPrefix holds the length above which a number without a unit is probably in feet.
var maxMetersByKeyPrefix = map[string]float64{"high_jump": 3, "pole_vault": 7, "long_jump": 10, "triple_jump": 20, "shot_put": 28}

const defaultMaxMeters = 120

var quarterCountByFraction = map[string]int64{"": 0, "1/4": 1, "1/2": 2, "2/4": 2, "3/4": 3}

var (
	metricPattern = regexp.MustCompile(`^(\d+)(?:\.(\d+))? ?(m|cm|)$`)
	// imperialPattern captures the feet, their separator, the inches, and decimals or a fraction.
	imperialPattern = regexp.MustCompile(`^(\d+) ?(-|'|ft|feet|pies) ?(?:(\d+)(?:\.(\d+)| (\d/\d))? ?(?:"|in|inches|pulgadas)?)?$`)
	inchesPattern   = regexp.MustCompile(`^(\d+)(?:\.(\d+)| (\d/\d))? ?(?:in|inches|pulgadas)$`)
	// decimalApostrophePattern matches 5'10, which in Spanish is also 5.10.
	decimalApostrophePattern = regexp.MustCompile(`^(\d+)'(\d\d)$`)
)

func readLength(text string, discipline model.Discipline) (reading, bool) {
	if match := metricPattern.FindStringSubmatch(text); match != nil {
		meters := convertMetricFields(match[1], match[2], match[3])
		return reading{Mark: Mark{Value: meters}, isAmbiguous: match[3] == "" && meters > getMaxMeters(discipline)}, true
	}
	if match := inchesPattern.FindStringSubmatch(text); match != nil {
		return convertInches(parseDigits(match[1]), match[2], match[3])
	}
	match := imperialPattern.FindStringSubmatch(text)
	if match == nil {
		return reading{}, false
	}
	feet, separator, inches := match[1], match[2], match[3]
	if parseDigits(inches) >= 12 || (separator == "-" && inches == "") {
		return reading{}, false
	}
	result, ok := convertInches(parseDigits(feet)*12+parseDigits(inches), match[4], match[5])
	result.isAmbiguous = decimalApostrophePattern.MatchString(text) && convertMetricFields(feet, inches, "m") <= getMaxMeters(discipline)
	return result, ok
}

// convertMetricFields returns meters, rounded down to the centimeter.
func convertMetricFields(integerDigits, fractionDigits, unit string) float64 {
	centimeters := parseDigits(integerDigits)
	if unit != "cm" {
		hundredths, _ := parseFraction(fractionDigits, 2)
		centimeters = centimeters*100 + hundredths
	}
	return float64(centimeters) / 100
}

// convertInches fails for decimalDigits or a fraction that is not a multiple of a quarter.
func convertInches(wholeInches int64, decimalDigits, fraction string) (reading, bool) {
	hundredths, hasRemainder := parseFraction(decimalDigits, 2)
	quarterCount, isQuarter := quarterCountByFraction[fraction]
	if !isQuarter || hasRemainder || hundredths%25 != 0 {
		return reading{}, false
	}
	quarterCount += wholeInches*4 + hundredths/25
	return reading{Mark: Mark{Value: float64(quarterCount*quarterInchNumerator) / quarterInchDenominator, IsImperial: true}}, true
}

func getMaxMeters(discipline model.Discipline) float64 {
	for keyPrefix, maxMeters := range maxMetersByKeyPrefix {
		if strings.HasPrefix(discipline.Key, keyPrefix) {
			return maxMeters
		}
	}
	return defaultMaxMeters
}
