import {
  computeModelTransform,
  computePlacement,
  isInView,
  type Point,
} from './placement';

function matchPoint(point: Point) {
  return point.map(value => expect.closeTo(value));
}

describe('computeModelTransform', () => {
  it('scales the longest side to the size and centers the model', () => {
    expect(computeModelTransform([50, 200, 10], [0, 100, -20], 0.5)).toEqual({
      scale: [0.0025, 0.0025, 0.0025],
      position: matchPoint([0, -0.25, 0.05]),
    });
  });

  it('gives a finite scale for an empty bounding box', () => {
    expect(computeModelTransform([0, 0, 0], [0, 0, 0], 1).scale).toEqual([
      1, 1, 1,
    ]);
  });
});

describe('computePlacement', () => {
  it('places the model ahead of a camera that has moved and turned', () => {
    expect(
      computePlacement({ position: [2, 0, 3], forward: [1, 0, 0] }, 1),
    ).toEqual({ position: matchPoint([4.2, -0.2, 3]), yawDegrees: -90 });
  });

  it('keeps the model near eye level when the camera points down', () => {
    const { position } = computePlacement(
      { position: [0, 0, 0], forward: [0, -0.99, -0.14] },
      0.3,
    );

    expect(position).toEqual(matchPoint([0, -0.2, -1]));
  });
});

describe('isInView', () => {
  it.each<[string, Point, boolean]>([
    ['ahead', [0, 0, -2], true],
    ['partly past the edge', [1.2, 0, -2], true],
    ['to the side', [2, 0, 0], false],
    ['behind', [0, 0, 2], false],
    ['around the camera', [0, 0, 0.2], true],
  ])('judges a model %s at %j as %s', (_name, target, expected) => {
    expect(
      isInView({ position: [0, 0, 0], forward: [0, 0, -1] }, target, 1),
    ).toBe(expected);
  });
});
