import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  CoinPill,
  IconButton,
  ProgressBar,
  Text,
  Touchable,
} from '../../components';
import { radii, sizes, spacing } from '../../libs/theme';
import type { Hunt } from './useHunt';

interface HuntTopBarProps {
  hunt: Hunt;
  coinBalance: number;
  onOpenPrizes(): void;
}

export function HuntTopBar({
  hunt,
  coinBalance,
  onOpenPrizes,
}: HuntTopBarProps) {
  const { t } = useTranslation(['map', 'common']);
  const navigation = useNavigation();
  const counts = { found: hunt.foundCount, total: hunt.drops.length };

  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-back"
        label={t('common:back')}
        variant="floating"
        onPress={navigation.goBack}
      />
      <Card floating style={styles.progress}>
        <View style={styles.labels}>
          <Text
            role="heading"
            variant="footnoteStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.name}
          >
            {hunt.campaign.name}
          </Text>
          <Text
            aria-hidden
            variant="footnoteStrong"
            color="textSecondary"
            tabular
            maxFontSizeMultiplier={1.4}
          >
            {t('progress.short', counts)}
          </Text>
        </View>
        <ProgressBar
          value={counts.found}
          max={counts.total}
          height={5}
          label={t('progress.label')}
          valueText={t('progress.value', counts)}
        />
      </Card>
      <Touchable
        aria-label={t('balance', {
          coins: t('common:coins', { count: coinBalance }),
        })}
        onPress={onOpenPrizes}
      >
        <CoinPill amount={coinBalance} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  progress: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: 3,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  labels: { flexDirection: 'row', gap: spacing.sm },
  name: { flex: 1 },
});
