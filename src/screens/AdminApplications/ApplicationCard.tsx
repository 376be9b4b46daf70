import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useDecideApplicationMutation,
  type ApplicationDecision,
  type OrganizerApplication,
} from '../../api/organizerApplications';
import {
  ActionDialog,
  Avatar,
  Button,
  Card,
  InfoRow,
  Text,
  useToast,
} from '../../components';
import { useFormat } from '../../libs/format';
import { spacing } from '../../libs/theme';

const DECISIONS_BY_STATUS: Record<
  OrganizerApplication['status'],
  ApplicationDecision[]
> = {
  pending: ['reject', 'approve'],
  approved: ['revoke'],
  rejected: ['approve'],
  revoked: ['approve'],
};

export function ApplicationCard({
  application,
}: {
  application: OrganizerApplication;
}) {
  const { t } = useTranslation(['admin', 'organizer']);
  const { formatDate } = useFormat();
  const { showToast } = useToast();
  const { mutateAsync } = useDecideApplicationMutation(application.id);
  const [selectedDecision, setSelectedDecision] =
    useState<ApplicationDecision>();
  const { organizationName: name, applicantEmail: email } = application;
  const facts = [
    t(`organizer:organizerType.${application.organizerType}`),
    t('appliedOn', { date: formatDate(application.createdAt) }),
  ];

  async function sendDecision(decision: ApplicationDecision) {
    await mutateAsync(decision);
    showToast(t(`${decision}.done`, { name }), 'success');
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Avatar name={name} size={48} />
        <View style={styles.fill}>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="footnote" color="textSecondary">
            {facts.join(' · ')}
          </Text>
        </View>
      </View>
      {application.applicantName ? (
        <InfoRow icon="person-outline" text={application.applicantName} />
      ) : null}
      <InfoRow icon="mail-outline" text={email} />
      <View style={styles.row}>
        {DECISIONS_BY_STATUS[application.status].map(decision => (
          <Button
            key={decision}
            label={t(`${decision}.label`)}
            aria-label={`${t(`${decision}.label`)} ${name}`}
            variant={decision === 'approve' ? 'primary' : 'secondary'}
            compact
            onPress={() => setSelectedDecision(decision)}
            style={styles.fill}
          />
        ))}
      </View>
      {selectedDecision && (
        <ActionDialog
          title={t(`${selectedDecision}.title`, { name })}
          message={t(`${selectedDecision}.message`, { email })}
          confirmLabel={t(`${selectedDecision}.label`)}
          destructive={selectedDecision !== 'approve'}
          action={() => sendDecision(selectedDecision)}
          onClose={() => setSelectedDecision(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
