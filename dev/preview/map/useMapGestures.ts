import { useRef, type DOMAttributes, type MouseEvent } from 'react';
import type { Point } from './projection';

const LONG_PRESS_DELAY_MS = 500;
const DRAG_THRESHOLD_PX = 4;
const ZOOM_PER_WHEEL_PX = 0.002;

interface GestureCallbacks {
  onPan(offset: Point): void;
  onZoom(anchor: Point, factor: number): void;
  onPress(point: Point): void;
  onLongPress(point: Point): void;
}

interface Gesture {
  lastPoint: Point;
  /** False once the pointer has dragged or long-pressed. */
  isPress: boolean;
  longPressTimer: number;
}

function getPoint({ nativeEvent }: MouseEvent): Point {
  return { x: nativeEvent.offsetX, y: nativeEvent.offsetY };
}

export function useMapGestures(
  callbacks: GestureCallbacks,
): DOMAttributes<HTMLElement> {
  const gestureRef = useRef<Gesture | null>(null);

  function cancelPress() {
    if (gestureRef.current) {
      gestureRef.current.isPress = false;
      clearTimeout(gestureRef.current.longPressTimer);
    }
  }

  return {
    onPointerDown(event) {
      const point = getPoint(event);
      event.currentTarget.setPointerCapture(event.pointerId);
      gestureRef.current = {
        lastPoint: point,
        isPress: true,
        longPressTimer: window.setTimeout(() => {
          cancelPress();
          callbacks.onLongPress(point);
        }, LONG_PRESS_DELAY_MS),
      };
    },
    onPointerMove(event) {
      const gesture = gestureRef.current;
      if (!gesture) {
        return;
      }
      const point = getPoint(event);
      const x = point.x - gesture.lastPoint.x;
      const y = point.y - gesture.lastPoint.y;
      if (!gesture.isPress || Math.hypot(x, y) > DRAG_THRESHOLD_PX) {
        cancelPress();
        gesture.lastPoint = point;
        callbacks.onPan({ x, y });
      }
    },
    onPointerUp(event) {
      if (gestureRef.current?.isPress) {
        callbacks.onPress(getPoint(event));
      }
    },
    onLostPointerCapture() {
      cancelPress();
      gestureRef.current = null;
    },
    onDoubleClick: event => callbacks.onZoom(getPoint(event), 2),
    onWheel: event =>
      callbacks.onZoom(
        getPoint(event),
        Math.exp(-event.deltaY * ZOOM_PER_WHEEL_PX),
      ),
  };
}
