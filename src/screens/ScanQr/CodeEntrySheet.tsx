import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, TextField } from '../../components';
import { useOpenCode } from './useOpenCode';

interface CodeEntrySheetProps {
  visible: boolean;
  onClose(): void;
}

export function CodeEntrySheet({ visible, onClose }: CodeEntrySheetProps) {
  const { t } = useTranslation(['scan', 'common']);
  const { openCode, isOpening, failureMessage, clearFailure } = useOpenCode();
  const [text, setText] = useState('');
  const isEmpty = text.trim() === '';

  return (
    <Sheet
      visible={visible}
      title={t('enterCode')}
      onClose={onClose}
      footer={
        <Button
          label={t('common:continue')}
          disabled={isEmpty}
          loading={isOpening}
          onPress={() => openCode(text)}
        />
      }
    >
      <TextField
        label={t('codeLabel')}
        hint={t('codeHint')}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="go"
        value={text}
        error={failureMessage}
        onChangeText={newText => {
          setText(newText);
          clearFailure();
        }}
        onSubmitEditing={() => !isEmpty && openCode(text)}
      />
    </Sheet>
  );
}
