import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Drop } from '../../api/types';
import { useRefreshControl } from '../../components';
import type { Coordinates } from '../../libs/geo/coordinates';
import { computeDistanceM, sortByDistance } from '../../libs/geo/distance';
import { spacing } from '../../libs/theme';
import { DropRow } from './DropRow';
import { getPinState } from './dropStatus';
import type { Hunt } from './useHunt';

const RESORT_DISTANCE_M = 25;

interface DropListProps {
  hunt: Hunt;
  header: ReactNode;
  bottomInset: number;
  onSelect(dropId: string): void;
  onRefresh(): unknown;
}

/** Follows `position` in steps, so that GPS noise does not swap rows under a finger. */
function useSortOrigin(position: Coordinates | null) {
  const [origin, setOrigin] = useState(position);
  if (
    position &&
    (!origin || computeDistanceM(origin, position) > RESORT_DISTANCE_M)
  ) {
    setOrigin(position);
  }
  return origin;
}

/** The drops by distance, with the finished ones last. */
export function DropList({
  hunt,
  header,
  bottomInset,
  onSelect,
  onRefresh,
}: DropListProps) {
  const { fix } = hunt.location;
  const origin = useSortOrigin(fix);
  const sortedDrops = useMemo(
    () => (origin ? sortByDistance(hunt.drops, origin) : hunt.drops),
    [hunt.drops, origin],
  );
  const isFinished = (drop: Drop) =>
    getPinState(hunt.getStatus(drop)) === 'done';

  return (
    <FlatList
      data={[
        ...sortedDrops.filter(drop => !isFinished(drop)),
        ...sortedDrops.filter(isFinished),
      ]}
      keyExtractor={drop => drop.id}
      windowSize={5}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottomInset + spacing.lg },
      ]}
      refreshControl={useRefreshControl(onRefresh)}
      renderItem={({ item }) => (
        <DropRow
          drop={item}
          status={hunt.getStatus(item)}
          position={fix}
          onPress={() => onSelect(item.id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  header: { gap: spacing.sm },
});
