import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MessageBlock, ProgressBar, Text } from '../../../components';
import { useFormat } from '../../../libs/format';
import { spacing } from '../../../libs/theme';
import type { DropContent } from '../dropSession';
import { ModelPicture } from './ModelPicture';

export function DownloadProgress({
  drop,
  progress,
}: {
  drop: DropContent;
  progress: number;
}) {
  const { t } = useTranslation('drop');
  const { formatBytes, formatPercent } = useFormat();
  const percent = formatPercent(progress);

  return (
    <View style={styles.content}>
      <ModelPicture drop={drop} size={160} />
      <MessageBlock
        title={t('download.title')}
        message={t('download.message')}
      />
      <View style={styles.progress}>
        <ProgressBar value={progress} label={t('download.title')} />
        <Text variant="footnote" color="textSecondary" align="center" tabular>
          {drop.assetBytes
            ? t('download.progress', {
                percent,
                size: formatBytes(drop.assetBytes),
              })
            : percent}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  progress: { width: '80%', gap: spacing.sm },
});
