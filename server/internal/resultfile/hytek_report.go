package resultfile

import (
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"

	"splitline/server/api"
	"splitline/server/internal/tabular"
	"splitline/server/internal/textutil"
)

const rulePrefix = "=========="

var (
	reportHeaderPattern = regexp.MustCompile(`==========\s*\n +(?i:Name|School|Team) .*\n\s*==========`)
	meetLinePattern     = regexp.MustCompile(`^(.+?) - (\d{1,2}/\d{1,2}/\d{4})(?: to \d{1,2}/\d{1,2}/\d{4})?$`)
	// titlePrefixPattern includes the dots with which a page continues an event.
	titlePrefixPattern = regexp.MustCompile(`^\.* ?(?:(?i:Event) \d+\w? )?`)
	heatLinePattern    = regexp.MustCompile(`^(?i:Heat|Section|Flight|Finals|Semi-?finals|Preliminaries)\b(?:.*(?i:Wind): ?(\S+))?`)
	positionPattern    = regexp.MustCompile(`^ {0,3}(\d{1,4}|--) `)
	// relayLegPattern matches the start of "1) Name year" and the bib that may follow it.
	relayLegPattern = regexp.MustCompile(`(?:^| )\d\) (?:#? ?\d+ )?`)
	legYearPattern  = regexp.MustCompile(` (?:[MW]?\d+|FR|SO|JR|SR)$`)
	// annotatedMarkPattern matches a tie-break or exhibition prefix and a qualifier or record suffix.
	annotatedMarkPattern = regexp.MustCompile(`^[JjXx]{0,2}(\d.*?) ?[Qq#*!@$%&R]*$`)
)

// reportParser holds what the lines above the current line have established.
type reportParser struct {
	meetName, meetDate string
	eventTitle         string
	// columns is nil outside a table of results.
	columns  *reportColumns
	heatWind string
	results  []Result
}

func isHyTekReport(text string) bool { return reportHeaderPattern.MatchString(text) }

func removeMarkAnnotations(mark string) string {
	return annotatedMarkPattern.ReplaceAllString(mark, "$1")
}

// parseHyTekReport stops once it has more than tabular.MaxRowCount results.
func parseHyTekReport(text string) []Result {
	var parser reportParser
	previousLine, lineNumber := "", 0
	// Columns count characters, so a letter and its accent must be one.
	for line := range strings.Lines(norm.NFC.String(text)) {
		lineNumber++
		switch trimmedLine := strings.TrimSpace(line); {
		case len(parser.results) > tabular.MaxRowCount:
			return parser.results
		case trimmedLine == "":
			continue
		case strings.HasPrefix(trimmedLine, rulePrefix):
			parser.readLineAboveRule(previousLine)
		default:
			parser.readLine(line, lineNumber)
		}
		previousLine = line
	}
	return parser.results
}

// readLineAboveRule reads an event's title or its column header, each of which a rule follows.
func (p *reportParser) readLineAboveRule(line string) {
	if columns, isHeader := parseReportHeader(line); isHeader {
		p.columns = columns
		return
	}
	title := titlePrefixPattern.ReplaceAllString(textutil.NormalizeLine(line), "")
	if title != p.eventTitle {
		p.eventTitle, p.heatWind = title, ""
	}
	p.columns = nil
}

func (p *reportParser) readLine(line string, lineNumber int) {
	if match := positionPattern.FindStringSubmatch(line); match != nil && p.columns != nil {
		result := p.columns.readResult(line)
		result.RowNumber, result.FinishPosition, result.DisciplineName = lineNumber, parseInteger(match[1]), p.eventTitle
		result.MeetName, result.Date, result.EventKind = p.meetName, p.meetDate, api.EventKindMeet
		if result.Wind == "" {
			result.Wind = p.heatWind
		}
		p.results = append(p.results, result)
		return
	}
	text := textutil.NormalizeLine(line)
	if match := meetLinePattern.FindStringSubmatch(text); match != nil {
		p.meetName, p.meetDate = match[1], match[2]
	} else if match := heatLinePattern.FindStringSubmatch(text); match != nil {
		p.heatWind = match[1]
	} else if lastIndex := len(p.results) - 1; p.columns != nil && lastIndex >= 0 && p.results[lastIndex].IsRelay {
		for _, leg := range relayLegPattern.Split(text, -1)[1:] {
			p.results[lastIndex].RelayLegs = append(p.results[lastIndex].RelayLegs, moveGivenNameFirst(legYearPattern.ReplaceAllString(leg, "")))
		}
	}
}

func moveGivenNameFirst(name string) string {
	familyName, givenName, _ := strings.Cut(name, ",")
	return joinWords(givenName, familyName)
}
