import { useState, type RefObject } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Place } from '../../api/places';
import type { Coordinates } from '../../libs/geo/coordinates';
import { radii, sizes, spacing, useTheme } from '../../libs/theme';
import type { MapViewHandle, MapViewProps } from '../../services/map.service';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../Banner';
import { Field } from '../Field';
import { IconButton } from '../IconButton';
import { SearchField } from '../SearchField';
import { ErrorAnchor } from './ErrorAnchor';
import { PlaceResults } from './PlaceResults';
import { useField, type FieldBinding } from './useField';
import { useMyPosition } from './useMyPosition';

const MAP_HEIGHT = 240;
const MAP_PADDING = { top: sizes.header, right: 0, bottom: 0, left: 0 };

interface PositionFieldProps extends Pick<
  MapViewProps,
  'initialArea' | 'pins' | 'circles'
> {
  mapRef: RefObject<MapViewHandle | null>;
  /** The radius that the map shows around a found position. */
  focusRadiusM: number;
  onPlaceSelect?(place: Place): void;
}

/** Sets coordinates by search, by a long press on the map or from the GPS. It works without the map. */
export function PositionField<Values extends FieldValues>(
  props: FieldBinding<Values, Coordinates | null> & PositionFieldProps,
) {
  const { mapRef, focusRadiusM, initialArea, pins, circles } = props;
  const { t } = useTranslation('editors');
  const { config, haptics, views } = useServices();
  const { hasMapsKey } = config;
  const { name: colorScheme } = useTheme();
  const { value, onChange, error } = useField<Values, Coordinates | null>(
    props,
  );
  const [searchText, setSearchText] = useState('');
  const myPosition = useMyPosition(moveTo);

  function setPosition({ lat, lng }: Coordinates) {
    myPosition.stopLocating();
    haptics.triggerFeedback('selection');
    onChange({ lat, lng });
  }

  function moveTo({ lat, lng }: Coordinates) {
    setPosition({ lat, lng });
    mapRef.current?.fitArea({ center: { lat, lng }, radiusM: focusRadiusM });
  }

  function selectPlace(place: Place) {
    Keyboard.dismiss();
    setSearchText('');
    moveTo(place);
    props.onPlaceSelect?.(place);
  }

  function getHint() {
    if (myPosition.isLocating && !myPosition.needsAccess) {
      return t('position.locating');
    }
    if (value) {
      const coordinates = `${value.lat.toFixed(5)}, ${value.lng.toFixed(5)}`;
      return t('position.chosen', { coordinates });
    }
    return t(hasMapsKey ? 'position.hint' : 'position.hintWithoutMap');
  }

  return (
    <ErrorAnchor error={error} style={styles.field}>
      <Field hint={getHint()} error={error}>
        <View style={hasMapsKey && styles.mapArea}>
          {hasMapsKey && (
            <View style={styles.map}>
              <views.MapView
                ref={mapRef}
                initialArea={initialArea}
                pins={pins}
                circles={circles}
                padding={MAP_PADDING}
                colorScheme={colorScheme}
                accessibilityLabel={t('position.map')}
                onLongPress={setPosition}
              />
            </View>
          )}
          <View style={[styles.controls, hasMapsKey && styles.overMap]}>
            <View style={styles.searchRow}>
              <SearchField
                label={t('position.search')}
                floating={hasMapsKey}
                value={searchText}
                onChangeText={setSearchText}
                containerStyle={styles.search}
              />
              <IconButton
                icon={myPosition.isLocating ? 'close' : 'locate'}
                label={t(
                  myPosition.isLocating ? 'position.stop' : 'position.useMine',
                )}
                variant={hasMapsKey ? 'floating' : 'filled'}
                color="accentText"
                onPress={
                  myPosition.isLocating
                    ? myPosition.stopLocating
                    : myPosition.startLocating
                }
              />
            </View>
            {searchText.trim() !== '' && (
              <PlaceResults
                searchText={searchText.trim()}
                emptyMessage={t('position.noResults')}
                onSelect={selectPlace}
              />
            )}
          </View>
        </View>
      </Field>
      {myPosition.needsAccess && (
        <Banner
          icon="navigate-outline"
          message={t('position.needsAccess')}
          action={{
            label: t('position.allow'),
            onPress: myPosition.requestAccess,
          }}
        />
      )}
    </ErrorAnchor>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  mapArea: { minHeight: MAP_HEIGHT },
  map: {
    position: 'absolute',
    width: '100%',
    height: MAP_HEIGHT,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  controls: { gap: spacing.sm },
  overMap: { padding: spacing.sm },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
});
