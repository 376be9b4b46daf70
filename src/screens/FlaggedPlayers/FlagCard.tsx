import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useResolveFlagMutation } from '../../api/playerFlags';
import type { Schemas } from '../../api/types';
import {
  ActionDialog,
  Avatar,
  Badge,
  Banner,
  Button,
  Card,
  Text,
  useErrorToast,
  useToast,
} from '../../components';
import { useFormat } from '../../libs/format';
import { spacing } from '../../libs/theme';
import { useFlagEvidence } from './useFlagEvidence';

const KIND_ICONS = {
  impossible_travel: 'speedometer-outline',
  referral_burst: 'people-outline',
} as const;

interface FlagCardProps {
  campaignId: string;
  flag: Schemas['PlayerFlag'];
}

export function FlagCard({ campaignId, flag }: FlagCardProps) {
  const { t } = useTranslation(['matchday', 'common']);
  const { formatDateTime } = useFormat();
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const { mutateAsync, isPending } = useResolveFlagMutation(
    campaignId,
    flag.id,
  );
  const evidence = useFlagEvidence(flag);
  const [isConfirming, setIsConfirming] = useState(false);
  const name = flag.playerName || t('flags.unnamed');
  const facts = [
    t('common:coins', { count: flag.coinBalance }),
    t('flags.pendingPrizes', { count: flag.pendingRedemptionCount }),
  ];

  function dismissFlag() {
    mutateAsync('dismiss').then(
      () => showToast(t('flags.dismissed'), 'success'),
      showErrorToast,
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.player}>
        <Avatar name={flag.playerName} />
        <View style={styles.labels}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {facts.join(' · ')}
          </Text>
          {flag.isBlocked && <Badge tone="danger" label={t('flags.blocked')} />}
        </View>
      </View>
      <Banner
        tone="accent"
        icon={KIND_ICONS[flag.kind]}
        title={t(`flags.${flag.kind}.title`)}
        message={evidence}
      />
      <Text variant="footnote" color="textSecondary">
        {formatDateTime(flag.createdAt)}
      </Text>
      <View style={styles.actions}>
        <Button
          label={t('flags.dismiss')}
          aria-label={`${t('flags.dismiss')}: ${name}`}
          variant="secondary"
          compact
          loading={isPending && !isConfirming}
          onPress={dismissFlag}
          style={styles.action}
        />
        {!flag.isBlocked && (
          <Button
            label={t('flags.block.label')}
            aria-label={`${t('flags.block.label')}: ${name}`}
            variant="dangerText"
            compact
            disabled={isPending}
            onPress={() => setIsConfirming(true)}
            style={styles.action}
          />
        )}
      </View>
      {isConfirming && (
        <ActionDialog
          title={t('flags.block.title', { name })}
          message={t('flags.block.message')}
          confirmLabel={t('flags.block.confirm')}
          destructive
          action={() => mutateAsync('block')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  player: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
