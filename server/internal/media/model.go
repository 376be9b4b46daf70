package media

import (
	"context"
	"errors"
	"io"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/media/glb"
	"perambo.app/server/internal/model"
)

const concurrentModelCount = 2

func (s *Service) normalizeModel(ctx context.Context, content *io.SectionReader) (normalizedFile, error) {
	if !hasSignature(content, glb.Magic) {
		return normalizedFile{}, apperror.Invalid("media_type_unsupported", "file is not a GLB model")
	}
	if err := s.modelSlots.Acquire(ctx, 1); err != nil {
		return normalizedFile{}, apperror.Unavailable(err, "unavailable", "too many models are being processed")
	}
	defer s.modelSlots.Release(1)

	parsed, err := glb.Read(content, content.Size())
	if err != nil {
		return normalizedFile{}, convertModelError(err)
	}
	file, err := writeTemporaryFile(parsed.WriteNormalized)
	if err != nil {
		return normalizedFile{}, convertModelError(err)
	}
	return normalizedFile{
		TemporaryFile: file,
		contentType:   "model/gltf-binary",
		extension:     ".glb",
		boundingBox:   &model.BoundingBox{Size: parsed.Size, Center: parsed.Center},
	}, nil
}

func convertModelError(err error) error {
	if unsupported, ok := errors.AsType[*glb.UnsupportedExtensionsError](err); ok {
		return apperror.Invalid("model_extension_unsupported", "%v", err).WithValues(unsupported.Extensions...)
	}
	if errors.Is(err, glb.ErrInvalid) || errors.Is(err, glb.ErrExternalResource) {
		return apperror.Invalid("model_invalid", "%v", err)
	}
	return err
}

func hasSignature(content io.ReaderAt, signature string) bool {
	head := make([]byte, len(signature))
	_, err := content.ReadAt(head, 0)
	return err == nil && string(head) == signature
}
