import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, shadows, spacing, useTheme } from '../libs/theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  'aria-label'?: string;
  /** Pass `false` for a card that starts with a full-width picture. */
  padded?: boolean;
  /** Raises the card over a map or the camera. */
  floating?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A rounded surface, which is a button when it has `onPress`. */
export function Card({
  onPress,
  padded = true,
  floating,
  style,
  ...props
}: CardProps) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    padded ? styles.padded : styles.clipped,
    { backgroundColor: floating ? colors.elevated : colors.surface },
    floating && shadows.floating,
    style,
  ];
  return onPress ? (
    <Touchable {...props} onPress={() => onPress()} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
  padded: { padding: spacing.lg },
  clipped: { overflow: 'hidden' },
});
