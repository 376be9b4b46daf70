import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Campaign } from '../../api/types';
import { Banner, Button, QrCode, Sheet, Text } from '../../components';
import { spacing } from '../../libs/theme';
import { useServices } from '../../services/ServicesContext';

interface ShareSheetProps {
  campaign: Campaign;
  onClose(): void;
}

export function ShareSheet({ campaign, onClose }: ShareSheetProps) {
  const { t } = useTranslation('organizer');
  const { clipboard, share } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  const { name, slug, url } = campaign;

  function copyLink() {
    clipboard.copyText(url);
    setIsCopied(true);
  }

  return (
    <Sheet
      visible
      title={t('share.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('share.send')}
            icon="share-outline"
            onPress={() => share.shareText(t('share.message', { name, url }))}
          />
          <Button
            label={t(isCopied ? 'share.copied' : 'share.copy')}
            icon={isCopied ? 'checkmark' : 'copy-outline'}
            variant="secondary"
            onPress={copyLink}
          />
        </>
      }
    >
      {campaign.status === 'draft' && <Banner message={t('share.draft')} />}
      <View style={styles.code}>
        <QrCode value={url} label={t('share.qrCode', { name })} size={200} />
        <Text variant="heading" color="accentText" align="center" selectable>
          {slug}
        </Text>
        <Text variant="footnote" color="textSecondary" align="center">
          {t('share.hint')}
        </Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { alignItems: 'center', gap: spacing.sm },
});
