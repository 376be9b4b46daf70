import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { fixedColors, radii, spacing, useTheme } from '../libs/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { toneStyles, type Tone } from './tones';

export type BadgeTone = Tone | 'overlay';

interface BadgeProps {
  label: string;
  /** `overlay` stays legible on any picture. */
  tone?: BadgeTone;
  /** Shows a green dot before the label. */
  live?: boolean;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A short status label in a pill. */
export function Badge({
  label,
  tone = 'neutral',
  live,
  icon,
  style,
}: BadgeProps) {
  const { colors } = useTheme();
  const isOverlay = tone === 'overlay';
  const color = isOverlay
    ? fixedColors.white
    : colors[toneStyles[tone].content];
  // The neutral fill uses the border color to stay visible on a card.
  const backgroundColor = isOverlay
    ? fixedColors.scrim
    : colors[tone === 'neutral' ? 'border' : toneStyles[tone].fill];

  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      {live && <View style={styles.dot} />}
      {icon && <Icon name={icon} size={14} tint={color} />}
      <Text
        variant="footnoteStrong"
        maxFontSizeMultiplier={1.5}
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.group,
  },
  dot: {
    width: 7,
    height: 7,
    borderRadius: radii.full,
    backgroundColor: fixedColors.live,
  },
  label: { flexShrink: 1 },
});
