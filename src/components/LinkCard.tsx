import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../libs/theme';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { QrCode } from './QrCode';
import { Text } from './Text';
import { useCopyText } from './useCopyText';

const MAX_SHORT_CODE_LENGTH = 10;

interface LinkCardProps {
  url: string;
  qrLabel: string;
  /** What people can type instead of scanning. */
  code?: string;
  hint: string;
}

/** A link as a QR code and as text to copy. */
export function LinkCard({ url, qrLabel, code, hint }: LinkCardProps) {
  const { t } = useTranslation('invite');
  const { colors } = useTheme();
  const copyText = useCopyText();

  return (
    <Card style={styles.card}>
      <QrCode value={url} label={qrLabel} size={168} />
      <View>
        {code ? (
          <Text
            variant={code.length > MAX_SHORT_CODE_LENGTH ? 'heading' : 'title'}
            color="accentText"
            align="center"
            selectable
            maxFontSizeMultiplier={1.3}
            style={code.length <= MAX_SHORT_CODE_LENGTH && styles.code}
          >
            {code}
          </Text>
        ) : null}
        <Text variant="footnote" color="textSecondary" align="center">
          {hint}
        </Text>
      </View>
      <View style={[styles.link, { backgroundColor: colors.background }]}>
        <Text variant="subhead" numberOfLines={1} style={styles.url}>
          {url}
        </Text>
        <IconButton
          icon="copy-outline"
          label={t('copyLink')}
          onPress={() => copyText(url, t('linkCopied'))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.lg, paddingTop: spacing.xl },
  code: { letterSpacing: 3 },
  link: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.input,
  },
  url: { flex: 1 },
});
