import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, useTheme } from '../libs/theme';

interface ListGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A rounded group of rows with a divider between each pair. */
export function ListGroup({ children, style }: ListGroupProps) {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={[styles.group, { backgroundColor: colors.surface }, style]}>
      {rows.map((row, index) => (
        <View
          key={row.key}
          style={index > 0 && [styles.divided, { borderColor: colors.border }]}
        >
          {row}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radii.group, overflow: 'hidden' },
  divided: { borderTopWidth: 1 },
});
