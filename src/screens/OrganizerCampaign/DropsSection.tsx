import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOrganizerDropsQuery } from '../../api/organizerDrops';
import type { Campaign, Drop } from '../../api/types';
import {
  EmptyState,
  QueryState,
  ScreenList,
  SearchField,
  Text,
} from '../../components';
import { filterByText } from '../../libs/search/filterByText';
import { spacing } from '../../libs/theme';
import { DropFileActions } from './DropFileActions';
import { DropRow } from './DropRow';
import { DropsMap } from './DropsMap';

const MIN_SEARCHABLE_DROP_COUNT = 8;

interface DropListProps {
  campaign: Campaign;
  drops: Drop[];
  onRefresh(): unknown;
}

function DropList({ campaign, drops, onRefresh }: DropListProps) {
  const { t } = useTranslation('organizer');
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const isSearchable = drops.length >= MIN_SEARCHABLE_DROP_COUNT;
  const matchingDrops = useMemo(
    () =>
      isSearchable
        ? filterByText(drops, searchText, drop => drop.title)
        : drops,
    [drops, isSearchable, searchText],
  );
  const isEditable = campaign.status !== 'ended';

  const openDrop = useCallback(
    (drop: Drop) =>
      isEditable
        ? navigation.navigate('DropEditor', { campaign, drop })
        : navigation.navigate('DropPreview', { drop }),
    [navigation, campaign, isEditable],
  );

  const header = (
    <View style={styles.header}>
      {drops.length > 0 && (
        <DropsMap campaign={campaign} drops={drops} onDropPress={openDrop} />
      )}
      <DropFileActions campaign={campaign} />
      {isSearchable && (
        <SearchField
          label={t('drops.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
    </View>
  );
  const emptyState = isSearchable ? (
    <Text color="textSecondary" align="center">
      {t('drops.noMatch')}
    </Text>
  ) : (
    <EmptyState
      illustration="hunts"
      title={t('drops.emptyTitle')}
      message={t('drops.emptyMessage')}
    />
  );

  return (
    <ScreenList
      data={matchingDrops}
      renderItem={({ item }) => (
        <DropRow drop={item} isPausable={isEditable} onPress={openDrop} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      onRefresh={onRefresh}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

export function DropsSection({ campaign }: { campaign: Campaign }) {
  const query = useOrganizerDropsQuery(campaign.id);
  return (
    <QueryState query={query} inset>
      {drops => (
        <DropList campaign={campaign} drops={drops} onRefresh={query.refetch} />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  header: { gap: spacing.md, marginBottom: spacing.xs },
});
