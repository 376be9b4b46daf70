import {
  BufferGeometry,
  CatmullRomCurve3,
  CylinderGeometry,
  ExtrudeGeometry,
  LatheGeometry,
  Shape,
  SplineCurve,
  TubeGeometry,
  Vector2,
  Vector3,
} from 'three';
import { toCreasedNormals } from 'three/addons/utils/BufferGeometryUtils.js';

export interface ModelPart {
  geometry: BufferGeometry;
  color: string;
}

type Profile = [radius: number, height: number][];

const GOLD = '#FFBE2E';
const DEEP_GOLD = '#F58F0A';
const PALE_GOLD = '#FFF1C2';
const CREASE_ANGLE_RAD = 0.5;

function toVectors(profile: Profile): Vector2[] {
  return profile.map(([radius, height]) => new Vector2(radius, height));
}

/** Revolves `points`, ordered from bottom to top, around the Y axis. */
function revolveProfile(points: Vector2[], segmentCount = 48): BufferGeometry {
  return toCreasedNormals(
    new LatheGeometry(points, segmentCount),
    CREASE_ANGLE_RAD,
  );
}

/** Creates the four-point star of the logo, facing +Z. */
function createStar(radius: number): BufferGeometry {
  const control = radius * 0.1;
  const outline = new Shape()
    .moveTo(0, radius)
    .quadraticCurveTo(control, control, radius, 0)
    .quadraticCurveTo(control, -control, 0, -radius)
    .quadraticCurveTo(-control, -control, -radius, 0)
    .quadraticCurveTo(-control, control, 0, radius);
  return new ExtrudeGeometry(outline, {
    depth: radius * 0.08,
    bevelThickness: radius * 0.06,
    bevelSize: radius * 0.05,
    bevelSegments: 2,
    curveSegments: 10,
  });
}

function createCoin(): ModelPart[] {
  const edge: Profile = [
    [0.47, -0.07],
    [0.5, -0.045],
    [0.5, 0.045],
    [0.47, 0.07],
  ];
  const rim: Profile = [
    [0.47, 0.07],
    [0.4, 0.07],
    [0.37, 0.04],
  ];
  const face: Profile = [
    [0.37, 0.04],
    [0, 0.04],
  ];
  const createDisc = (profile: Profile) =>
    revolveProfile(toVectors(profile), 64).rotateX(Math.PI / 2);
  const sides = [0, Math.PI].flatMap(angle => [
    { geometry: createDisc(rim).rotateY(angle), color: GOLD },
    { geometry: createDisc(face).rotateY(angle), color: DEEP_GOLD },
    {
      geometry: createStar(0.27).translate(0, 0, 0.045).rotateY(angle),
      color: PALE_GOLD,
    },
  ]);
  return [{ geometry: createDisc(edge), color: '#FFA516' }, ...sides];
}

/** Creates a band of triangular facets between two octagons that are half a step apart. */
function createFacetBand(
  lower: Profile[number],
  upper: Profile[number],
  lowerOffset: number,
): BufferGeometry {
  const getCorner = ([radius, height]: Profile[number], step: number) =>
    new Vector3().setFromCylindricalCoords(
      radius,
      (step * Math.PI) / 4,
      height,
    );
  const corners = Array.from(
    { length: 8 },
    (_, index) => index + lowerOffset,
  ).flatMap(step => [
    getCorner(lower, step),
    getCorner(lower, step + 1),
    getCorner(upper, step + 0.5),
    ...(lower[0] > 0 && upper[0] > 0
      ? [
          getCorner(lower, step),
          getCorner(upper, step + 0.5),
          getCorner(upper, step - 0.5),
        ]
      : []),
  ]);
  const geometry = new BufferGeometry().setFromPoints(corners);
  geometry.computeVertexNormals();
  return geometry;
}

function createGem(): ModelPart[] {
  return [
    {
      geometry: createFacetBand([0.001, -0.58], [0.3, -0.27], 0),
      color: '#1673E6',
    },
    {
      geometry: createFacetBand([0.3, -0.27], [0.5, 0], 0.5),
      color: '#1F8FFF',
    },
    { geometry: createFacetBand([0.5, 0], [0.43, 0.14], 0), color: '#4FC3FF' },
    {
      geometry: createFacetBand([0.43, 0.14], [0.28, 0.26], 0.5),
      color: '#7FD8FF',
    },
    { geometry: createFacetBand([0.28, 0.26], [0, 0.26], 0), color: '#C9F1FF' },
  ];
}

function createTrophy(): ModelPart[] {
  const sampleCurve = (profile: Profile, count: number) =>
    new SplineCurve(toVectors(profile)).getPoints(count);
  const stem = sampleCurve(
    [
      [0.17, 0.14],
      [0.07, 0.2],
      [0.04, 0.3],
      [0.065, 0.36],
      [0.045, 0.42],
    ],
    12,
  );
  const bowl = sampleCurve(
    [
      [0.045, 0.42],
      [0.17, 0.5],
      [0.25, 0.68],
      [0.275, 0.96],
    ],
    10,
  );
  const lip: Profile = [
    [0.275, 0.96],
    [0.3, 0.97],
    [0.3, 1],
    [0.26, 1],
  ];
  const interior: Profile = [
    [0.26, 1],
    [0.225, 0.7],
    [0, 0.55],
  ];
  const handle = new CatmullRomCurve3(
    toVectors([
      [0.26, 0.88],
      [0.39, 0.9],
      [0.44, 0.8],
      [0.36, 0.65],
      [0.19, 0.56],
    ]).map(({ x, y }) => new Vector3(x, y, 0)),
  );
  return [
    {
      geometry: new CylinderGeometry(0.21, 0.24, 0.12, 48).translate(
        0,
        0.06,
        0,
      ),
      color: '#3A3A44',
    },
    {
      geometry: new CylinderGeometry(0.18, 0.2, 0.03, 48).translate(0, 0.13, 0),
      color: DEEP_GOLD,
    },
    { geometry: revolveProfile(stem, 24), color: GOLD },
    { geometry: revolveProfile(bowl, 40), color: GOLD },
    { geometry: revolveProfile(toVectors(lip), 40), color: '#FFD666' },
    { geometry: revolveProfile(toVectors(interior), 40), color: DEEP_GOLD },
    ...[0, Math.PI].flatMap(angle => [
      {
        geometry: new TubeGeometry(handle, 28, 0.026, 10).rotateY(angle),
        color: DEEP_GOLD,
      },
      {
        geometry: createStar(0.115)
          .rotateX(0.12)
          .translate(0, 0.77, 0.26)
          .rotateY(angle),
        color: PALE_GOLD,
      },
    ]),
  ];
}

export const MODELS = {
  coin: createCoin,
  gem: createGem,
  trophy: createTrophy,
};
