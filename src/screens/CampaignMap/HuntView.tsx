import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Drop, Membership } from '../../api/types';
import { Screen } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { DropSheet } from './DropSheet';
import { HuntTopBar } from './HuntTopBar';
import { ListLayout } from './ListLayout';
import { MapLayout, type HuntLayoutProps } from './MapLayout';
import { QueueNotice } from './QueueNotice';
import { useArrivalFeedback } from './useArrivalFeedback';
import { useBackAction } from './useBackAction';
import { useHunt } from './useHunt';

interface HuntViewProps {
  membership: Membership;
  drops: Drop[];
  /** The drops come from the cache, because refreshing them failed. */
  isOutdated: boolean;
  onRefresh(): unknown;
  onOpenPrizes(): void;
  onInvite(): void;
}

export function HuntView({
  membership,
  drops,
  onRefresh,
  onOpenPrizes,
  ...props
}: HuntViewProps) {
  const { hasMapsKey } = useServices().config;
  const hunt = useHunt(membership, drops);
  const [isListShown, setIsListShown] = useState(!hasMapsKey);
  const [selectedDropId, setSelectedDropId] = useState<string | null>(null);
  const [sheetHeight, setSheetHeight] = useState(0);
  const selectedDrop = drops.find(({ id }) => id === selectedDropId);
  const closeSheet = useCallback(() => setSelectedDropId(null), []);
  const showMap = useCallback(() => setIsListShown(false), []);

  const closeList = hasMapsKey && isListShown ? showMap : null;
  useBackAction(selectedDrop ? closeSheet : closeList);
  useArrivalFeedback(hunt);

  const layoutProps: HuntLayoutProps = {
    hunt,
    topBar: (
      <HuntTopBar
        hunt={hunt}
        coinBalance={membership.coinBalance}
        onOpenPrizes={onOpenPrizes}
      />
    ),
    queueNotice: (
      <QueueNotice
        campaignId={membership.campaignId}
        floating={!isListShown}
        onRetryRefresh={props.isOutdated ? onRefresh : undefined}
      />
    ),
    sheetHeight: selectedDrop ? sheetHeight : 0,
    onSelect: setSelectedDropId,
    onOpenPrizes,
    onInvite: hunt.obstacle === 'ended' ? undefined : props.onInvite,
  };

  return (
    <Screen scroll={false} padded={false} edges={[]}>
      {/* The map stays mounted under the list, to keep its camera and its tiles. */}
      {hasMapsKey && (
        <View aria-hidden={isListShown} style={styles.fill}>
          <MapLayout
            {...layoutProps}
            selectedDrop={selectedDrop}
            isCovered={isListShown}
            onShowList={() => setIsListShown(true)}
          />
        </View>
      )}
      {isListShown && (
        <ListLayout
          {...layoutProps}
          isSheetOpen={selectedDrop !== undefined}
          onShowMap={closeList ?? undefined}
          onRefresh={onRefresh}
        />
      )}
      {selectedDrop && (
        <DropSheet
          hunt={hunt}
          drop={selectedDrop}
          onClose={closeSheet}
          onHeightChange={setSheetHeight}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
