import type { MapStyleElement } from 'react-native-maps';
import type { ThemeName } from '../../libs/theme';

const MAP_COLORS = {
  dark: {
    land: '#202022',
    buildingOutline: '#333336',
    park: '#1F2B23',
    water: '#131C26',
    road: '#38383B',
    highway: '#4A4A4E',
    label: '#AEAEB2',
  },
  light: {
    land: '#F0EEEA',
    buildingOutline: '#D6D3CC',
    park: '#D5E8D0',
    water: '#BBD9EE',
    road: '#FFFFFF',
    highway: '#FFE9C7',
    label: '#4F4F54',
  },
};

const HIDDEN = [{ visibility: 'off' }];

/** A muted map without business labels, so that the pins stand out. */
function buildMapStyle(colors: typeof MAP_COLORS.dark): MapStyleElement[] {
  const paintFeature = (
    featureType: string,
    elementType: string,
    color: string,
  ) => ({ featureType, elementType, stylers: [{ color }] });

  return [
    paintFeature('all', 'geometry', colors.land),
    paintFeature('all', 'labels.text.fill', colors.label),
    paintFeature('all', 'labels.text.stroke', colors.land),
    paintFeature(
      'landscape.man_made',
      'geometry.stroke',
      colors.buildingOutline,
    ),
    paintFeature('poi.park', 'geometry', colors.park),
    paintFeature('poi.sports_complex', 'geometry', colors.park),
    paintFeature('water', 'geometry', colors.water),
    paintFeature('road', 'geometry.fill', colors.road),
    paintFeature('road.highway', 'geometry.fill', colors.highway),
    { elementType: 'labels.icon', stylers: HIDDEN },
    { featureType: 'poi.business', stylers: HIDDEN },
    { featureType: 'transit.line', stylers: HIDDEN },
    { featureType: 'administrative.land_parcel', stylers: HIDDEN },
  ];
}

export const mapStyles: Record<ThemeName, MapStyleElement[]> = {
  dark: buildMapStyle(MAP_COLORS.dark),
  light: buildMapStyle(MAP_COLORS.light),
};
