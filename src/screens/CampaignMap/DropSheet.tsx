import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Drop } from '../../api/types';
import {
  Button,
  CoinAmount,
  DropKindTile,
  IconButton,
  Text,
} from '../../components';
import { radii, shadows, spacing, useTheme } from '../../libs/theme';
import { DropStatusLine } from './DropStatusLine';
import { getPinState } from './dropStatus';
import type { Hunt } from './useHunt';
import { useStartDrop } from './useStartDrop';

interface DropSheetProps {
  hunt: Hunt;
  drop: Drop;
  onClose(): void;
  onHeightChange(height: number): void;
}

function DropAction({
  hunt,
  drop,
  onClose,
}: Omit<DropSheetProps, 'onHeightChange'>) {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const status = hunt.getStatus(drop);
  const startDrop = useStartDrop(hunt, drop);

  if (getPinState(status) !== 'done') {
    return (
      <Button
        label={t('play')}
        icon="play"
        disabled={status !== 'inRange'}
        onPress={() => {
          onClose();
          startDrop();
        }}
      />
    );
  }
  return drop.kind === 'moment' && hunt.obstacle !== 'ended' ? (
    <Button
      label={t('inviteMore')}
      icon="person-add"
      variant="inverse"
      onPress={() =>
        navigation.navigate('Invite', { campaignId: drop.campaignId })
      }
    />
  ) : null;
}

export function DropSheet({
  hunt,
  drop,
  onClose,
  onHeightChange,
}: DropSheetProps) {
  const { t } = useTranslation(['map', 'common']);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFinished = getPinState(hunt.getStatus(drop)) === 'done';

  return (
    <BottomSheet
      enablePanDownToClose
      topInset={insets.top}
      // By default iOS reads the sheet as one element and hides its controls.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={null}
      handleComponent={null}
      style={[styles.sheet, { backgroundColor: colors.elevated }]}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={drop.title}
          onAccessibilityEscape={onClose}
          onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.md },
          ]}
        >
          <View
            style={[styles.handle, { backgroundColor: colors.inputBorder }]}
          />
          <View style={styles.row}>
            <DropKindTile kind={drop.kind} />
            <View style={styles.labels}>
              <Text variant="footnote" color="textSecondary">
                {t(`common:dropKind.${drop.kind}`)}
              </Text>
              <Text role="heading" variant="heading">
                {drop.title}
              </Text>
            </View>
            <IconButton
              icon="close"
              label={t('common:close')}
              color="textSecondary"
              onPress={onClose}
              style={styles.close}
            />
          </View>
          {!isFinished && (
            <View style={styles.row}>
              <Text
                variant="subhead"
                color="textSecondary"
                style={styles.labels}
              >
                {t(`kindHint.${drop.kind}`)}
              </Text>
              <CoinAmount amount={drop.coins} signed />
            </View>
          )}
          <DropStatusLine hunt={hunt} drop={drop} />
          <DropAction hunt={hunt} drop={drop} onClose={onClose} />
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    ...shadows.floating,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
    borderRadius: radii.full,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  close: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
