import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOrganizerRewardsQuery } from '../../api/organizerRewards';
import type { Campaign } from '../../api/types';
import {
  CampaignCover,
  Card,
  Icon,
  ListGroup,
  ListRow,
  ProgressBar,
  Text,
} from '../../components';
import { useFormat } from '../../libs/format';
import { getPublishRequirements } from '../../libs/rules/publishRequirements';
import { spacing } from '../../libs/theme';
import { useServerTime } from '../../stores/useServerTime';
import type { Section } from './sections';

interface PublishChecklistProps {
  campaign: Campaign;
  onSelectSection(section: Section): void;
}

export function PublishChecklist({
  campaign,
  onSelectSection,
}: PublishChecklistProps) {
  const { t } = useTranslation('organizer');
  const navigation = useNavigation();
  const { formatDateRange } = useFormat();
  const { data: rewards = [] } = useOrganizerRewardsQuery(campaign.id);
  const { hasActiveDrop, endsInFuture, isPublishable } = getPublishRequirements(
    campaign,
    useServerTime(),
  );
  const { startsAt, endsAt, timeZone, pickupInstructions } = campaign;

  const items = [
    {
      name: 'dates',
      doneText: endsInFuture && formatDateRange(startsAt, endsAt, timeZone),
      onPress: () =>
        navigation.navigate('CampaignEditor', { campaign, step: 'schedule' }),
    },
    {
      name: 'drops',
      doneText: hasActiveDrop && t('dropCount', { count: campaign.dropCount }),
      onPress: () =>
        hasActiveDrop
          ? onSelectSection('drops')
          : navigation.navigate('DropEditor', { campaign }),
    },
    {
      name: 'rewards',
      doneText:
        rewards.length > 0 && t('rewardCount', { count: rewards.length }),
      onPress: () =>
        rewards.length > 0
          ? onSelectSection('rewards')
          : navigation.navigate('RewardEditor', { campaign }),
    },
    {
      name: 'pickup',
      doneText: pickupInstructions && t('checklist.pickup.done'),
      onPress: () =>
        navigation.navigate('CampaignEditor', { campaign, step: 'players' }),
    },
  ] as const;
  const doneCount = items.filter(item => item.doneText).length;

  return (
    <>
      <Card padded={false}>
        <CampaignCover
          slug={campaign.slug}
          imageUrl={campaign.coverImageUrl}
          style={styles.cover}
        />
        <View style={styles.progress}>
          <Text role="heading" variant="heading">
            {t(isPublishable ? 'checklist.ready' : 'checklist.notReady')}
          </Text>
          <ProgressBar
            value={doneCount}
            max={items.length}
            label={t('section.checklist')}
          />
          <Text variant="footnote" color="textSecondary">
            {t('checklist.progress', { doneCount, total: items.length })}
          </Text>
        </View>
      </Card>
      <ListGroup>
        {items.map(({ name, doneText, onPress }) => (
          <ListRow
            key={name}
            title={t(`checklist.${name}.title`)}
            subtitle={doneText || t(`checklist.${name}.missing`)}
            leading={
              doneText ? (
                <Icon name="checkmark-circle" size={26} color="success" />
              ) : (
                <Icon name="ellipse-outline" size={26} color="inputBorder" />
              )
            }
            onPress={onPress}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { height: 112 },
  progress: { gap: spacing.sm, padding: spacing.lg },
});
