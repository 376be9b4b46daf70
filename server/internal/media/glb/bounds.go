package glb

import (
	"math"
	"slices"
)

type vector [3]float64

// matrix is a 4 × 4 transform in column-major order.
type matrix [16]float64

var identityMatrix = matrix{0: 1, 5: 1, 10: 1, 15: 1}

// box is an axis-aligned bounding box. The zero value is empty.
type box struct {
	min, max  vector
	hasPoints bool
}

// measureScene returns the bounding box of the default scene in its rest pose, from the limits of
// the position accessors and the node transforms.
func (d *document) measureScene() (size, center vector, err error) {
	bounds, err := d.computeSceneBox()
	if err != nil {
		return size, center, err
	}
	for axis := range size {
		size[axis] = bounds.max[axis] - bounds.min[axis]
		center[axis] = bounds.min[axis] + size[axis]/2
	}
	// The negated comparison also rejects NaN.
	if extent := slices.Max(size[:]); !(extent > 0 && extent < math.MaxFloat32) {
		return size, center, newInvalidError("the default scene has no geometry of finite size")
	}
	return size, center, nil
}

func (d *document) computeSceneBox() (box, error) {
	if !isInRange(&d.Scene, d.Scenes) {
		return box{}, newInvalidError("scenes[%d] does not exist", d.Scene)
	}
	type pendingNodes struct {
		indexes []uint32
		parent  matrix
	}
	var bounds box
	meshBoxes := d.computeMeshBoxes()
	isVisited := make([]bool, len(d.Nodes))
	stack := []pendingNodes{{d.Scenes[d.Scene].Nodes, identityMatrix}}
	for len(stack) > 0 {
		siblings := stack[len(stack)-1]
		stack = stack[:len(stack)-1]
		for _, index := range siblings.indexes {
			if !isInRange(&index, d.Nodes) || isVisited[index] || !isInRange(d.Nodes[index].Mesh, d.Meshes) {
				return box{}, newInvalidError("nodes[%d] is missing, has two parents or names a missing mesh", index)
			}
			isVisited[index] = true
			current := d.Nodes[index]
			world := siblings.parent.multiply(current.computeLocalMatrix())
			if current.Mesh != nil {
				bounds.addBox(meshBoxes[*current.Mesh], world)
			}
			stack = append(stack, pendingNodes{current.Children, world})
		}
	}
	return bounds, nil
}

func (d *document) computeMeshBoxes() []box {
	boxes := make([]box, len(d.Meshes))
	for meshIndex, mesh := range d.Meshes {
		for _, item := range mesh.Primitives {
			if index, hasPositions := item.Attributes[positionAttribute]; hasPositions {
				boxes[meshIndex].addPoint(vector(d.Accessors[index].Min))
				boxes[meshIndex].addPoint(vector(d.Accessors[index].Max))
			}
		}
	}
	return boxes
}

func (b *box) addPoint(point vector) {
	if !b.hasPoints {
		*b = box{min: point, max: point, hasPoints: true}
	}
	for axis, value := range point {
		b.min[axis] = min(b.min[axis], value)
		b.max[axis] = max(b.max[axis], value)
	}
}

func (b *box) addBox(other box, transform matrix) {
	if !other.hasPoints {
		return
	}
	for _, x := range []float64{other.min[0], other.max[0]} {
		for _, y := range []float64{other.min[1], other.max[1]} {
			for _, z := range []float64{other.min[2], other.max[2]} {
				b.addPoint(transform.transformPoint(vector{x, y, z}))
			}
		}
	}
}

// computeLocalMatrix returns the node's matrix, or translation × rotation × scale.
func (n node) computeLocalMatrix() matrix {
	if n.Matrix != nil {
		return *n.Matrix
	}
	local := identityMatrix
	copy(local[12:], n.Translation[:])
	if n.Rotation != nil {
		x, y, z, w := n.Rotation[0], n.Rotation[1], n.Rotation[2], n.Rotation[3]
		local = local.multiply(matrix{
			1 - 2*(y*y+z*z), 2 * (x*y + z*w), 2 * (x*z - y*w), 0,
			2 * (x*y - z*w), 1 - 2*(x*x+z*z), 2 * (y*z + x*w), 0,
			2 * (x*z + y*w), 2 * (y*z - x*w), 1 - 2*(x*x+y*y), 0,
			0, 0, 0, 1,
		})
	}
	if n.Scale != nil {
		local = local.multiply(matrix{0: n.Scale[0], 5: n.Scale[1], 10: n.Scale[2], 15: 1})
	}
	return local
}

func (m matrix) multiply(right matrix) matrix {
	var product matrix
	for column := range 4 {
		for row := range 4 {
			for index := range 4 {
				product[column*4+row] += m[index*4+row] * right[column*4+index]
			}
		}
	}
	return product
}

func (m matrix) transformPoint(point vector) vector {
	var result vector
	for row := range result {
		result[row] = m[row]*point[0] + m[4+row]*point[1] + m[8+row]*point[2] + m[12+row]
	}
	return result
}
