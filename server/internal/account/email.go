package account

import (
	"regexp"
	"strings"

	"perambo.app/server/internal/apperror"
)

// emailPattern is the dot-atom form of RFC 5322 with a dotted domain. It is ASCII only, because
// case folding can turn a different Unicode address into somebody else's.
var emailPattern = regexp.MustCompile(
	"^[\\w!#$%&'*+/=?^`{|}~-]+(\\.[\\w!#$%&'*+/=?^`{|}~-]+)*@[a-zA-Z0-9-]+(\\.[a-zA-Z0-9-]+)+$")

// NormalizeEmail returns the trimmed, lower-case address, or validation_failed on the field email.
func NormalizeEmail(input string) (string, error) {
	address := strings.TrimSpace(input)
	if !emailPattern.MatchString(address) {
		return "", apperror.Validation(apperror.FieldError{Field: "email", Code: "invalid"})
	}
	return strings.ToLower(address), nil
}
