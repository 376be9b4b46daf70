import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../libs/format';
import { radii, shadows, sizes, spacing, useTheme } from '../libs/theme';
import { Coin } from './Coin';
import { Text } from './Text';

const SIZE_STYLES = {
  small: { coinSize: 16, variant: 'subheadStrong' },
  medium: { coinSize: 22, variant: 'heading' },
  large: { coinSize: 32, variant: 'title' },
} as const;

interface CoinAmountProps {
  amount: number;
  size?: keyof typeof SIZE_STYLES;
  /** Prefixes a positive amount with "+". */
  signed?: boolean;
}

/** A coin and a number, which screen readers announce as "140 coins". */
export function CoinAmount({
  amount,
  size = 'medium',
  signed,
}: CoinAmountProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { coinSize, variant } = SIZE_STYLES[size];
  const sign = signed && amount > 0 ? '+' : '';

  return (
    <View
      accessible
      role="img"
      aria-label={sign + t('coins', { count: amount })}
      style={styles.amount}
    >
      <Coin size={coinSize} />
      <Text variant={variant} tabular maxFontSizeMultiplier={1.5}>
        {sign + formatNumber(amount)}
      </Text>
    </View>
  );
}

/** A coin balance that floats over a map or the camera. */
export function CoinPill({ amount }: { amount: number }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors.elevated }]}>
      <CoinAmount amount={amount} />
    </View>
  );
}

const styles = StyleSheet.create({
  amount: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  pill: {
    ...shadows.floating,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.full,
  },
});
