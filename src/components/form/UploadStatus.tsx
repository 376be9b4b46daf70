import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../libs/format';
import { spacing } from '../../libs/theme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import type { FileUpload } from './useFileUpload';

export function UploadProgress({ upload }: { upload: FileUpload }) {
  const { t } = useTranslation('editors');
  const { formatBytes } = useFormat();
  const { name, byteCount = 0 } = upload.file ?? {};

  return (
    <View style={styles.row}>
      <View style={styles.details}>
        <Text variant="subheadStrong" numberOfLines={1}>
          {name}
        </Text>
        <ProgressBar value={upload.progress} label={t('upload.progress')} />
        <Text variant="footnote" color="textSecondary" tabular>
          {t('upload.sent', {
            sent: formatBytes(upload.progress * byteCount),
            total: formatBytes(byteCount),
          })}
        </Text>
      </View>
      <IconButton
        icon="close"
        label={t('upload.cancel')}
        onPress={upload.cancel}
      />
    </View>
  );
}

/** Sends the same file again after a failure of the connection or the server. */
export function UploadRetryButton({ upload }: { upload: FileUpload }) {
  const { t } = useTranslation('editors');
  return (
    upload.isRetryable && (
      <Button
        label={t('upload.retry')}
        icon="refresh"
        variant="secondary"
        compact
        onPress={upload.retry}
        style={styles.retry}
      />
    )
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1, gap: spacing.xs },
  retry: { marginTop: spacing.sm },
});
