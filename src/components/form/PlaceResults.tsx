import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import { usePlacesQuery, type Place } from '../../api/places';
import { useErrorMessages } from '../../api/useErrorMessages';
import { spacing } from '../../libs/theme';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Text } from '../Text';

const SEARCH_DELAY_MS = 250;
const MAX_RESULT_COUNT = 5;

interface PlaceResultsProps {
  searchText: string;
  emptyMessage: string;
  /** Defaults to the place's region and country. */
  getSubtitle?(place: Place): string | undefined;
  onSelect(place: Place): void;
}

function formatRegion({ region, countryCode }: Place) {
  return [region, countryCode].filter(Boolean).join(', ');
}

/** The best matches of the server's place search. Mount it only while there is a search text. */
export function PlaceResults({
  searchText,
  emptyMessage,
  getSubtitle = formatRegion,
  onSelect,
}: PlaceResultsProps) {
  const { t } = useTranslation('editors');
  const { getErrorMessage } = useErrorMessages();
  const [settledText] = useDebounce(searchText, SEARCH_DELAY_MS);
  const { data: places = [], error, isFetching } = usePlacesQuery(settledText);

  if (error || places.length === 0) {
    const message = error ? getErrorMessage(error) : emptyMessage;
    return (
      <ListGroup>
        <ListRow
          icon={isFetching ? 'search' : 'information-circle-outline'}
          title={isFetching ? t('position.searching') : message}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      {places.slice(0, MAX_RESULT_COUNT).map(place => (
        <ListRow
          key={`${place.name} ${place.lat} ${place.lng}`}
          icon="location-outline"
          title={place.name}
          subtitle={getSubtitle(place)}
          onPress={() => onSelect(place)}
        />
      ))}
      <Text variant="caption" color="textSecondary" style={styles.credit}>
        {t('position.credit')}
      </Text>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  credit: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
