import assert from 'node:assert/strict';
import { resolve } from 'node:path';
import { test } from 'node:test';
import { validateBundle } from '../bundle/validate';

test('a bundle with a module from dev/ is rejected', () => {
  const sources = [resolve('index.js'), resolve('dev/index.js')];
  assert.throws(
    () => validateBundle({ byteCount: 1, sources }),
    /dev\/index\.js/,
  );
});

test("a library's own dev directory is accepted", () => {
  const sources = [resolve('node_modules/library/dev/index.js')];
  assert.doesNotThrow(() => validateBundle({ byteCount: 1, sources }));
});

test('bytecode above 7 MB is rejected', () => {
  assert.throws(
    () => validateBundle({ byteCount: 7_000_001, sources: [] }),
    /the limit is 7000000/,
  );
});
