import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Field, Icon, IconButton, Text } from '../../components';
import { ErrorAnchor } from '../../components/form/ErrorAnchor';
import {
  UploadProgress,
  UploadRetryButton,
} from '../../components/form/UploadStatus';
import { useField } from '../../components/form/useField';
import {
  MAX_UPLOAD_BYTE_COUNT,
  useFileUpload,
} from '../../components/form/useFileUpload';
import type { DropValues, ModelValue } from '../../forms/dropForm';
import { useFormat } from '../../libs/format';
import { spacing } from '../../libs/theme';
import { ModelPreview } from './ModelPreview';

export function ModelField() {
  const { t } = useTranslation('editors');
  const { formatBytes } = useFormat();
  const { control } = useFormContext<DropValues>();
  const field = useField<DropValues, ModelValue | null>({
    control,
    name: 'model',
  });
  const upload = useFileUpload('model', media =>
    field.onChange({
      assetUrl: media.url,
      assetBytes: media.byteCount,
      boundingBoxSize: media.boundingBoxSize,
      boundingBoxCenter: media.boundingBoxCenter,
    }),
  );
  const model = field.value;

  const summary = (
    <>
      <View style={styles.fill}>
        <Text variant="subheadStrong" numberOfLines={1}>
          {model
            ? (upload.uploadedName ?? t('model.custom'))
            : t('model.default')}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {model
            ? formatBytes(model.assetBytes ?? 0)
            : t('model.limit', { limit: formatBytes(MAX_UPLOAD_BYTE_COUNT) })}
        </Text>
      </View>
      <Button
        label={t(model ? 'model.replace' : 'model.upload')}
        variant="text"
        compact
        onPress={upload.pickFile}
        style={styles.uploadButton}
      />
      {model && (
        <IconButton
          icon="trash-outline"
          label={t('model.remove')}
          color="textSecondary"
          onPress={() => field.onChange(null)}
        />
      )}
    </>
  );

  return (
    <ErrorAnchor error={field.error}>
      <Field label={t('model.label')} error={upload.error ?? field.error}>
        <Card padded={false}>
          {model && <ModelPreview key={model.assetUrl} model={model} />}
          <View style={styles.row}>
            <View style={styles.icon}>
              <Icon name="cube-outline" size={26} />
            </View>
            {upload.isUploading ? (
              <View style={styles.fill}>
                <UploadProgress upload={upload} />
              </View>
            ) : (
              summary
            )}
          </View>
        </Card>
      </Field>
      <UploadRetryButton upload={upload} />
    </ErrorAnchor>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingRight: spacing.xs,
  },
  icon: { paddingHorizontal: spacing.md },
  fill: { flex: 1 },
  uploadButton: { maxWidth: '45%' },
});
