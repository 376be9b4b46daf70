// Package shortcode generates and reads the typeable codes of redemptions, invitations and sign-in.
package shortcode

import (
	"crypto/rand"
	"strings"
	"unicode"
)

// Length is the number of characters in a code.
const Length = 8

// alphabet is Crockford's base32, which omits I, L, O and U.
const alphabet = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"

// Generate returns a cryptographically random code.
func Generate() string {
	var code [Length]byte
	rand.Read(code[:])
	for index, value := range code {
		code[index] = alphabet[int(value)%len(alphabet)]
	}
	return string(code[:])
}

// Normalize converts typed input to the stored form. It ignores case, spaces and dashes, and reads
// O as 0, and I and L as 1. The boolean is false if the input cannot be a code.
func Normalize(input string) (string, bool) {
	code := strings.Map(normalizeCharacter, input)
	if len(code) != Length || strings.Trim(code, alphabet) != "" {
		return "", false
	}
	return code, true
}

// Format splits a normalized code into two groups for display, as in "7K3M 9QXA".
func Format(code string) string {
	return code[:Length/2] + " " + code[Length/2:]
}

func normalizeCharacter(character rune) rune {
	if unicode.IsSpace(character) || unicode.Is(unicode.Dash, character) {
		return -1
	}
	switch upper := unicode.ToUpper(character); upper {
	case 'O':
		return '0'
	case 'I', 'L':
		return '1'
	default:
		return upper
	}
}
