package notify

import (
	"fmt"
	"math"
	"strings"

	"splitline/server/api"
	"splitline/server/internal/model"
	"splitline/server/internal/push"
)

const (
	maxLegalWind         = 2.0
	metersPerQuarterInch = 0.00635
	// wholeSecondsFrom is the time from which a result without a fraction omits ".00".
	wholeSecondsFrom = 15 * 60
)

var resultWordsByLocale = map[api.Locale]struct{ recordTitle, resultTitle, resultsTitle, recordLabel string }{
	api.LocaleEn: {"New PR for %s", "New result for %s", "New results for %s", "PR"},
	api.LocaleEs: {"Nuevo RP de %s", "Nuevo resultado de %s", "Nuevos resultados de %s", "RP"},
}

// formatResultsText describes the results of one athlete, which have the improvements first.
func formatResultsText(results []result, locale api.Locale) push.Text {
	words := resultWordsByLocale[locale]
	titleFormat := words.resultTitle
	if results[0].IsImprovement {
		titleFormat = words.recordTitle
	} else if len(results) > 1 {
		titleFormat = words.resultsTitle
	}
	lines := model.ConvertRows(results, func(row result) string {
		disciplineName := row.DisciplineName
		if locale == api.LocaleEs {
			disciplineName = row.DisciplineNameEs
		}
		line := disciplineName + ": " + formatMark(row.Mark, row.Unit)
		if row.IsImprovement {
			line += " (" + words.recordLabel + ")"
		}
		return line
	})
	return push.Text{Title: fmt.Sprintf(titleFormat, results[0].AthleteName), Body: strings.Join(lines, " · ")}
}

// formatMark uses the app's notation: 12.31, 2:24.6h, 25.36w, 4.96 m or 18' 4.25".
func formatMark(mark model.Mark, unit api.MarkUnit) string {
	var windSuffix string
	if mark.Wind != nil && *mark.Wind > maxLegalWind {
		windSuffix = "w"
	}
	switch {
	case unit == api.MarkUnitSeconds:
		return formatTime(mark) + windSuffix
	case mark.IsImperial:
		// The tolerance keeps an exact quarter inch from rounding down in binary.
		inches := math.Floor(mark.Value/metersPerQuarterInch+1e-6) / 4
		return fmt.Sprintf(`%d' %g"%s`, int(inches)/12, math.Mod(inches, 12), windSuffix)
	default:
		return strings.TrimSpace(fmt.Sprintf("%.2f m %s", mark.Value, windSuffix))
	}
}

func formatTime(mark model.Mark) string {
	hundredths := int(math.Round(mark.Value * 100))
	seconds, fraction := hundredths/100, hundredths%100
	text := fmt.Sprint(seconds)
	if seconds >= 3600 {
		text = fmt.Sprintf("%d:%02d:%02d", seconds/3600, seconds/60%60, seconds%60)
	} else if seconds >= 60 {
		text = fmt.Sprintf("%d:%02d", seconds/60, seconds%60)
	}
	if mark.IsHandTimed && fraction%10 == 0 {
		text += fmt.Sprintf(".%d", fraction/10)
	} else if fraction > 0 || seconds < wholeSecondsFrom {
		text += fmt.Sprintf(".%02d", fraction)
	}
	if mark.IsHandTimed {
		text += "h"
	}
	return text
}
