import { Fragment } from 'react';
import { Circle, Marker } from 'react-native-maps';
import { useStore } from 'zustand';
import { applyOpacity, fixedColors } from '../../libs/theme';
import { CirclePulse } from './CirclePulse';
import type { MapStore } from './mapStore';
import { CENTER_ANCHOR, userImage } from './markerImages';
import { convertToLatLng } from './regions';

const FILL_OPACITY = 0.14;

/** The circles and the user's position, which are never clustered. */
export function MapOverlays({ store }: { store: MapStore }) {
  const circles = useStore(store, state => state.circles);
  const userPosition = useStore(store, state => state.userPosition);

  return (
    <>
      {circles.map(circle => (
        <Fragment key={circle.id}>
          <Circle
            center={convertToLatLng(circle.center)}
            radius={circle.radiusM}
            strokeWidth={2}
            strokeColor={circle.color}
            fillColor={applyOpacity(circle.color, FILL_OPACITY)}
          />
          {circle.isPulsing ? <CirclePulse circle={circle} /> : null}
        </Fragment>
      ))}
      {userPosition ? (
        <>
          <Circle
            center={convertToLatLng(userPosition)}
            radius={userPosition.accuracyM}
            strokeColor="transparent"
            fillColor={applyOpacity(fixedColors.userPosition, FILL_OPACITY)}
          />
          {/* Below the pins, so that it never takes a tap meant for a nearby drop. */}
          <Marker
            coordinate={convertToLatLng(userPosition)}
            image={userImage}
            anchor={CENTER_ANCHOR}
            zIndex={0}
            tracksViewChanges={false}
          />
        </>
      ) : null}
    </>
  );
}
