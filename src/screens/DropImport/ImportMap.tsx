import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Campaign } from '../../api/types';
import { Card } from '../../components';
import { getCampaignArea } from '../../libs/geo/campaignArea';
import { spacing, useTheme } from '../../libs/theme';
import type {
  MapCircle,
  MapPin,
  MapViewHandle,
} from '../../services/map.service';
import { useServices } from '../../services/ServicesContext';
import { getRowPosition, type ImportRow } from './importRows';

const CLOSE_UP_RADIUS_M = 120;

interface ImportMapProps {
  campaign: Campaign;
  rows: ImportRow[];
  selectedRow?: ImportRow;
}

/** The rows that have a position, against the campaign's area. */
export function ImportMap({ campaign, rows, selectedRow }: ImportMapProps) {
  const { t } = useTranslation(['matchday', 'organizer']);
  const { config, views } = useServices();
  const { name: colorScheme, colors } = useTheme();
  const mapRef = useRef<MapViewHandle>(null);
  const area = useMemo(() => getCampaignArea(campaign), [campaign]);
  const circles: MapCircle[] = [{ ...area, id: 'area', color: colors.accent }];

  const pins = useMemo(
    () =>
      rows.flatMap((row, index): MapPin[] => {
        const position = getRowPosition(row);
        const pin = {
          id: String(index),
          kind: row.kind,
          state: row === selectedRow ? 'inRange' : 'outOfRange',
          accessibilityLabel: `${t('dropImport.row', { number: row.rowNumber })}: ${row.title}`,
        } as const;
        return position ? [{ ...pin, ...position }] : [];
      }),
    [rows, selectedRow, t],
  );

  useEffect(() => {
    const center = selectedRow && getRowPosition(selectedRow);
    if (center && selectedRow.errors.some(({ field }) => field === 'lat')) {
      mapRef.current?.fitCoordinates([center, area.center]);
    } else if (center) {
      mapRef.current?.fitArea({ center, radiusM: CLOSE_UP_RADIUS_M });
    }
  }, [selectedRow, area]);

  if (!config.hasMapsKey) {
    return null;
  }
  return (
    <Card padded={false} style={styles.map}>
      <views.MapView
        ref={mapRef}
        initialArea={area}
        colorScheme={colorScheme}
        accessibilityLabel={t('dropImport.map')}
        pins={pins}
        circles={circles}
        getClusterLabel={count => t('organizer:dropCount', { count })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: {
    height: '34%',
    marginHorizontal: spacing.screen,
    marginBottom: spacing.xs,
  },
});
