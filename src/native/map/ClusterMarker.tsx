import { useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Marker, type MapMarker } from 'react-native-maps';
import { fixedColors, typography } from '../../libs/theme';
import { CENTER_ANCHOR } from './markerImages';

const DIAMETER = 44;

/** The argument of the clustering library's `renderCluster`. */
export interface Cluster {
  id: number;
  geometry: { coordinates: [lng: number, lat: number] };
  properties: { point_count: number };
  onPress(): void;
}

interface ClusterMarkerProps {
  cluster: Cluster;
  accessibilityLabel: string;
}

/** The map draws the view once, so the count belongs in this marker's `key`. */
export function ClusterMarker({
  cluster,
  accessibilityLabel,
}: ClusterMarkerProps) {
  const markerRef = useRef<MapMarker>(null);
  const [longitude, latitude] = cluster.geometry.coordinates;

  return (
    <Marker
      ref={markerRef}
      coordinate={{ latitude, longitude }}
      anchor={CENTER_ANCHOR}
      zIndex={2}
      tracksViewChanges={false}
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      onPress={cluster.onPress}
    >
      {/* Without fixed dimensions and a redraw, Fabric captures the view clipped. */}
      <View
        collapsable={false}
        style={styles.disc}
        onLayout={() => markerRef.current?.redraw()}
      >
        <Text allowFontScaling={false} numberOfLines={1} style={styles.count}>
          {cluster.properties.point_count}
        </Text>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DIAMETER / 2,
    borderWidth: 2,
    borderColor: fixedColors.charcoal,
    backgroundColor: fixedColors.white,
  },
  count: { ...typography.subheadStrong, color: fixedColors.charcoal },
});
