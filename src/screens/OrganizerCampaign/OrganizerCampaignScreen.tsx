import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import {
  useOrganizerCampaignQuery,
  useRefetchOrganizerCampaign,
} from '../../api/organizerCampaigns';
import type { Campaign } from '../../api/types';
import {
  Header,
  IconButton,
  QueryState,
  Screen,
  SectionTabs,
} from '../../components';
import { spacing } from '../../libs/theme';
import type { ScreenProps } from '../../navigation/types';
import { DropsSection } from './DropsSection';
import { RewardsSection } from './RewardsSection';
import { SectionFooter } from './SectionFooter';
import { listSections, type Section } from './sections';
import { ShareSheet } from './ShareSheet';
import { SummarySection } from './SummarySection';
import { TeamSection } from './TeamSection';

export function OrganizerCampaignScreen({
  route,
  navigation,
}: ScreenProps<'OrganizerCampaign'>) {
  const { campaignId } = route.params;
  const { t } = useTranslation('organizer');
  const query = useOrganizerCampaignQuery(campaignId);
  const refetchCampaign = useRefetchOrganizerCampaign(campaignId);
  const scrollRef = useRef<ScrollView>(null);
  const [section, setSection] = useState<Section>('overview');
  const [isSharing, setIsSharing] = useState(false);
  const campaign = query.data;
  const hasOwnList = section === 'drops';
  const isChecklist = section === 'overview' && campaign?.status === 'draft';

  function selectSection(value: Section) {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    setSection(value);
  }

  function renderSection(loaded: Campaign) {
    switch (section) {
      case 'overview':
        return (
          <SummarySection campaign={loaded} onSelectSection={selectSection} />
        );
      case 'drops':
        return <DropsSection campaign={loaded} />;
      case 'rewards':
        return <RewardsSection campaign={loaded} />;
      case 'team':
        return <TeamSection campaign={loaded} />;
    }
  }

  const header = (
    <>
      <Header
        title={campaign?.name}
        onBack={navigation.goBack}
        right={
          campaign && (
            <IconButton
              icon="share-outline"
              label={t('share.title')}
              onPress={() => setIsSharing(true)}
            />
          )
        }
      />
      {campaign && (
        <SectionTabs
          tabs={listSections(campaign).map(value => ({
            value,
            label:
              value === 'overview' && campaign.status === 'draft'
                ? t('section.checklist')
                : t(`section.${value}`),
          }))}
          value={section}
          onChange={selectSection}
        />
      )}
    </>
  );

  return (
    <Screen
      header={header}
      footer={
        campaign && <SectionFooter campaign={campaign} section={section} />
      }
      scroll={!hasOwnList}
      scrollRef={scrollRef}
      padded={!hasOwnList}
      contentStyle={!hasOwnList && styles.content}
      onRefresh={refetchCampaign}
    >
      {/* Every section but the checklist shows its own offline notice. */}
      {campaign && !isChecklist ? (
        renderSection(campaign)
      ) : (
        <QueryState query={query}>{renderSection}</QueryState>
      )}
      {campaign && isSharing && (
        <ShareSheet campaign={campaign} onClose={() => setIsSharing(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
});
