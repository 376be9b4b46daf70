import { useState } from 'react';
import type {
  MapArea,
  MapPadding,
  MapViewHandle,
} from '../../../src/services/map.service';
import {
  convertToWorldUnits,
  projectToWorld,
  type Camera,
  type Point,
  type Size,
} from './projection';

const MIN_SCALE = 0.0002;
const MAX_SCALE = 6;
const FIT_MARGIN_PX = 40;
const MAX_FIT_SCALE = 2;

const clampScale = (scale: number) =>
  Math.min(MAX_SCALE, Math.max(MIN_SCALE, scale));

export function useMapCamera(
  initialArea: MapArea,
  size: Size,
  padding: MapPadding,
) {
  const width = Math.max(1, size.width - padding.left - padding.right);
  const height = Math.max(1, size.height - padding.top - padding.bottom);

  function getCenteredCamera(center: Point, scale: number): Camera {
    return {
      x: center.x - (padding.left + width / 2) / scale,
      y: center.y - (padding.top + height / 2) / scale,
      scale,
    };
  }

  function getAreaCamera({ center, radiusM }: MapArea) {
    const diameter = 2 * convertToWorldUnits(radiusM, center);
    const scale = clampScale(Math.min(width, height) / diameter);
    return getCenteredCamera(projectToWorld(center), scale);
  }

  function getBoundingCamera(points: Point[]) {
    const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
    const [left, right] = [Math.min(...xs), Math.max(...xs)];
    const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
    const scale = Math.min(
      Math.max(1, width - 2 * FIT_MARGIN_PX) / (right - left),
      Math.max(1, height - 2 * FIT_MARGIN_PX) / (bottom - top),
      MAX_FIT_SCALE,
    );
    const center = { x: (left + right) / 2, y: (top + bottom) / 2 };
    return getCenteredCamera(center, clampScale(scale));
  }

  const [camera, setCamera] = useState(() => getAreaCamera(initialArea));

  const handle: MapViewHandle = {
    centerOn: center =>
      setCamera(({ scale }) =>
        getCenteredCamera(projectToWorld(center), scale),
      ),
    fitArea: area => setCamera(getAreaCamera(area)),
    fitCoordinates(positions) {
      if (positions.length > 0) {
        setCamera(getBoundingCamera(positions.map(projectToWorld)));
      }
    },
  };

  function panBy(offset: Point) {
    setCamera(({ x, y, scale }) => ({
      x: x - offset.x / scale,
      y: y - offset.y / scale,
      scale,
    }));
  }

  function zoomAround(anchor: Point, factor: number) {
    setCamera(previous => {
      const scale = clampScale(previous.scale * factor);
      const shift = 1 / previous.scale - 1 / scale;
      return {
        x: previous.x + anchor.x * shift,
        y: previous.y + anchor.y * shift,
        scale,
      };
    });
  }

  return { camera, handle, panBy, zoomAround };
}
