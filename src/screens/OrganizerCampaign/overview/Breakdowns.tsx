import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Button, Card, SectionTitle } from '../../../components';
import { DropCountRow } from '../../../components/statistics/DropCountRow';
import { QuestionCard } from '../../../components/statistics/QuestionCard';
import { RewardCountCard } from '../../../components/statistics/RewardCountCard';
import { rankByCount } from '../../../libs/statistics/rankByCount';
import { sizes, spacing } from '../../../libs/theme';

const MAX_ITEM_COUNTS = { drops: 5, rewards: 3, questions: 2 };

interface BreakdownProps {
  campaignId: string;
  list: keyof typeof MAX_ITEM_COUNTS;
  itemCount: number;
}

function Breakdown({
  campaignId,
  list,
  itemCount,
  children,
}: PropsWithChildren<BreakdownProps>) {
  const { t } = useTranslation('matchday');
  const navigation = useNavigation();
  const title = t(`overview.list.${list}`);

  if (itemCount === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionTitle
        title={title}
        style={styles.title}
        right={
          itemCount > MAX_ITEM_COUNTS[list] && (
            <Button
              label={t('overview.seeAll')}
              aria-label={`${t('overview.seeAll')}: ${title}`}
              variant="text"
              compact
              onPress={() =>
                navigation.navigate('CampaignBreakdown', { campaignId, list })
              }
            />
          )
        }
      />
      {children}
    </View>
  );
}

interface BreakdownsProps {
  campaignId: string;
  overview: Schemas['Overview'];
}

/** The first items of each list; the rest are on a screen of their own. */
export function Breakdowns({ campaignId, overview }: BreakdownsProps) {
  const { rewards, questions } = overview;
  const drops = rankByCount(overview.completionsByDrop);

  return (
    <>
      <Breakdown campaignId={campaignId} list="drops" itemCount={drops.length}>
        <Card style={styles.drops}>
          {drops.slice(0, MAX_ITEM_COUNTS.drops).map(drop => (
            <DropCountRow
              key={drop.dropId}
              drop={drop}
              maxCount={drops[0]?.count}
            />
          ))}
        </Card>
      </Breakdown>
      <Breakdown
        campaignId={campaignId}
        list="rewards"
        itemCount={rewards.length}
      >
        {rewards.slice(0, MAX_ITEM_COUNTS.rewards).map(reward => (
          <RewardCountCard key={reward.rewardId} reward={reward} />
        ))}
      </Breakdown>
      <Breakdown
        campaignId={campaignId}
        list="questions"
        itemCount={questions.length}
      >
        {questions.slice(0, MAX_ITEM_COUNTS.questions).map(question => (
          <QuestionCard key={question.questionId} question={question} />
        ))}
      </Breakdown>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  title: {
    minHeight: sizes.touchTarget,
    marginRight: -spacing.md,
    marginBottom: -spacing.sm,
  },
  drops: { gap: spacing.lg },
});
