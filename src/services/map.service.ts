import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Coordinates } from '../libs/geo/coordinates';

export type MapPinKind = 'collectible' | 'quiz' | 'showcase' | 'moment';

export type MapPinState = 'inRange' | 'outOfRange' | 'done';

export interface MapPin extends Coordinates {
  id: string;
  kind: MapPinKind;
  state: MapPinState;
  accessibilityLabel: string;
}

export interface MapArea {
  center: Coordinates;
  radiusM: number;
}

export interface MapCircle extends MapArea {
  id: string;
  /** `#RRGGBB`, used for the outline and, translucent, for the fill. */
  color: string;
  /** Ignored when the system asks for reduced motion. */
  isPulsing?: boolean;
}

export interface MapUserPosition extends Coordinates {
  accuracyM: number;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewHandle {
  /** Moves to `center` and keeps the zoom level. */
  centerOn(center: Coordinates): void;
  /** Moves and zooms to show the whole area. */
  fitArea(area: MapArea): void;
  /** Moves and zooms to show every point. */
  fitCoordinates(points: readonly Coordinates[]): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  /** Read once; move the camera afterwards through `ref`. */
  initialArea: MapArea;
  colorScheme: 'dark' | 'light';
  accessibilityLabel: string;
  /**
   * Clustered when zoomed out. Pins are compared by value: a pin renders again
   * only when one of its fields changes, so keep distances out of its label.
   */
  pins?: readonly MapPin[];
  circles?: readonly MapCircle[];
  userPosition?: MapUserPosition | null;
  /** Edges covered by other views; the camera and Google's logo avoid them. */
  padding?: MapPadding;
  /** False for a preview that ignores touches. Defaults to true. */
  isInteractive?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Accessibility label of a cluster. Defaults to the number alone. */
  getClusterLabel?(pinCount: number): string;
  onPinPress?(pinId: string): void;
  onPress?(coordinates: Coordinates): void;
  onLongPress?(coordinates: Coordinates): void;
}
