import { useTranslation } from 'react-i18next';
import { Header, Screen, SectionTabs } from '../../components';
import type { TabScreenProps } from '../../navigation/types';
import { RedemptionsSection } from './RedemptionsSection';
import { RewardsSection } from './RewardsSection';

export function PrizesScreen({ route, navigation }: TabScreenProps<'Prizes'>) {
  const { t } = useTranslation('prizes');
  const { campaignId, section = 'rewards' } = route.params ?? {};

  return (
    <Screen
      header={<Header title={t('title')} />}
      edges={['top']}
      scroll={false}
      padded={false}
    >
      <SectionTabs
        tabs={[
          { value: 'rewards', label: t('rewardsTab') },
          { value: 'redemptions', label: t('redemptionsTab') },
        ]}
        value={section}
        onChange={value => navigation.setParams({ section: value })}
      />
      {section === 'rewards' ? (
        <RewardsSection
          key={campaignId}
          firstCampaignId={campaignId}
          onFindHunt={() => navigation.navigate('Discover')}
        />
      ) : (
        <RedemptionsSection
          onSeeRewards={() => navigation.setParams({ section: 'rewards' })}
        />
      )}
    </Screen>
  );
}
