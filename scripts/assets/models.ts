import { mkdir } from 'node:fs/promises';
import { Document, NodeIO, type Primitive } from '@gltf-transform/core';
import { Box3, Color, Vector3 } from 'three';
import { mergeVertices } from 'three/addons/utils/BufferGeometryUtils.js';
import { MODELS, type ModelPart } from './modelParts';

/** Centers `parts` on the origin and scales their longest side to 1. */
function normalizeParts(parts: ModelPart[]): void {
  const bounds = new Box3();
  for (const { geometry } of parts) {
    bounds.union(
      new Box3().setFromArray(geometry.getAttribute('position').array),
    );
  }
  const center = bounds.getCenter(new Vector3());
  const scale = 1 / Math.max(...bounds.getSize(new Vector3()).toArray());
  for (const { geometry } of parts) {
    geometry
      .translate(-center.x, -center.y, -center.z)
      .scale(scale, scale, scale);
  }
}

function createPrimitive(document: Document, part: ModelPart): Primitive {
  const geometry = mergeVertices(part.geometry.deleteAttribute('uv'));
  const [buffer] = document.getRoot().listBuffers();
  const createVectorAccessor = (attributeName: string) =>
    document
      .createAccessor(attributeName, buffer)
      .setType('VEC3')
      .setArray(new Float32Array(geometry.getAttribute(attributeName).array));
  // Viro misreads 8-bit indices.
  const indices = document
    .createAccessor('indices', buffer)
    .setArray(new Uint16Array(geometry.index?.array ?? []));
  const { r, g, b } = new Color(part.color);
  // A fully metallic material renders black without an environment map.
  const material = document
    .createMaterial()
    .setBaseColorFactor([r, g, b, 1])
    .setMetallicFactor(0.2)
    .setRoughnessFactor(0.32);
  return document
    .createPrimitive()
    .setAttribute('POSITION', createVectorAccessor('position'))
    .setAttribute('NORMAL', createVectorAccessor('normal'))
    .setIndices(indices)
    .setMaterial(material);
}

export async function writeModels(): Promise<void> {
  await mkdir('assets/models', { recursive: true });
  for (const [name, createParts] of Object.entries(MODELS)) {
    const parts = createParts();
    normalizeParts(parts);

    const document = new Document();
    document.createBuffer();
    const scene = document.createScene(name);
    // One primitive per mesh keeps each material bound to its own vertex data.
    for (const part of parts) {
      const mesh = document
        .createMesh()
        .addPrimitive(createPrimitive(document, part));
      scene.addChild(document.createNode().setMesh(mesh));
    }
    document.getRoot().setDefaultScene(scene);
    await new NodeIO().write(`assets/models/${name}.glb`, document);
  }
}
