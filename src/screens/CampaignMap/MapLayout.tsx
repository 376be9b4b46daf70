import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Drop } from '../../api/types';
import { IconButton } from '../../components';
import { sizes, spacing } from '../../libs/theme';
import { HuntMap } from './HuntMap';
import { HuntNotice } from './HuntNotice';
import { HuntSummaryCard, isHuntOver } from './HuntSummaryCard';
import { NextDropCard } from './NextDropCard';
import type { Hunt } from './useHunt';
import { useHuntCamera } from './useHuntCamera';

export interface HuntLayoutProps {
  hunt: Hunt;
  topBar: ReactNode;
  queueNotice: ReactNode;
  /** The height of the open drop sheet, or 0. */
  sheetHeight: number;
  onSelect(dropId: string | null): void;
  onOpenPrizes(): void;
  /** Absent when the campaign takes no more players. */
  onInvite?(): void;
}

interface MapLayoutProps extends HuntLayoutProps {
  selectedDrop: Drop | undefined;
  /** Hides the controls, which the list repeats. */
  isCovered: boolean;
  onShowList(): void;
}

/** The map, with its controls floating over it. */
export function MapLayout({
  hunt,
  selectedDrop,
  sheetHeight,
  onSelect,
  ...props
}: MapLayoutProps) {
  const { t } = useTranslation('map');
  const insets = useSafeAreaInsets();
  const { mapRef, showPlayer, showHunt } = useHuntCamera(hunt);
  const [cardHeight, setCardHeight] = useState(0);
  const { nextDrop } = hunt;
  const isOver = isHuntOver(hunt);
  const bottomInset = Math.max(sheetHeight, insets.bottom);

  const centerOnSelection = useEffectEvent(() => {
    if (selectedDrop) {
      mapRef.current?.centerOn(selectedDrop);
    }
  });
  // The sheet's height is measured after the selection, and changes the map's padding.
  useEffect(() => centerOnSelection(), [selectedDrop?.id, sheetHeight]);

  return (
    <>
      <HuntMap
        ref={mapRef}
        hunt={hunt}
        selectedDrop={selectedDrop}
        padding={{
          top: insets.top + sizes.header,
          bottom: bottomInset + (selectedDrop ? 0 : cardHeight) + spacing.md,
          left: spacing.md,
          right: spacing.md,
        }}
        onSelect={onSelect}
      />
      {!props.isCovered && (
        <View
          style={[
            styles.overlay,
            {
              paddingTop: insets.top + spacing.sm,
              paddingBottom: bottomInset + spacing.md,
            },
          ]}
        >
          {props.topBar}
          {props.queueNotice}
          {!isOver && !selectedDrop && (
            <HuntNotice hunt={hunt} floating onShowHunt={showHunt} />
          )}
          <View style={styles.buttons}>
            <IconButton
              icon="list"
              label={t('showList')}
              variant="floating"
              onPress={props.onShowList}
            />
            {props.onInvite && (
              <IconButton
                icon="person-add"
                label={t('invite')}
                variant="floating"
                onPress={props.onInvite}
              />
            )}
            {hunt.location.fix && (
              <IconButton
                icon="navigate"
                label={t('recenter')}
                variant="floating"
                onPress={showPlayer}
                style={styles.recenter}
              />
            )}
          </View>
          <View
            onLayout={event => setCardHeight(event.nativeEvent.layout.height)}
          >
            {!selectedDrop && isOver && (
              <HuntSummaryCard
                hunt={hunt}
                floating
                onOpenPrizes={props.onOpenPrizes}
              />
            )}
            {!selectedDrop && !isOver && nextDrop && (
              <NextDropCard
                hunt={hunt}
                drop={nextDrop}
                onSelect={() => onSelect(nextDrop.id)}
              />
            )}
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  buttons: {
    flex: 1,
    alignSelf: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  recenter: { marginTop: 'auto' },
});
