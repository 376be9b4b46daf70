import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../libs/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeFont } from './useHasLargeFont';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  destructive?: boolean;
  disabled?: boolean;
  /** Makes the row a radio button, with a check mark while selected. */
  selected?: boolean;
}

function RowIndicator({ selected }: Pick<ListRowProps, 'selected'>) {
  if (selected === undefined) {
    return <Icon name="chevron-forward" size={18} color="textSecondary" />;
  }
  return selected ? (
    <Icon name="checkmark-circle" color="accentText" />
  ) : (
    <Icon name="ellipse-outline" color="inputBorder" />
  );
}

/** A row of a `ListGroup`, which is a button with a chevron when it has `onPress`. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  onPress,
  destructive,
  disabled,
  selected,
}: ListRowProps) {
  const hasLargeFont = useHasLargeFont();
  const rowStyle = [styles.row, disabled && styles.disabled];
  const content = (
    <>
      {leading}
      {icon && (
        <Icon name={icon} color={destructive ? 'danger' : 'textSecondary'} />
      )}
      <View style={styles.labels}>
        <Text color={destructive ? 'danger' : 'text'}>{title}</Text>
        {subtitle ? (
          <Text variant="footnote" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {value && hasLargeFont ? (
          <Text color="textSecondary">{value}</Text>
        ) : null}
      </View>
      {value && !hasLargeFont ? (
        <Text
          color="textSecondary"
          align="right"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && <RowIndicator selected={selected} />)}
    </>
  );

  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  labels: { flex: 1, gap: 2 },
  value: { maxWidth: '45%' },
  disabled: { opacity: 0.5 },
});
