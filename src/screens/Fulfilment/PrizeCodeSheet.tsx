import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CodeField, Sheet } from '../../components';
import { CODE_LENGTH } from '../../libs/format';

interface PrizeCodeSheetProps {
  /** A code that the server did not know, offered for correction. */
  initialCode?: string;
  onSubmit(code: string): void;
  onClose(): void;
}

export function PrizeCodeSheet({
  initialCode = '',
  onSubmit,
  onClose,
}: PrizeCodeSheetProps) {
  const { t } = useTranslation('matchday');
  const [code, setCode] = useState(initialCode);
  const isComplete = code.length === CODE_LENGTH;

  function submitCode() {
    if (isComplete) {
      onClose();
      onSubmit(code);
    }
  }

  return (
    <Sheet
      visible
      title={t('desk.typeCode')}
      onClose={onClose}
      footer={
        <Button
          label={t('desk.submit')}
          disabled={!isComplete}
          onPress={submitCode}
        />
      }
    >
      <CodeField
        label={t('desk.codeLabel')}
        hint={t('desk.codeHint')}
        autoComplete="off"
        autoFocus
        enterKeyHint="go"
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submitCode}
      />
    </Sheet>
  );
}
