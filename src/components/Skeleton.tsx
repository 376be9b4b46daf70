import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii, spacing, useTheme } from '../libs/theme';
import { Card } from './Card';

const PICTURE_CARD_MIN_HEIGHT = 140;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing placeholder block, which is static under reduced motion. */
export function Skeleton({
  width,
  height = 16,
  radius = 8,
  style,
}: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.border },
        style,
        pulseStyle,
      ]}
    />
  );
}

interface SkeletonListProps {
  count?: number;
  /** Tall items are drawn as picture cards, short ones as rows with a thumbnail. */
  itemHeight?: number;
}

/** Placeholder cards for a loading list, which screen readers announce as "Loading". */
export function SkeletonList({
  count = 3,
  itemHeight = 80,
}: SkeletonListProps) {
  const { t } = useTranslation();
  const hasPicture = itemHeight >= PICTURE_CARD_MIN_HEIGHT;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      aria-busy
      style={styles.list}
    >
      {Array.from({ length: count }, (_, index) => (
        <Card
          key={index}
          padded={false}
          style={[{ height: itemHeight }, !hasPicture && styles.row]}
        >
          {hasPicture ? (
            <Skeleton height="56%" radius={0} />
          ) : (
            <Skeleton width={40} height={40} radius={radii.input} />
          )}
          <View style={styles.lines}>
            <Skeleton width="62%" height={14} />
            <Skeleton width="38%" height={10} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
  lines: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
