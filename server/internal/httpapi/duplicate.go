package httpapi

import (
	"errors"

	"perambo.app/server/internal/apperror"
)

// convertDuplicate gives the original outcome that err carries, if any, the shape of the contract.
func convertDuplicate[From, To any](err error, convert func(From) To) error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		if original, ok := appError.Result.(From); ok {
			return appError.WithResult(convert(original))
		}
	}
	return err
}
