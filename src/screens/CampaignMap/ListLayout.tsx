import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '../../components';
import { spacing, useTheme } from '../../libs/theme';
import { DropList } from './DropList';
import { HuntNotice } from './HuntNotice';
import { HuntSummaryCard, isHuntOver } from './HuntSummaryCard';
import type { HuntLayoutProps } from './MapLayout';

interface ListLayoutProps extends HuntLayoutProps {
  /** Absent when the app has no Maps key. */
  onShowMap?(): void;
  isSheetOpen: boolean;
  onRefresh(): unknown;
}

/** The whole hunt without a map: for screen readers, missing tiles and a missing Maps key. */
export function ListLayout({
  hunt,
  onInvite,
  onShowMap,
  ...props
}: ListLayoutProps) {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  const header = (
    <>
      {props.queueNotice}
      {isHuntOver(hunt) ? (
        <HuntSummaryCard
          hunt={hunt}
          floating={false}
          onOpenPrizes={props.onOpenPrizes}
        />
      ) : (
        <HuntNotice hunt={hunt} floating={false} />
      )}
    </>
  );

  return (
    <View
      // A screen reader would otherwise reach Play only after the last row.
      aria-hidden={props.isSheetOpen}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.background, paddingTop: insets.top },
      ]}
    >
      <View style={styles.top}>
        {props.topBar}
        <View style={styles.titleRow}>
          <Text role="heading" variant="heading" style={styles.title}>
            {t('listTitle')}
          </Text>
          {onInvite && (
            <IconButton
              icon="person-add"
              label={t('invite')}
              variant="filled"
              onPress={onInvite}
            />
          )}
          {onShowMap && (
            <IconButton
              icon="map"
              label={t('showMap')}
              variant="filled"
              onPress={onShowMap}
            />
          )}
        </View>
      </View>
      <DropList
        hunt={hunt}
        header={header}
        bottomInset={Math.max(props.sheetHeight, insets.bottom)}
        onSelect={props.onSelect}
        onRefresh={props.onRefresh}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  top: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, paddingLeft: spacing.xs },
});
