// Package glb validates, measures and normalizes binary glTF 2.0 models for the app's AR renderer.
// It never holds a model's geometry or textures in memory.
package glb

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"strings"
)

var (
	// ErrInvalid marks a file that breaks the glTF specification or has nothing to show.
	ErrInvalid = errors.New("invalid GLB")
	// ErrExternalResource marks a model that refers to another file.
	ErrExternalResource = errors.New("GLB is not self-contained")
)

// UnsupportedExtensionsError names the extensions that a model requires and the renderer lacks.
type UnsupportedExtensionsError struct {
	Extensions []string
}

func (e *UnsupportedExtensionsError) Error() string {
	return fmt.Sprintf("the model requires %s; export it without compression or extensions, with PNG or JPEG textures",
		strings.Join(e.Extensions, ", "))
}

// Model is a validated GLB file.
type Model struct {
	// Size and Center describe the default scene's bounding box, in model units.
	Size, Center [3]float64

	container container
	document  document
}

// Read validates the GLB file of byteCount bytes. The file must stay open while the model is in use.
// A rejected file gives ErrInvalid, ErrExternalResource or an *UnsupportedExtensionsError.
func Read(file io.ReaderAt, byteCount int64) (*Model, error) {
	chunks, err := readContainer(file, byteCount)
	if err != nil {
		return nil, err
	}
	model := &Model{container: chunks}
	if err := json.Unmarshal(chunks.json, &model.document); err != nil {
		return nil, newInvalidError("the JSON chunk is malformed: %v", err)
	}
	if err := model.document.validate(chunks.binary.Size()); err != nil {
		return nil, err
	}
	if model.Size, model.Center, err = model.document.measureScene(); err != nil {
		return nil, err
	}
	return model, nil
}

func newInvalidError(format string, arguments ...any) error {
	return fmt.Errorf("%w: %s", ErrInvalid, fmt.Sprintf(format, arguments...))
}
