import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ProgressBar, Text } from '../../components';
import type { ModelValue } from '../../forms/dropForm';
import { spacing, useTheme } from '../../libs/theme';
import { useServices } from '../../services/ServicesContext';
import { useModelDownload } from '../Drop/model/useModelDownload';

/** Shows the model as the server stored it, which is what players download. */
export function ModelPreview({ model }: { model: ModelValue }) {
  const { t } = useTranslation(['editors', 'common']);
  const { colors } = useTheme();
  const { ModelViewer } = useServices().views;
  // Only one 3D scene can run, and the drop preview screen mounts its own.
  const isFocused = useIsFocused();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const { state, retry } = useModelDownload({
    ...model,
    kind: 'showcase',
    title: '',
    coins: 0,
    questions: [],
  });

  function retryPreview() {
    setHasLoadFailed(false);
    retry();
  }

  function renderContent() {
    if (state.status === 'downloading') {
      return (
        <ProgressBar
          value={state.progress}
          label={t('common:loading')}
          style={styles.progress}
        />
      );
    }
    // Offline, the download falls back to a bundled model, which is not the upload.
    if (
      state.status === 'failed' ||
      state.model.type !== 'file' ||
      hasLoadFailed
    ) {
      return (
        <>
          <Text color="textSecondary" align="center">
            {t('model.previewFailed')}
          </Text>
          <Button
            label={t('common:retry')}
            variant="text"
            onPress={retryPreview}
          />
        </>
      );
    }
    return (
      <View
        accessible
        role="img"
        aria-label={t('model.preview')}
        style={StyleSheet.absoluteFill}
      >
        {isFocused && (
          <ModelViewer
            model={state.model}
            isSpinning
            onModelError={() => setHasLoadFailed(true)}
          />
        )}
      </View>
    );
  }

  return (
    <View style={[styles.stage, { borderColor: colors.border }]}>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { height: 200, justifyContent: 'center', borderBottomWidth: 1 },
  progress: { marginHorizontal: spacing.xxl },
});
