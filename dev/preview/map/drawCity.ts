import {
  projectToWorld,
  type Camera,
  type Point,
  type Size,
} from './projection';

const PALETTES = {
  dark: {
    ground: '#222326',
    building: '#2a2b2f',
    street: '#393b40',
    avenue: '#4a4c52',
    park: '#21352a',
    water: '#15283a',
  },
  light: {
    ground: '#ebe9e4',
    building: '#dfdcd4',
    street: '#ffffff',
    avenue: '#ffffff',
    park: '#c8e6c0',
    water: '#b3d5ef',
  },
};

// The grid follows Lisbon's waterfront, so the river passes south of the seeded campaign.
const GRID_ORIGIN = projectToWorld({ lat: 38.7052, lng: -9.1358 });
const GRID_ANGLE = -0.3;
const BLOCK_SIZE = 105;
const RIVER_WIDTH_BLOCKS = 16;
const RIVER_PERIOD_BLOCKS = 128;
const AVENUE_PERIOD_BLOCKS = 4;
const MIN_BLOCK_PX = 16;

/** A repeatable pseudo-random number from 0 to 1. */
function hashCell(column: number, row: number, salt: number) {
  const value = Math.sin(column * 127.1 + row * 311.7 + salt * 74.7) * 43758.5;
  return value - Math.floor(value);
}

function rotatePoint({ x, y }: Point, angle: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** Bends the grid and varies its spacing; fractional indexes lie inside a block. */
function getGridPoint(column: number, row: number): Point {
  const x =
    column +
    0.22 * Math.sin(column * 2.1) +
    0.55 * Math.sin(row * 0.42 + column * 0.23);
  const y =
    row +
    0.24 * Math.sin(row * 1.7) +
    0.45 * Math.sin(column * 0.37 - row * 0.29);
  return rotatePoint({ x: x * BLOCK_SIZE, y: y * BLOCK_SIZE }, GRID_ANGLE);
}

function isRiver(row: number) {
  const period = RIVER_PERIOD_BLOCKS;
  return ((row % period) + period) % period < RIVER_WIDTH_BLOCKS;
}

function createLayers() {
  return {
    building: new Path2D(),
    park: new Path2D(),
    water: new Path2D(),
    street: new Path2D(),
    avenue: new Path2D(),
  };
}

type Layers = ReturnType<typeof createLayers>;

/** Adds one block, `step` grid cells wide, with its north and west streets. */
function addBlock(layers: Layers, column: number, row: number, step: number) {
  const getRandom = (salt: number) => hashCell(column, row, salt);

  function addLine(path: Path2D, ...corners: [number, number][]) {
    corners.forEach(([u, v], index) => {
      const { x, y } = getGridPoint(column + u * step, row + v * step);
      path[index === 0 ? 'moveTo' : 'lineTo'](x, y);
    });
  }

  function addLot(path: Path2D, left = 0, top = 0, right = 1, bottom = 1) {
    addLine(path, [left, top], [right, top], [right, bottom], [left, bottom]);
  }

  function addStreet(index: number, salt: number, end: [number, number]) {
    const middle: [number, number] = [end[0] / 2, end[1] / 2];
    if (index % (AVENUE_PERIOD_BLOCKS * step) === 0) {
      addLine(layers.avenue, [0, 0], middle, end);
    } else if (getRandom(salt) > 0.14) {
      addLine(layers.street, [0, 0], middle, end);
    }
  }

  if (isRiver(row)) {
    addLot(layers.water);
    return;
  }
  addStreet(row, 1, [1, 0]);
  addStreet(column, 2, [0, 1]);
  if (hashCell(Math.floor(column / 2), row, 3) < 0.07) {
    addLot(layers.park);
  } else if (getRandom(4) < 0.07) {
    addLine(layers.street, [0, 0], [1, 1]);
  } else if (step === 1) {
    const [u, v] = [0.35 + 0.3 * getRandom(5), 0.35 + 0.3 * getRandom(6)];
    addLot(layers.building, 0.12, 0.12, u - 0.03, v - 0.03);
    addLot(layers.building, 0.12, v + 0.03, u - 0.03, 0.88);
    addLot(
      layers.building,
      u + 0.03,
      0.12,
      0.88,
      getRandom(7) < 0.7 ? 0.88 : v,
    );
  }
}

function buildLayers(offset: Point, scale: number, size: Size, step: number) {
  const [width, height] = [size.width / scale, size.height / scale];
  const center = rotatePoint(
    { x: offset.x + width / 2, y: offset.y + height / 2 },
    -GRID_ANGLE,
  );
  const cellSize = BLOCK_SIZE * step;
  const radius = Math.ceil(Math.hypot(width, height) / 2 / cellSize) + 2;
  const centerColumn = Math.round(center.x / cellSize);
  const centerRow = Math.round(center.y / cellSize);
  const layers = createLayers();
  for (let row = centerRow - radius; row <= centerRow + radius; row++) {
    for (
      let column = centerColumn - radius;
      column <= centerColumn + radius;
      column++
    ) {
      addBlock(layers, column * step, row * step, step);
    }
  }
  return layers;
}

/** Draws an endless fictional city: the same streets for the same coordinates. */
export function drawCity(
  canvas: HTMLCanvasElement,
  camera: Camera,
  size: Size,
  colorScheme: keyof typeof PALETTES,
) {
  const { scale } = camera;
  const palette = PALETTES[colorScheme];
  const offset = { x: camera.x - GRID_ORIGIN.x, y: camera.y - GRID_ORIGIN.y };
  const step =
    2 ** Math.max(0, Math.ceil(Math.log2(MIN_BLOCK_PX / (BLOCK_SIZE * scale))));
  const layers = buildLayers(offset, scale, size, step);

  canvas.width = size.width * devicePixelRatio;
  canvas.height = size.height * devicePixelRatio;
  const context = canvas.getContext('2d')!;
  context.fillStyle = palette.ground;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.scale(scale * devicePixelRatio, scale * devicePixelRatio);
  context.translate(-offset.x, -offset.y);
  context.lineCap = 'round';

  for (const name of ['building', 'park', 'water'] as const) {
    context.fillStyle = palette[name];
    context.fill(layers[name]);
  }
  for (const [name, width] of [
    ['street', 8],
    ['avenue', 15],
  ] as const) {
    context.strokeStyle = palette[name];
    context.lineWidth = width * step;
    context.stroke(layers[name]);
  }
}
