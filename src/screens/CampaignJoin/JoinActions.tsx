import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useJoinMutation } from '../../api/join';
import { useErrorMessages } from '../../api/useErrorMessages';
import { Banner, Button } from '../../components';
import type { Coordinates } from '../../libs/geo/coordinates';
import { getCampaignPhase } from '../../libs/rules/campaignPhase';
import type { ScreenProps } from '../../navigation/types';
import { useServerTime } from '../../stores/useServerTime';
import { DemoJoinButton } from './DemoJoinButton';
import type { JoinContext } from './joinContext';

/** The next step for this player and this campaign. */
export function JoinActions({
  campaign,
  isMember,
  referralToken,
}: JoinContext) {
  const { t } = useTranslation('join');
  const { getErrorMessage } = useErrorMessages();
  const navigation = useNavigation<ScreenProps<'CampaignJoin'>['navigation']>();
  const phase = getCampaignPhase(campaign, useServerTime());
  const join = useJoinMutation(campaign.id);
  const campaignId = campaign.id;

  // Resets the stack, which can hold the map of this campaign already.
  function openMap() {
    navigation.popTo('Tabs', { screen: 'Discover' });
    navigation.navigate('CampaignMap', { campaignId });
  }

  function joinCampaign(position?: Coordinates) {
    join.mutate({ referralToken, ...position }, { onSuccess: openMap });
  }

  if (phase === 'ended' && isMember) {
    return (
      <Button
        label={t('seePrizes')}
        icon="gift"
        onPress={() =>
          navigation.popTo('Tabs', {
            screen: 'Prizes',
            params: { campaignId, section: 'rewards' },
          })
        }
      />
    );
  }
  if (phase === 'ended' || phase === 'closed') {
    return (
      <Button
        label={t('backToDiscover')}
        variant="secondary"
        onPress={() => navigation.popTo('Tabs', { screen: 'Discover' })}
      />
    );
  }
  if (isMember) {
    return <Button label={t('openMap')} icon="map" onPress={openMap} />;
  }
  return (
    <>
      {join.error && (
        <Banner tone="danger" message={getErrorMessage(join.error)} />
      )}
      {campaign.isDemo ? (
        <DemoJoinButton isJoining={join.isPending} onJoin={joinCampaign} />
      ) : (
        <Button
          label={t('join')}
          disabled={phase === 'draft'}
          loading={join.isPending}
          onPress={() => joinCampaign()}
        />
      )}
    </>
  );
}
