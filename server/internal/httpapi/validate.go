package httpapi

import (
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"perambo.app/server/api"
	"perambo.app/server/internal/apperror"
)

// Dates outside these years could leave the range of RFC 3339 once a period is added to them.
const (
	minYear = 1970
	maxYear = 2999
)

// nonBlankPattern is the contract's pattern for text that must hold more than spaces.
const nonBlankPattern = `\S`

var validationOptions = []openapi3.SchemaValidationOption{
	openapi3.MultiErrors(),
	openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
		"uuid":      openapi3.NewCallbackValidator(uuid.Validate),
		"date-time": openapi3.NewCallbackValidator(validateDateTime),
	}),
}

var codeByKeyword = map[string]api.FieldErrorCode{
	"required":  api.FieldErrorCodeRequired,
	"minLength": api.FieldErrorCodeTooShort,
	"minItems":  api.FieldErrorCodeTooShort,
	"maxLength": api.FieldErrorCodeTooLong,
	"maxItems":  api.FieldErrorCodeTooLong,
	"minimum":   api.FieldErrorCodeTooSmall,
	"maximum":   api.FieldErrorCodeTooLarge,
}

// validateParameters checks the limits and enums of text parameters. The generated code has already
// checked that required parameters are present, and parsed those of other types.
func validateParameters(c fiber.Ctx, parameters openapi3.Parameters) error {
	for _, reference := range parameters {
		parameter := reference.Value
		var value string
		switch parameter.In {
		case openapi3.ParameterInQuery:
			if !c.Request().URI().QueryArgs().Has(parameter.Name) {
				continue
			}
			value = c.Query(parameter.Name)
		case openapi3.ParameterInHeader:
			if !parameter.Required && !c.HasHeader(parameter.Name) {
				continue
			}
			value = c.Get(parameter.Name)
		default:
			continue
		}
		if schema := parameter.Schema.Value; schema.Type.Is(openapi3.TypeString) {
			if _, fieldErrors := validateValue(value, schema, []string{parameter.Name}); len(fieldErrors) > 0 {
				return apperror.Validation(fieldErrors...)
			}
		}
	}
	return nil
}

// validateValue returns value without the properties that schema does not declare, and one error
// per rejected field. path is the position of value in the request.
func validateValue(value any, schema *openapi3.Schema, path []string) (any, []apperror.FieldError) {
	var errorList fieldErrorList
	value = pruneValue(value, schema, path, &errorList)
	errorList.addSchemaErrors(schema.VisitJSON(value, validationOptions...), path)
	return value, errorList
}

// pruneValue removes undeclared properties, and reports text that PostgreSQL cannot store.
func pruneValue(value any, schema *openapi3.Schema, path []string, errorList *fieldErrorList) any {
	switch typed := value.(type) {
	case string:
		if !isStorableText(typed) {
			errorList.add(path, api.FieldErrorCodeInvalid)
		}
	case map[string]any:
		for name, property := range typed {
			if declared := schema.Properties[name]; declared != nil {
				typed[name] = pruneValue(property, declared.Value, append(path, name), errorList)
			} else {
				delete(typed, name)
			}
		}
	case []any:
		if schema.Items == nil {
			return value
		}
		if schema.MaxItems != nil {
			// One excess item fails validation as surely as a million, and much sooner.
			typed = typed[:min(len(typed), int(*schema.MaxItems)+1)]
		}
		for index, item := range typed {
			typed[index] = pruneValue(item, schema.Items.Value, append(path, strconv.Itoa(index)), errorList)
		}
		return typed
	}
	return value
}

type fieldErrorList []apperror.FieldError

// add keeps only the first error of each field.
func (l *fieldErrorList) add(path []string, code api.FieldErrorCode) {
	field := strings.Join(path, ".")
	if !slices.ContainsFunc(*l, func(other apperror.FieldError) bool { return other.Field == field }) {
		*l = append(*l, apperror.FieldError{Field: field, Code: string(code)})
	}
}

func (l *fieldErrorList) addSchemaErrors(err error, path []string) {
	if err == nil {
		return
	}
	if nested, ok := errors.AsType[openapi3.MultiError](err); ok {
		for _, item := range nested {
			l.addSchemaErrors(item, path)
		}
	} else if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		l.add(slices.Concat(path, schemaError.JSONPointer()), getFieldErrorCode(schemaError))
	} else {
		l.add(path, api.FieldErrorCodeInvalid)
	}
}

func getFieldErrorCode(schemaError *openapi3.SchemaError) api.FieldErrorCode {
	if schemaError.Value == "" || (schemaError.SchemaField == "pattern" && schemaError.Schema.Pattern == nonBlankPattern) {
		return api.FieldErrorCodeRequired
	}
	if code, ok := codeByKeyword[schemaError.SchemaField]; ok {
		return code
	}
	return api.FieldErrorCodeInvalid
}

func validateDateTime(text string) error {
	var parsed time.Time
	if err := parsed.UnmarshalText([]byte(text)); err != nil {
		return err
	}
	if year := parsed.Year(); year < minYear || year > maxYear {
		return fmt.Errorf("year %d is outside %d to %d", year, minYear, maxYear)
	}
	// Go parses offsets such as +24:00 that it refuses to encode.
	_, err := parsed.MarshalText()
	return err
}
