import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../libs/theme';
import { IconButton } from './IconButton';
import { Logo } from './Logo';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  onBack?: () => void;
  onClose?: () => void;
  right?: ReactNode;
}

function LeadingControl({ onBack, onClose }: HeaderProps) {
  const { t } = useTranslation();
  if (onBack) {
    return (
      <IconButton icon="chevron-back" label={t('back')} onPress={onBack} />
    );
  }
  if (onClose) {
    return <IconButton icon="close" label={t('close')} onPress={onClose} />;
  }
  return (
    <View style={styles.logo}>
      <Logo />
    </View>
  );
}

/** The 56 pt bar with a back button, a close button or the logo, a centered title and a right slot. */
export function Header({ title, onBack, onClose, right }: HeaderProps) {
  // The left side mirrors the right slot's width, which keeps the title centered.
  const [rightWidth, setRightWidth] = useState<number>(sizes.touchTarget);

  return (
    <View style={styles.header}>
      <View style={[styles.left, { width: rightWidth }]}>
        <LeadingControl onBack={onBack} onClose={onClose} />
      </View>
      {title ? (
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View
        style={styles.right}
        onLayout={event => setRightWidth(event.nativeEvent.layout.width)}
      >
        {right}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  // A long title takes the mirrored width before it truncates.
  left: { flexShrink: 1000, minWidth: sizes.touchTarget },
  right: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minWidth: sizes.touchTarget,
  },
  logo: { width: sizes.touchTarget, alignItems: 'center' },
  title: { flexShrink: 1 },
});
