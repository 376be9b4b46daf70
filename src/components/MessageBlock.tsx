import { StyleSheet, View } from 'react-native';
import { spacing } from '../libs/theme';
import { Text } from './Text';

interface MessageBlockProps {
  title: string;
  message?: string;
}

/** A centered heading with an optional explanation below it. */
export function MessageBlock({ title, message }: MessageBlockProps) {
  return (
    <View style={styles.block}>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text variant="subhead" color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { width: '100%', maxWidth: 300, alignSelf: 'center', gap: spacing.sm },
});
