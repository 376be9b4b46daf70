package apperror

// FieldErrors collects the rejected fields of a request, so that a form shows all of them at once.
type FieldErrors []FieldError

// Add rejects field.
func (f *FieldErrors) Add(field, code string) {
	*f = append(*f, FieldError{Field: field, Code: code})
}

// AddIf rejects field if isRejected is true.
func (f *FieldErrors) AddIf(isRejected bool, field, code string) {
	if isRejected {
		f.Add(field, code)
	}
}
