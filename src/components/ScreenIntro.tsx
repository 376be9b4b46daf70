import { StyleSheet, View } from 'react-native';
import { spacing } from '../libs/theme';
import { Text } from './Text';

/** The large title and explanation that open a screen with a single task. */
export function ScreenIntro({
  title,
  message,
}: {
  title: string;
  message: string;
}) {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, marginBottom: spacing.sm },
});
