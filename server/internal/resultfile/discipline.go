package resultfile

import (
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"splitline/server/internal/textutil"
)

const minRaceMeters = 30

// DisciplineName is what the name of an event says about its discipline.
type DisciplineName struct {
	// BaseKey is a discipline key without its variant, such as "shot_put". It is empty if the name
	// is not recognized.
	BaseKey string
	// Variant is an implement weight or a hurdle height, such as "4kg", if the name has one.
	Variant string
}

type keywordRule struct {
	key     string
	phrases []string
}

// fieldEventRules is ordered: "martillo pesado" must be tried before "martillo".
var fieldEventRules = []keywordRule{
	{"high_jump", []string{"high jump", "highjump", "hj", "altura", "salto alto"}},
	{"pole_vault", []string{"pole vault", "polevault", "pv", "garrocha", "pertiga"}},
	{"triple_jump", []string{"triple", "triplejump", "tj"}},
	{"long_jump", []string{"long jump", "longjump", "lj", "longitud", "salto largo"}},
	{"weight_throw", []string{"weight throw", "wt", "martillo pesado"}},
	{"shot_put", []string{"shot", "shotput", "sp", "bala", "peso"}},
	{"discus", []string{"discus", "dt", "disco"}},
	{"mini_javelin", []string{"mini javelin", "mini jav", "turbo javelin", "turbo jav", "turbojav", "minijabalina", "mini jabalina"}},
	{"javelin", []string{"javelin", "jav", "jt", "jabalina"}},
	{"hammer", []string{"hammer", "ht", "martillo"}},
}

var namedDisciplineRules = slices.Concat(fieldEventRules, []keywordRule{
	{"cross_country", []string{"cross country", "xc", "cc", "campo traviesa", "campo a traves"}},
	{"half_marathon", []string{"half marathon", "medio maraton", "media maraton"}},
	{"marathon", []string{"marathon", "maraton"}},
})

var raceSuffixRules = []keywordRule{
	{"_hurdles", []string{"hurdles", "hurdle", "vallas", "h", "mh", "hh", "ih", "lh", "mv"}},
	{"_steeplechase", []string{"steeplechase", "steeple", "obstaculos", "sc", "msc"}},
	{"_walk", []string{"walk", "racewalk", "marcha", "rw", "mw"}},
	{"_relay", []string{"relay", "relevo", "relevos"}},
}

// unsupportedPhrases make an event a different discipline from the one that it resembles.
var unsupportedPhrases = []string{
	"fly", "flying", "lanzado", "lanzados", "split", "leg", "parcial", "standing", "sin impulso", "sled", "wheelchair", "seated",
	"medley", "shuttle", "y", "yd", "yds", "yard", "yards", "yardas", "miles", "millas", "two mile", "half mile", "quarter mile",
}

var variantUnitBySpelling = map[string]string{
	"kg": "kg", "g": "g", "gr": "g", "gram": "g", "lb": "lb", "lbs": "lb", "in": "in", "inch": "in", `"`: "in", "”": "in",
}

var (
	variantPattern = regexp.MustCompile(`(\d+(?:[.,]\d+)?) ?(?:(kg|gram|gr|g|lbs|lb|inch|in)\b|(["”]))`)
	// nonDistanceNumberPattern matches age groups and the numbers of events and heats.
	nonDistanceNumberPattern  = regexp.MustCompile(`\b(?:\d{1,2}-\d{1,3}|[umw]\d\d|(?:event|heat|ht|h|section|flight) ?\d{1,2})\b`)
	thousandsSeparatorPattern = regexp.MustCompile(`(\d)[,.](\d{3})`)
	tokenPattern              = regexp.MustCompile(`\d+(?:\.\d+)?|[a-z]+`)
	relayPattern              = regexp.MustCompile(` (\d) x (\d+) `)
	milePattern               = regexp.MustCompile(`(?: ([\d.]+))? (?:mile|milla) `)
	distancePattern           = regexp.MustCompile(` ([\d.]+) (?:(km?)|m|mh|mv|mw|msc|ml|mts|meters?|metres?|metros) `)
)

// RecognizeDiscipline reads an event's name in English or Spanish, such as "Girls 13-14 100 Meter
// Hurdles 30in" or "Lanzamiento de bala (4 kg)". It ignores words that it does not know.
func RecognizeDiscipline(name string) DisciplineName {
	text := textutil.FoldText(name)
	var variant string
	if match := variantPattern.FindStringSubmatch(text); match != nil {
		variant = strings.Replace(match[1], ",", ".", 1) + variantUnitBySpelling[match[2]+match[3]]
		text = strings.Replace(text, match[0], " ", 1)
	}
	text = thousandsSeparatorPattern.ReplaceAllString(nonDistanceNumberPattern.ReplaceAllString(text, " "), "$1$2")
	// Every token has a space on both sides, so that a phrase matches only whole tokens.
	tokens := " " + strings.Join(tokenPattern.FindAllString(strings.ReplaceAll(text, "×", "x"), -1), " ") + " "
	if containsPhrase(tokens, unsupportedPhrases) {
		return DisciplineName{}
	}
	if key := findKeyByPhrase(tokens, namedDisciplineRules); key != "" {
		return DisciplineName{BaseKey: key, Variant: variant}
	}
	return DisciplineName{BaseKey: getRaceKey(tokens), Variant: variant}
}

func isFieldEvent(name string) bool {
	baseKey := RecognizeDiscipline(name).BaseKey
	return slices.ContainsFunc(fieldEventRules, func(rule keywordRule) bool { return rule.key == baseKey })
}

func getRaceKey(tokens string) string {
	suffix := findKeyByPhrase(tokens, raceSuffixRules)
	if match := relayPattern.FindStringSubmatch(tokens); match != nil {
		return match[1] + "x" + match[2] + "m" + strings.TrimSuffix(suffix, "_relay")
	}
	if match := milePattern.FindStringSubmatch(tokens); match != nil {
		if match[1] == "1" {
			return "mile" + suffix
		}
		return match[1] + "mile" + suffix
	}
	if meters := findRaceMeters(tokens); meters > 0 {
		return fmt.Sprintf("%gm%s", meters, suffix)
	}
	return ""
}

// findRaceMeters returns the number with a unit of length, or else the only number that can be a
// distance. It returns 0 if there is none.
func findRaceMeters(tokens string) float64 {
	if match := distancePattern.FindStringSubmatch(tokens); match != nil {
		if isKilometers := match[2] != ""; isKilometers {
			return parseNumberToken(match[1]) * 1000
		}
		return parseNumberToken(match[1])
	}
	distances := slices.DeleteFunc(strings.Fields(tokens), func(token string) bool { return parseNumberToken(token) < minRaceMeters })
	if len(distances) != 1 {
		return 0
	}
	return parseNumberToken(distances[0])
}

// parseNumberToken returns 0 for a word, "inf" and "nan" included.
func parseNumberToken(token string) float64 {
	number, err := strconv.ParseFloat(token, 64)
	if err != nil || token[0] > '9' {
		return 0
	}
	return number
}

func findKeyByPhrase(tokens string, rules []keywordRule) string {
	for _, rule := range rules {
		if containsPhrase(tokens, rule.phrases) {
			return rule.key
		}
	}
	return ""
}

func containsPhrase(tokens string, phrases []string) bool {
	return slices.ContainsFunc(phrases, func(phrase string) bool { return strings.Contains(tokens, " "+phrase+" ") })
}
