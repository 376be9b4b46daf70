import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useSaveDropMutation } from '../../api/organizerDrops';
import { Button } from '../../components';
import { FormScreen } from '../../components/form/FormScreen';
import { useEditor } from '../../components/form/useEditor';
import {
  createDropContentSchema,
  createDropSchema,
  getDropValues,
} from '../../forms/dropForm';
import { useFieldRules } from '../../forms/fieldRules';
import type { ScreenProps } from '../../navigation/types';
import { buildDropPreview } from './buildDropPreview';
import { DropDeletion } from './DropDeletion';
import { DropFields } from './DropFields';
import { DropPositionField } from './DropPositionField';

export function DropEditorScreen({
  route,
  navigation,
}: ScreenProps<'DropEditor'>) {
  const { campaign, drop } = route.params;
  const { t } = useTranslation('editors');
  const rules = useFieldRules();

  const editor = useEditor({
    schema: createDropSchema(rules, campaign),
    defaultValues: getDropValues(drop),
    fieldsByRequestField: {
      lat: 'position',
      lng: 'position',
      assetUrl: 'model',
    },
    save: useSaveDropMutation(campaign.id, drop?.id).mutateAsync,
    onSaved: (): void => editor.closeWithToast(t('drop.saved')),
  });

  async function openPreview() {
    if (await editor.validateFields(['title', 'coins', 'questions'])) {
      const values = editor.form.getValues();
      const content = v.parse(createDropContentSchema(rules), values);
      navigation.navigate('DropPreview', {
        drop: buildDropPreview(content, values.model),
      });
    }
  }

  return (
    <FormScreen
      editor={editor}
      title={t(drop ? 'drop.editTitle' : 'drop.newTitle')}
      submitLabel={t('drop.save')}
      secondaryAction={
        <Button
          label={t('drop.preview')}
          icon="eye-outline"
          variant="secondary"
          disabled={editor.isUploading || editor.isSaving}
          onPress={openPreview}
        />
      }
    >
      <DropPositionField campaign={campaign} />
      <DropFields isLocked={Boolean(drop?.completionCount)} />
      {drop && <DropDeletion drop={drop} onDeleted={editor.closeWithToast} />}
    </FormScreen>
  );
}
