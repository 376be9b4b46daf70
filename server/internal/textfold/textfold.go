// Package textfold reduces text to a form in which spelling variants compare equal.
package textfold

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// letterReplacer spells out the Latin letters that Unicode does not decompose.
var letterReplacer = strings.NewReplacer(
	"ß", "ss", "æ", "ae", "œ", "oe", "ø", "o", "ł", "l", "đ", "d", "ð", "d", "þ", "th", "ı", "i",
)

// Fold returns text in lower case, without accents or apostrophes, with one space between words:
// "São  João d'El-Rei" becomes "sao joao del rei".
func Fold(text string) string {
	unaccented := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) || strings.ContainsRune("'‘’ʻ", character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(text))
	words := strings.FieldsFunc(letterReplacer.Replace(unaccented), func(character rune) bool {
		return !unicode.In(character, unicode.Letter, unicode.Number, unicode.Mark)
	})
	return strings.Join(words, " ")
}
