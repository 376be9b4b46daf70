import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSaveCampaignMutation } from '../../api/organizerCampaigns';
import type { Campaign } from '../../api/types';
import { ScreenIntro, SectionTabs, StepIndicator } from '../../components';
import { FormScreen } from '../../components/form/FormScreen';
import { useEditor } from '../../components/form/useEditor';
import {
  createCampaignSchema,
  getCampaignValues,
  getNewCampaignValues,
} from '../../forms/campaignForm';
import { useFieldRules } from '../../forms/fieldRules';
import { useLocale } from '../../libs/i18n';
import { spacing } from '../../libs/theme';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { useCurrentUser } from '../../stores/StoresContext';
import { useServerTime } from '../../stores/useServerTime';
import { AreaStep } from './AreaStep';
import { BasicsStep } from './BasicsStep';
import { PlayersStep } from './PlayersStep';
import { ScheduleStep } from './ScheduleStep';
import {
  CAMPAIGN_STEPS,
  FIELDS_BY_STEP,
  findFirstStep,
  type CampaignStep,
} from './steps';

/** The demo has no area or dates of its own. */
const DEMO_STEPS = ['basics', 'players'] as const;

function StepIntroduction({ step }: { step: CampaignStep }) {
  const { t } = useTranslation('editors');
  return (
    <View style={styles.introduction}>
      <StepIndicator
        current={CAMPAIGN_STEPS.indexOf(step) + 1}
        total={CAMPAIGN_STEPS.length}
      />
      <ScreenIntro
        title={t(`campaign.${step}.title`)}
        message={t(`campaign.${step}.message`)}
      />
    </View>
  );
}

/** Creates a campaign step by step, or edits one with the same steps as tabs. */
export function CampaignEditorScreen({
  route,
  navigation,
}: ScreenProps<'CampaignEditor'>) {
  const { campaign } = route.params;
  const { t } = useTranslation(['editors', 'common']);
  const { config } = useServices();
  const { deviceLocale } = useLocale();
  const user = useCurrentUser();
  const now = useServerTime();
  const [step, setStep] = useState(route.params.step ?? 'basics');
  const stepIndex = CAMPAIGN_STEPS.indexOf(step);
  const previousStep = campaign ? undefined : CAMPAIGN_STEPS[stepIndex - 1];
  const nextStep = campaign ? undefined : CAMPAIGN_STEPS[stepIndex + 1];

  function handleSaved({ id: campaignId }: Campaign) {
    if (campaign) {
      editor.closeWithToast(t('campaign.saved'));
    } else {
      navigation.replace('OrganizerCampaign', { campaignId });
    }
  }

  const editor = useEditor({
    schema: createCampaignSchema(useFieldRules(), now, campaign),
    defaultValues: campaign
      ? getCampaignValues(campaign, deviceLocale)
      : getNewCampaignValues(user, config.timeZone, now),
    fieldsByRequestField: { centerLat: 'center', centerLng: 'center' },
    save: useSaveCampaignMutation(campaign?.id).mutateAsync,
    onSaved: handleSaved,
    onInvalid: fieldNames => setStep(findFirstStep(fieldNames) ?? step),
    onStepBack: previousStep && (() => setStep(previousStep)),
  });

  const { scrollRef } = editor.errorScroll;
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollRef, step]);

  async function advanceTo(target: CampaignStep) {
    if (await editor.validateFields(FIELDS_BY_STEP[step])) {
      setStep(target);
    }
  }

  const saveLabel = t(campaign ? 'campaign.save' : 'campaign.create');
  const tabs = (campaign?.isDemo ? DEMO_STEPS : CAMPAIGN_STEPS).map(value => ({
    value,
    label: t(`campaign.${value}.tab`),
  }));

  return (
    <FormScreen
      editor={editor}
      title={t(campaign ? 'campaign.editTitle' : 'campaign.newTitle')}
      subheader={
        campaign && <SectionTabs tabs={tabs} value={step} onChange={setStep} />
      }
      submitLabel={nextStep ? t('common:next') : saveLabel}
      onNext={nextStep && (() => advanceTo(nextStep))}
    >
      {!campaign && <StepIntroduction step={step} />}
      {/* Stays mounted, because unmounting would cancel the cover's upload. */}
      <View style={step === 'basics' ? styles.fields : styles.hidden}>
        <BasicsStep campaign={campaign} />
      </View>
      {step === 'area' && <AreaStep campaign={campaign} />}
      {step === 'schedule' && <ScheduleStep campaign={campaign} />}
      {step === 'players' && <PlayersStep campaign={campaign} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.lg, marginBottom: -spacing.sm },
  fields: { gap: spacing.lg },
  hidden: { display: 'none' },
});
