import { valibotResolver } from '@hookform/resolvers/valibot';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { limits } from '../../api/limits.gen';
import { useErrorMessages } from '../../api/useErrorMessages';
import { useUpdateUserMutation } from '../../api/user';
import { Button, Sheet, TextField } from '../../components';
import { useCurrentUser } from '../../stores/StoresContext';

const formSchema = v.object({
  displayName: v.pipe(v.string(), v.trim(), v.nonEmpty()),
});

interface NameSheetProps {
  visible: boolean;
  onClose(): void;
}

/** Stays mounted while closed, so that closing it by accident keeps the typed name. */
export function NameSheet({ visible, onClose }: NameSheetProps) {
  const { t } = useTranslation(['account', 'common']);
  const { getErrorMessage } = useErrorMessages();
  const { displayName } = useCurrentUser();
  const updateUser = useUpdateUserMutation();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(formSchema),
    values: { displayName },
  });
  const { field, fieldState } = useController({ control, name: 'displayName' });
  const saveError = updateUser.error && getErrorMessage(updateUser.error);

  const submit = handleSubmit(values =>
    updateUser.mutate(values, { onSuccess: onClose }),
  );

  return (
    <Sheet
      visible={visible}
      title={t('name.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('common:save')}
          loading={updateUser.isPending}
          onPress={submit}
        />
      }
    >
      <TextField
        label={t('name.label')}
        hint={t('name.hint')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        maxLength={limits.Title.maxLength}
        value={field.value}
        error={
          fieldState.invalid ? t('name.required') : (saveError ?? undefined)
        }
        onChangeText={field.onChange}
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
