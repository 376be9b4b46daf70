package glb

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
)

const positionAttribute = "POSITION"

var (
	// supportedExtensions are those that the renderer implements. It ignores extensionsRequired,
	// so a model that needs any other would load as garbage instead of failing.
	supportedExtensions = []string{"KHR_materials_unlit", "KHR_lights_punctual"}
	// textureExtensions maps an image type to the extension that exporters should have declared for it.
	textureExtensions = map[string]string{
		"image/webp": "EXT_texture_webp", "image/ktx2": "KHR_texture_basisu", "image/avif": "EXT_texture_avif",
	}
)

func (d *document) validate(binaryByteCount int64) error {
	if !strings.HasPrefix(d.Asset.Version, "2.") {
		return newInvalidError("asset.version is not 2.x")
	}
	unsupported := slices.DeleteFunc(slices.Clone(d.ExtensionsRequired), func(extension string) bool {
		return slices.Contains(supportedExtensions, extension)
	})
	if len(unsupported) > 0 {
		return &UnsupportedExtensionsError{Extensions: unsupported}
	}
	return cmp.Or(
		d.validateBuffers(binaryByteCount),
		d.validateAccessors(),
		d.validateTextures(),
		d.validateMeshes(),
		d.validateAnimations(),
	)
}

// validateBuffers requires all geometry to be in the binary chunk.
func (d *document) validateBuffers(binaryByteCount int64) error {
	if slices.ContainsFunc(d.Buffers, func(candidate buffer) bool { return candidate.URI != "" }) {
		return fmt.Errorf("%w: a buffer has a uri", ErrExternalResource)
	}
	if len(d.Buffers) != 1 || int64(d.Buffers[0].ByteLength) > binaryByteCount {
		return newInvalidError("expected one buffer of at most %d bytes, the size of the binary chunk", binaryByteCount)
	}
	for index, view := range d.BufferViews {
		if view.Buffer != 0 || int64(view.ByteOffset)+int64(view.ByteLength) > int64(d.Buffers[0].ByteLength) {
			return newInvalidError("bufferViews[%d] lies outside the buffer", index)
		}
	}
	return nil
}

func (d *document) validateAccessors() error {
	for index, item := range d.Accessors {
		elementByteCount := componentByteCounts[item.ComponentType] * componentCounts[item.Type]
		if elementByteCount == 0 || item.Count == 0 || !isInRange(item.BufferView, d.BufferViews) {
			return newInvalidError("accessors[%d] has an invalid type, count or bufferView", index)
		}
		if item.BufferView == nil {
			continue
		}
		view := d.BufferViews[*item.BufferView]
		stride := cmp.Or(int64(view.ByteStride), elementByteCount)
		if int64(item.ByteOffset)+stride*int64(item.Count-1)+elementByteCount > int64(view.ByteLength) {
			return newInvalidError("accessors[%d] lies outside its bufferView", index)
		}
	}
	return nil
}

func (d *document) validateTextures() error {
	for index, item := range d.Images {
		if item.URI != "" && !strings.HasPrefix(item.URI, "data:") {
			return fmt.Errorf("%w: images[%d] is a separate file", ErrExternalResource, index)
		}
		if !isInRange(item.BufferView, d.BufferViews) {
			return newInvalidError("images[%d].bufferView is out of range", index)
		}
	}
	for index, texture := range d.Textures {
		if texture.Source == nil {
			continue
		}
		if !isInRange(texture.Source, d.Images) {
			return newInvalidError("textures[%d].source is out of range", index)
		}
		if extension, isUnsupported := textureExtensions[d.Images[*texture.Source].MimeType]; isUnsupported {
			return &UnsupportedExtensionsError{Extensions: []string{extension}}
		}
	}
	return nil
}

func (d *document) validateMeshes() error {
	for _, mesh := range d.Meshes {
		for _, item := range mesh.Primitives {
			if err := d.validatePrimitive(item); err != nil {
				return err
			}
		}
	}
	return nil
}

func (d *document) validatePrimitive(item primitive) error {
	if !isInRange(item.Indices, d.Accessors) || !isInRange(item.Material, d.Materials) {
		return newInvalidError("a primitive's indices or material is out of range")
	}
	if item.Indices != nil {
		if indices := d.Accessors[*item.Indices]; indices.BufferView == nil || indices.Type != "SCALAR" {
			return newInvalidError("accessors[%d] holds no scalar index data", *item.Indices)
		}
	}
	for _, index := range item.Attributes {
		if !isInRange(&index, d.Accessors) {
			return newInvalidError("a primitive refers to accessors[%d], which does not exist", index)
		}
	}
	index, hasPositions := item.Attributes[positionAttribute]
	if !hasPositions {
		return nil
	}
	positions := d.Accessors[index]
	if positions.ComponentType != componentFloat {
		return &UnsupportedExtensionsError{Extensions: []string{"KHR_mesh_quantization"}}
	}
	if positions.BufferView == nil || len(positions.Min) != len(vector{}) || len(positions.Max) != len(vector{}) {
		return newInvalidError("position accessors[%d] lacks bufferView, min or max", index)
	}
	return nil
}

func (d *document) validateAnimations() error {
	for index, animation := range d.Animations {
		for _, sampler := range animation.Samplers {
			if !isInRange(&sampler.Input, d.Accessors) || !isInRange(&sampler.Output, d.Accessors) {
				return newInvalidError("animations[%d] refers to an accessor that does not exist", index)
			}
		}
	}
	return nil
}
