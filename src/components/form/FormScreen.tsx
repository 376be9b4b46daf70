import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../libs/theme';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { Header } from '../Header';
import { Screen } from '../Screen';
import { EditorContext } from './EditorContext';
import type { Editor } from './useEditor';

interface FormScreenProps<Values extends FieldValues, Body> {
  editor: Editor<Values, Body>;
  title: string;
  /** Stays pinned under the header. */
  subheader?: ReactNode;
  submitLabel: string;
  /** Replaces saving, on a step before the last. */
  onNext?(): void;
  /** A button before the primary one. */
  secondaryAction?: ReactNode;
  children: ReactNode;
}

/** The frame of an editor. Fields inside it reach the form through `useFormContext`. */
export function FormScreen<Values extends FieldValues, Body>({
  editor,
  title,
  subheader,
  submitLabel,
  onNext,
  secondaryAction,
  children,
}: FormScreenProps<Values, Body>) {
  const { t } = useTranslation('editors');
  const navigation = useNavigation();
  const { leaveGuard, isUploading, saveError, setUploadCount } = editor;
  const { scrollRef, contentRef, invalidViews } = editor.errorScroll;
  const context = useMemo(
    () => ({ invalidViews, setUploadCount }),
    [invalidViews, setUploadCount],
  );

  const header = (
    <>
      <Header title={title} onBack={navigation.goBack} />
      {subheader}
    </>
  );
  const footer = (
    <>
      {saveError ? <Banner tone="danger" message={saveError} /> : null}
      <View style={styles.actions}>
        {secondaryAction}
        <Button
          label={isUploading ? t('upload.waiting') : submitLabel}
          loading={editor.isSaving}
          disabled={isUploading}
          onPress={onNext ?? editor.submit}
          style={styles.submit}
        />
      </View>
    </>
  );

  return (
    <FormProvider {...editor.form}>
      <EditorContext value={context}>
        <Screen
          header={header}
          footer={footer}
          padded={false}
          scrollRef={scrollRef}
        >
          <View
            ref={contentRef}
            collapsable={false}
            style={[styles.content, !subheader && styles.underHeader]}
          >
            {children}
          </View>
        </Screen>
      </EditorContext>
      <ConfirmDialog
        visible={leaveGuard.isConfirming}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        destructive
        onConfirm={leaveGuard.confirmLeaving}
        onCancel={leaveGuard.cancelLeaving}
      />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.lg,
  },
  underHeader: { paddingTop: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  submit: { flexGrow: 1 },
});
