import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApplyAsOrganizerMutation } from '../../api/organizerApplications';
import type { User } from '../../api/types';
import {
  Banner,
  Card,
  Illustration,
  InfoRow,
  MessageBlock,
} from '../../components';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { OrganizerTypeField } from '../../components/form/OrganizerTypeField';
import { useEditor } from '../../components/form/useEditor';
import {
  createApplicationSchema,
  getApplicationValues,
  type ApplicationValues,
} from '../../forms/applicationForm';
import { useFieldRules } from '../../forms/fieldRules';
import { spacing } from '../../libs/theme';

function Introduction() {
  const { t } = useTranslation('organizer');
  return (
    <>
      <View style={styles.hero}>
        <Illustration name="campaigns" width={160} />
        <MessageBlock title={t('application.heading')} />
      </View>
      <Card style={styles.benefits}>
        <InfoRow icon="map-outline" text={t('application.benefitDrops')} />
        <InfoRow icon="gift-outline" text={t('application.benefitRewards')} />
        <InfoRow
          icon="bar-chart-outline"
          text={t('application.benefitReport')}
        />
      </Card>
    </>
  );
}

function ApplicationFields() {
  const { t } = useTranslation('organizer');
  const { control } = useFormContext<ApplicationValues>();
  return (
    <>
      <FormTextField
        control={control}
        name="organizationName"
        label={t('application.organizationName')}
        hint={t('application.organizationHint')}
        autoCapitalize="words"
      />
      <OrganizerTypeField control={control} name="organizerType" />
    </>
  );
}

export function ApplicationForm({ user }: { user: User }) {
  const { t } = useTranslation('organizer');
  const editor = useEditor({
    schema: createApplicationSchema(useFieldRules()),
    defaultValues: getApplicationValues(user),
    save: useApplyAsOrganizerMutation().mutateAsync,
  });
  const status = user.organizerApplication?.status;
  const wasRefused = status === 'rejected' || status === 'revoked';

  return (
    <FormScreen
      editor={editor}
      title={t('application.title')}
      submitLabel={t(wasRefused ? 'application.sendAgain' : 'application.send')}
    >
      {wasRefused ? (
        <Banner
          tone="danger"
          title={t(`application.${status}.title`)}
          message={t(`application.${status}.message`)}
        />
      ) : (
        <Introduction />
      )}
      <ApplicationFields />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.md },
  benefits: { gap: spacing.md },
});
