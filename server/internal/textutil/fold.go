package textutil

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// FoldText returns text in lower case, without accents and with plain forms for full-width letters.
func FoldText(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(text))
}

// FoldWords returns the runs of letters and digits in FoldText(text).
func FoldWords(text string) []string {
	return strings.FieldsFunc(FoldText(text), func(character rune) bool { return !IsAlphanumeric(character) })
}

// IsAlphanumeric reports whether character is a letter or a digit.
func IsAlphanumeric(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsDigit(character)
}

// FoldKey returns a key that is equal for texts that differ only in case, accents, spaces and
// punctuation.
func FoldKey(text string) string {
	return strings.Join(FoldWords(text), "")
}

var apostropheRemover = strings.NewReplacer("'", "", "’", "", "`", "", "´", "")

// FoldName returns the folded words of a person's name, given name first and separated by spaces,
// so that "O'Neil, José" and "Jose ONeil" get the same key.
func FoldName(name string) string {
	if familyName, givenName, hasComma := strings.Cut(name, ","); hasComma {
		name = givenName + " " + familyName
	}
	return strings.Join(FoldWords(apostropheRemover.Replace(name)), " ")
}
