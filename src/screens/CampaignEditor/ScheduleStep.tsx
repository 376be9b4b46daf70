import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Campaign } from '../../api/types';
import { DateTimeField } from '../../components/form/DateTimeField';
import type { CampaignValues } from '../../forms/campaignForm';
import {
  getCampaignPhase,
  hasCampaignEnded,
} from '../../libs/rules/campaignPhase';
import { useServerTime } from '../../stores/useServerTime';
import { TimeZoneField } from './TimeZoneField';

export function ScheduleStep({ campaign }: { campaign?: Campaign }) {
  const { t } = useTranslation('editors');
  const { control } = useFormContext<CampaignValues>();
  const timeZone = useWatch({ control, name: 'timeZone' });
  const now = useServerTime();
  const hasEnded = campaign && hasCampaignEnded(campaign, now);
  const hasStarted =
    hasEnded || (campaign && getCampaignPhase(campaign, now) === 'live');

  return (
    <>
      <TimeZoneField />
      <DateTimeField
        control={control}
        name="startsAt"
        dependentField="endsAt"
        label={t('campaign.startsAt')}
        hint={t(hasStarted ? 'campaign.startLocked' : 'campaign.startHint')}
        timeZone={timeZone}
        disabled={hasStarted}
      />
      <DateTimeField
        control={control}
        name="endsAt"
        label={t('campaign.endsAt')}
        hint={t(hasEnded ? 'campaign.endLocked' : 'campaign.endHint')}
        timeZone={timeZone}
        disabled={hasEnded}
      />
    </>
  );
}
