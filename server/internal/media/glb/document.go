package glb

// Accessor component types, as numbered by the glTF specification.
const (
	componentUnsignedByte  = 5121
	componentUnsignedShort = 5123
	componentFloat         = 5126
)

var (
	componentByteCounts = map[int]int64{
		5120: 1, componentUnsignedByte: 1, 5122: 2, componentUnsignedShort: 2, 5125: 4, componentFloat: 4,
	}
	componentCounts = map[string]int64{"SCALAR": 1, "VEC2": 2, "VEC3": 3, "VEC4": 4, "MAT2": 4, "MAT3": 9, "MAT4": 16}
)

// document is the part of a glTF JSON document that this package reads. Indexes and lengths are
// uint32, so the decoder rejects negative values and int64 arithmetic on them cannot overflow.
type document struct {
	Asset              struct{ Version string }
	ExtensionsRequired []string
	Scene              uint32
	Scenes             []struct{ Nodes []uint32 }
	Nodes              []node
	Meshes             []struct{ Primitives []primitive }
	Materials          []struct{}
	Accessors          []accessor
	BufferViews        []bufferView
	Buffers            []buffer
	Textures           []struct{ Source *uint32 }
	Images             []image
	Animations         []struct{ Samplers []animationSampler }
}

type node struct {
	Children    []uint32
	Mesh        *uint32
	Matrix      *matrix
	Translation vector
	Rotation    *[4]float64
	Scale       *vector
}

type primitive struct {
	Attributes map[string]uint32
	Indices    *uint32
	Material   *uint32
}

type accessor struct {
	BufferView    *uint32
	ByteOffset    uint32
	ComponentType int
	Type          string
	Count         uint32
	Min, Max      []float64
}

type bufferView struct {
	Buffer     uint32
	ByteOffset uint32
	ByteLength uint32
	ByteStride uint8
}

type buffer struct {
	URI        string
	ByteLength uint32
}

type image struct {
	URI        string
	MimeType   string
	BufferView *uint32
}

type animationSampler struct {
	Input, Output uint32
}

// isInRange reports whether the optional index is absent or names an element of items.
func isInRange[T any](index *uint32, items []T) bool {
	return index == nil || int(*index) < len(items)
}
