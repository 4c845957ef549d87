package tabular

import (
	"slices"
	"strings"
	"unicode"

	"splitline/server/internal/textutil"
)

// The words of this file are in the form of textutil.FoldWords.
var (
	summaryKeywords   = []string{"total", "totals", "totales", "subtotal", "count", "average", "promedio"}
	summaryQualifiers = []string{
		"grand", "sub", "general", "number", "of", "de",
		"athlete", "athletes", "atletas", "members", "miembros", "marks", "marcas", "results", "resultados",
	}
)

// isSummaryRow reports whether row holds only numbers and a label such as "Total athletes". Any
// other word makes it a record, since a meet or a team can be named "Total Sports".
func isSummaryRow(row Row) bool {
	hasKeyword := false
	for _, cell := range row.Cells {
		for _, word := range textutil.FoldWords(cell) {
			if slices.Contains(summaryKeywords, word) {
				hasKeyword = true
			} else if !slices.Contains(summaryQualifiers, word) && strings.ContainsFunc(word, unicode.IsLetter) {
				return false
			}
		}
	}
	return hasKeyword
}
