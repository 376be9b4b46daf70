import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../libs/theme';
import { Button, type ButtonProps } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import { MessageBlock } from './MessageBlock';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  children?: ReactNode;
}

/** An illustration, an explanation and the next step, centered in the available space. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <MessageBlock title={title} message={message} />
      {children}
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.screen,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  actions: { minWidth: 200, maxWidth: '100%', gap: spacing.xs },
});
