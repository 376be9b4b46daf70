import assert from 'node:assert/strict';
import { readdirSync, statSync } from 'node:fs';
import { test } from 'node:test';
import { getBounds, NodeIO } from '@gltf-transform/core';

for (const file of readdirSync('assets/models').filter(name =>
  name.endsWith('.glb'),
)) {
  const path = `assets/models/${file}`;

  test(`${file} is under 300 KB`, () => {
    assert.ok(statSync(path).size < 300_000);
  });

  test(`${file} is centered and 1 unit at its longest side`, async () => {
    const scene = (await new NodeIO().read(path)).getRoot().getDefaultScene();
    assert.ok(scene);
    const { min, max } = getBounds(scene);
    const toMillimeters = (meters: number) => Math.round(meters * 1000);
    assert.deepEqual(
      min.map(value => toMillimeters(-value)),
      max.map(toMillimeters),
    );
    assert.equal(toMillimeters(Math.max(...max)), 500);
  });
}

test('every pin exists at three densities', () => {
  const files = readdirSync('assets/pins');
  const expected = files
    .filter(file => !file.includes('@'))
    .flatMap(file =>
      ['', '@2x', '@3x'].map(suffix => file.replace('.png', `${suffix}.png`)),
    );
  assert.deepEqual(files.sort(), expected.sort());
});
