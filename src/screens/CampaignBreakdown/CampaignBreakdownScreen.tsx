import { useTranslation } from 'react-i18next';
import { useOverviewQuery } from '../../api/overview';
import type { Schemas } from '../../api/types';
import { Header, QueryState, Screen, ScreenList } from '../../components';
import { DropCountRow } from '../../components/statistics/DropCountRow';
import { QuestionCard } from '../../components/statistics/QuestionCard';
import { RewardCountCard } from '../../components/statistics/RewardCountCard';
import { rankByCount } from '../../libs/statistics/rankByCount';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'CampaignBreakdown'>;

function buildRows(
  list: Props['route']['params']['list'],
  overview: Schemas['Overview'],
) {
  switch (list) {
    case 'drops':
      return rankByCount(overview.completionsByDrop).map(
        (drop, _index, drops) => ({
          id: drop.dropId,
          element: <DropCountRow drop={drop} maxCount={drops[0]?.count} />,
        }),
      );
    case 'rewards':
      return overview.rewards.map(reward => ({
        id: reward.rewardId,
        element: <RewardCountCard reward={reward} />,
      }));
    case 'questions':
      return overview.questions.map(question => ({
        id: question.questionId,
        element: <QuestionCard question={question} />,
      }));
  }
}

/** One list of the overview in full. */
export function CampaignBreakdownScreen({ route, navigation }: Props) {
  const { campaignId, list } = route.params;
  const { t } = useTranslation('matchday');
  const query = useOverviewQuery(campaignId);

  return (
    <Screen
      scroll={false}
      padded={false}
      header={
        <Header title={t(`overview.list.${list}`)} onBack={navigation.goBack} />
      }
    >
      <QueryState query={query} inset>
        {overview => (
          <ScreenList
            tabIndex={0}
            data={buildRows(list, overview)}
            renderItem={({ item }) => item.element}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
}
