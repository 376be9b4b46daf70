import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useDeleteRewardMutation,
  useOrganizerRewardsQuery,
  useSaveRewardMutation,
} from '../../api/organizerRewards';
import type { Reward } from '../../api/types';
import { Card, StockMeter, Text } from '../../components';
import { DeleteButton } from '../../components/form/DeleteButton';
import { FormScreen } from '../../components/form/FormScreen';
import { useEditor } from '../../components/form/useEditor';
import { useFieldRules } from '../../forms/fieldRules';
import { createRewardSchema, getRewardValues } from '../../forms/rewardForm';
import { spacing } from '../../libs/theme';
import type { ScreenProps } from '../../navigation/types';
import { useServerTime } from '../../stores/useServerTime';
import { RewardFields } from './RewardFields';

interface RewardDeletionProps {
  reward: Reward;
  onDeleted(): void;
}

function RewardDeletion({ reward, onDeleted }: RewardDeletionProps) {
  const { t } = useTranslation(['editors', 'common']);
  const { mutateAsync } = useDeleteRewardMutation(reward);

  return reward.claimed > 0 ? (
    <Text variant="footnote" color="textSecondary" align="center">
      {t('reward.undeletable', { claimed: reward.claimed })}
    </Text>
  ) : (
    <DeleteButton
      label={t('reward.delete.label')}
      title={t('reward.delete.title')}
      message={t('reward.delete.message')}
      confirmLabel={t('common:delete')}
      action={() => mutateAsync().then(onDeleted)}
    />
  );
}

export function RewardEditorScreen({ route }: ScreenProps<'RewardEditor'>) {
  const { campaign, reward: snapshot } = route.params;
  const { t } = useTranslation('editors');
  const { data: rewards } = useOrganizerRewardsQuery(campaign.id);
  const reward = rewards?.find(({ id }) => id === snapshot?.id) ?? snapshot;

  const editor = useEditor({
    schema: createRewardSchema(useFieldRules(), useServerTime(), reward),
    defaultValues: getRewardValues(campaign, snapshot),
    save: useSaveRewardMutation(campaign.id, reward?.id).mutateAsync,
    onSaved: (): void => editor.closeWithToast(t('reward.saved')),
  });

  return (
    <FormScreen
      editor={editor}
      title={t(reward ? 'reward.editTitle' : 'reward.newTitle')}
      submitLabel={t('reward.save')}
    >
      {reward && (
        <Card style={styles.stock}>
          <Text variant="subheadStrong">{t('reward.liveStock')}</Text>
          <StockMeter reward={reward} />
        </Card>
      )}
      <RewardFields timeZone={campaign.timeZone} />
      {reward && (
        <RewardDeletion
          reward={reward}
          onDeleted={() => editor.closeWithToast(t('reward.delete.done'))}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  stock: { gap: spacing.sm },
});
