import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../libs/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A decorative disc with the initial of a name. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const { colors } = useTheme();
  const [initial] = Array.from(name.trim());

  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: colors.accent },
      ]}
    >
      {initial ? (
        <Text
          variant="heading"
          color="onAccent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.5 }}
        >
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color="onAccent" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
