package resultfile

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
)

// maxHeadingOverlap allows for "Year", which is wider than its values and starts above the last
// character of a long name.
const maxHeadingOverlap = 1

var bibPattern = regexp.MustCompile(`^#? ?\d+ `)

// word is a run of non-space characters. start and end count characters, and end is exclusive.
type word struct {
	text       string
	start, end int
}

// reportColumns holds the headings of one event. Names and teams are aligned left under their
// headings, and marks and wind readings right.
type reportColumns struct {
	isRelay         bool
	name, afterName word
	team, afterTeam word
	result, wind    word
}

// parseReportHeader returns nil columns for a header without a result column, as in a start list.
func parseReportHeader(line string) (columns *reportColumns, isHeader bool) {
	headings := splitWords(strings.ToLower(line))
	if len(headings) < 2 || headings[0].start == 0 || !slices.Contains([]string{"name", "school", "team"}, headings[0].text) {
		return nil, false
	}
	columns = &reportColumns{isRelay: headings[0].text != "name", name: headings[0], afterName: headings[1]}
	for index, heading := range headings {
		switch heading.text {
		case "school", "team":
			columns.team, columns.afterTeam = heading, headings[min(index+1, len(headings)-1)]
		case "prelims", "quarters", "semis", "finals":
			// The last round wins. An earlier one repeats a result that has its own table.
			columns.result = heading
		case "wind":
			columns.wind = heading
		}
	}
	if columns.result.text == "" {
		return nil, true
	}
	return columns, true
}

func (c reportColumns) readResult(line string) Result {
	words := splitWords(line)
	result := Result{
		IsRelay: c.isRelay,
		Team:    joinWordsBetween(words, c.team, c.afterTeam),
		Mark:    removeMarkAnnotations(findWordUnder(words, c.result)),
		Wind:    findWordUnder(words, c.wind),
	}
	if !c.isRelay {
		result.AthleteName = moveGivenNameFirst(bibPattern.ReplaceAllString(joinWordsBetween(words, c.name, c.afterName), ""))
	}
	return result
}

func splitWords(line string) []word {
	var words []word
	characters := []rune(line + " ")
	start := 0
	for index, character := range characters {
		if !unicode.IsSpace(character) {
			continue
		}
		if index > start {
			words = append(words, word{text: string(characters[start:index]), start: start, end: index})
		}
		start = index + 1
	}
	return words
}

// joinWordsBetween returns the words that start under or after heading and end before nextHeading.
func joinWordsBetween(words []word, heading, nextHeading word) string {
	var texts []string
	for _, w := range words {
		if w.start >= heading.start && w.end <= nextHeading.start+maxHeadingOverlap {
			texts = append(texts, w.text)
		}
	}
	return strings.Join(texts, " ")
}

func findWordUnder(words []word, heading word) string {
	for _, w := range words {
		if w.start < heading.end && w.end > heading.start {
			return w.text
		}
	}
	return ""
}
