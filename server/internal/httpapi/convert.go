package httpapi

// mapItems converts each item. The result is never nil, so an empty list encodes as [].
func mapItems[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

// getOrZero returns the value of an optional field, or the zero value if it is absent.
func getOrZero[T any](optional *T) T {
	if optional == nil {
		var zero T
		return zero
	}
	return *optional
}

// omitZero returns nil for the zero value, so that an optional field is absent from the response.
func omitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}
