import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, shadows, spacing, useTheme } from '../libs/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { toneStyles, type Tone } from './tones';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Raises the banner over a map or the camera. */
  floating?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An inline notice with an optional action; the `danger` tone is announced to screen readers. */
export function Banner({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
  floating,
  style,
}: BannerProps) {
  const { colors } = useTheme();
  const toneStyle = toneStyles[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[
        styles.banner,
        { backgroundColor: colors[floating ? 'elevated' : toneStyle.fill] },
        floating && shadows.floating,
        style,
      ]}
    >
      <Icon name={icon ?? toneStyle.icon} size={20} color={toneStyle.content} />
      <View style={styles.content}>
        {title ? <Text variant="subheadStrong">{title}</Text> : null}
        <Text variant="subhead">{message}</Text>
        {action && (
          <Button {...action} variant="text" compact style={styles.action} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.group,
  },
  content: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -10,
  },
});
