import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Icon, Text, useAnnouncement } from '../../components';
import { radii, spacing, useTheme } from '../../libs/theme';

const STAMPS = {
  fulfilled: { icon: 'checkmark-circle', color: 'success' },
  expired: { icon: 'time', color: 'textSecondary' },
} as const;

/** Covers its parent. It appears live when the desk fulfils the code. */
export function Stamp({ status }: { status: keyof typeof STAMPS }) {
  const { t } = useTranslation('prizes');
  const { colors } = useTheme();
  const { icon, color } = STAMPS[status];
  const label = t(`status.${status}`);
  useAnnouncement(label);

  return (
    <Animated.View
      entering={ZoomIn.duration(250)}
      aria-hidden
      style={styles.layer}
    >
      <View
        style={[
          styles.stamp,
          { borderColor: colors[color], backgroundColor: colors.surface },
        ]}
      >
        <Icon name={icon} size={28} color={color} />
        <Text
          variant="title"
          color={color}
          maxFontSizeMultiplier={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stamp: {
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 4,
    borderRadius: radii.group,
    transform: [{ rotate: '-10deg' }],
  },
  label: { textTransform: 'uppercase', letterSpacing: 1 },
});
