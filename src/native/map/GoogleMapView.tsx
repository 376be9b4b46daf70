import { useLayoutEffect, useMemo, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import { PROVIDER_GOOGLE } from 'react-native-maps';
import { useStore } from 'zustand';
import { palettes } from '../../libs/theme';
import type { MapViewProps } from '../../services/map.service';
import { ClusterMarker, type Cluster } from './ClusterMarker';
import { MapOverlays } from './MapOverlays';
import { createMapStore, updateMapStore, type MapContent } from './mapStore';
import { mapStyles } from './mapStyles';
import { PinMarker } from './PinMarker';
import {
  computeAreaRegion,
  convertToCoordinates,
  convertToLatLng,
} from './regions';
import { useMapCamera } from './useMapCamera';

const CLUSTER_RADIUS = 32;

/** Beyond this zoom level every pin is shown, even where pins overlap. */
const MAX_CLUSTER_ZOOM = 17;

function useMapChildren(content: MapContent) {
  const [store] = useState(() => createMapStore(content));
  useLayoutEffect(() => updateMapStore(store, content));
  const pinPositions = useStore(store, state => state.pinPositions);

  return useMemo(
    () => [
      <MapOverlays key="overlays" store={store} />,
      ...pinPositions.map(position => (
        <PinMarker
          key={position.id}
          id={position.id}
          coordinate={convertToLatLng(position)}
          store={store}
        />
      )),
    ],
    [pinPositions, store],
  );
}

export function GoogleMapView({
  ref,
  initialArea,
  colorScheme,
  accessibilityLabel,
  padding,
  isInteractive = true,
  style,
  getClusterLabel = String,
  onPress,
  onLongPress,
  ...content
}: MapViewProps) {
  const children = useMapChildren(content);
  const { mapRef, handleMapReady } = useMapCamera(ref);
  const [initialRegion] = useState(() => computeAreaRegion(initialArea));

  function renderCluster(cluster: Cluster) {
    const pinCount = cluster.properties.point_count;
    return (
      <ClusterMarker
        key={`${cluster.id}:${pinCount}`}
        cluster={cluster}
        accessibilityLabel={getClusterLabel(pinCount)}
      />
    );
  }

  return (
    <View
      pointerEvents={isInteractive ? 'auto' : 'none'}
      style={[
        styles.container,
        { backgroundColor: palettes[colorScheme].surface },
        style,
      ]}
    >
      <ClusteredMapView
        // The library declares its own class here, but forwards the inner map.
        ref={mapRef as unknown as Ref<ClusteredMapView>}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={accessibilityLabel}
        provider={PROVIDER_GOOGLE}
        initialRegion={initialRegion}
        mapPadding={padding}
        // Android reads this only at creation, so the custom style alone switches.
        userInterfaceStyle="light"
        customMapStyle={mapStyles[colorScheme]}
        // North stays up, so that compass directions in text match the map.
        rotateEnabled={false}
        pitchEnabled={false}
        showsBuildings={false}
        showsIndoors={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        radius={CLUSTER_RADIUS}
        maxZoom={MAX_CLUSTER_ZOOM}
        // Both are implicated in iOS crashes during rapid zooming.
        animationEnabled={false}
        spiralEnabled={false}
        renderCluster={renderCluster}
        onMapReady={handleMapReady}
        onPress={({ nativeEvent }) => {
          // A marker's press event bubbles up to the map.
          if (nativeEvent.action !== 'marker-press') {
            onPress?.(convertToCoordinates(nativeEvent.coordinate));
          }
        }}
        onLongPress={({ nativeEvent }) =>
          onLongPress?.(convertToCoordinates(nativeEvent.coordinate))
        }
      >
        {children}
      </ClusteredMapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
