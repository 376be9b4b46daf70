import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Referral } from '../../api/types';
import { Card, IconButton, QrCode, Text, useToast } from '../../components';
import { formatCode } from '../../libs/format';
import { radii, spacing, useTheme } from '../../libs/theme';
import { useServices } from '../../services/ServicesContext';

export function InvitationCard({ referral }: { referral: Referral }) {
  const { t } = useTranslation('invite');
  const { colors } = useTheme();
  const { clipboard } = useServices();
  const { showToast } = useToast();

  function copyLink() {
    clipboard.copyText(referral.url);
    showToast(t('linkCopied'));
  }

  return (
    <Card style={styles.card}>
      <QrCode value={referral.url} label={t('qrLabel')} size={168} />
      <View>
        <Text
          variant="title"
          color="accentText"
          align="center"
          selectable
          maxFontSizeMultiplier={1.3}
          style={styles.code}
        >
          {formatCode(referral.token)}
        </Text>
        <Text variant="footnote" color="textSecondary" align="center">
          {t('codeHint')}
        </Text>
      </View>
      <View style={[styles.link, { backgroundColor: colors.background }]}>
        <Text variant="subhead" numberOfLines={1} style={styles.url}>
          {referral.url}
        </Text>
        <IconButton
          icon="copy-outline"
          label={t('copyLink')}
          onPress={copyLink}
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
