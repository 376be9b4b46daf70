import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../libs/theme';
import { Badge } from '../Badge';
import { Field } from '../Field';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ErrorAnchor } from './ErrorAnchor';
import { UploadProgress, UploadRetryButton } from './UploadStatus';
import { useField, type FieldBinding } from './useField';
import { useFileUpload } from './useFileUpload';

interface ImageFieldProps {
  label: string;
  hint?: string;
  aspectRatio: number;
  /** Offers to remove the picture. */
  isOptional?: boolean;
  resizeMode?: 'cover' | 'contain';
}

/** Uploads a picture and holds its URL, which is empty without one. */
export function ImageField<Values extends FieldValues>(
  props: FieldBinding<Values, string> & ImageFieldProps,
) {
  const { label, hint, aspectRatio, isOptional, resizeMode } = props;
  const { t } = useTranslation('editors');
  const { colors } = useTheme();
  const field = useField<Values, string>(props);
  const upload = useFileUpload('image', ({ url }) => field.onChange(url));
  const error = upload.isUploading ? undefined : (upload.error ?? field.error);
  const frameStyle = [
    styles.frame,
    { aspectRatio, backgroundColor: colors.surface },
    !field.value && styles.emptyFrame,
    { borderColor: error ? colors.danger : colors.inputBorder },
  ];

  const picture = field.value ? (
    <>
      <Image
        accessibilityIgnoresInvertColors
        source={{ uri: field.value }}
        resizeMode={resizeMode}
        style={StyleSheet.absoluteFill}
      />
      <Badge
        label={t('image.changeShort')}
        icon="pencil"
        tone="overlay"
        style={styles.changeBadge}
      />
    </>
  ) : (
    <View style={styles.prompt}>
      <Icon name="image-outline" size={28} color="accentText" />
      <Text variant="subheadStrong" color="accentText" align="center">
        {t('image.add')}
      </Text>
    </View>
  );

  return (
    <ErrorAnchor error={field.error}>
      <Field label={label} hint={hint} error={error}>
        {upload.isUploading ? (
          <View style={[frameStyle, styles.progress]}>
            <UploadProgress upload={upload} />
          </View>
        ) : (
          <View>
            <Touchable
              aria-label={t(field.value ? 'image.change' : 'image.choose', {
                label,
              })}
              onPress={upload.pickFile}
              style={frameStyle}
            >
              {picture}
            </Touchable>
            {isOptional && field.value !== '' && (
              <IconButton
                icon="trash-outline"
                label={t('image.remove', { label })}
                variant="floating"
                onPress={() => field.onChange('')}
                style={styles.removeButton}
              />
            )}
          </View>
        )}
      </Field>
      <UploadRetryButton upload={upload} />
    </ErrorAnchor>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    justifyContent: 'center',
    borderRadius: radii.group,
    overflow: 'hidden',
  },
  emptyFrame: { borderWidth: 1, borderStyle: 'dashed' },
  prompt: { alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  changeBadge: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  progress: { paddingLeft: spacing.md },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
