import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useClaimMutation } from '../../api/claims';
import { hasErrorCode, isRetryableError } from '../../api/errors';
import type { Membership, Reward } from '../../api/types';
import { useErrorMessages } from '../../api/useErrorMessages';
import { useIsOnline } from '../../api/useIsOnline';
import {
  Banner,
  Button,
  Card,
  Coin,
  InfoRow,
  PrizeSummary,
  Sheet,
} from '../../components';
import { useFormat } from '../../libs/format';
import { spacing } from '../../libs/theme';
import { useServices } from '../../services/ServicesContext';

interface ClaimSheetProps {
  reward: Reward;
  membership: Membership;
  onClose(): void;
}

/** Confirms a claim, then opens its ticket. */
export function ClaimSheet({ reward, membership, onClose }: ClaimSheetProps) {
  const { campaign } = membership;
  const { t } = useTranslation(['prizes', 'common']);
  const { formatDateTime } = useFormat();
  const { getErrorMessage } = useErrorMessages();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { mutate, error, isPending } = useClaimMutation(reward);
  // Fixed on opening: an unanswered claim may lower the balance before the retry.
  const [remainingBalance] = useState(membership.coinBalance - reward.cost);
  const isRefused = error !== null && !isRetryableError(error);

  function claim() {
    mutate(undefined, {
      onSuccess({ redemption }) {
        haptics.triggerFeedback('success');
        onClose();
        navigation.navigate('Ticket', { redemptionId: redemption.id });
      },
    });
  }

  function describeError() {
    if (hasErrorCode(error, 'out_of_stock')) {
      return t('claim.lostLastUnit');
    }
    return isRefused ? getErrorMessage(error) : t('claim.unconfirmed');
  }

  const footer = isRefused ? (
    <Button
      label={t('claim.seeOtherPrizes')}
      variant="secondary"
      onPress={onClose}
    />
  ) : (
    <Button
      label={
        error ? t('common:retry') : t('claim.confirm', { count: reward.cost })
      }
      loading={isPending}
      disabled={!isOnline}
      onPress={claim}
    />
  );

  return (
    <Sheet
      visible
      title={t(isRefused ? 'claim.refusedTitle' : 'claim.title')}
      onClose={onClose}
      footer={footer}
    >
      {error && <Banner tone="danger" message={describeError()} />}
      {!isOnline && (
        <Banner
          icon="cloud-offline-outline"
          message={t('claim.needsConnection')}
        />
      )}
      <Card>
        <PrizeSummary prize={reward} subtitle={campaign.name} />
      </Card>
      {!isRefused && (
        <View style={styles.terms}>
          <InfoRow
            leading={<Coin size={20} />}
            text={t('claim.remainingBalance', { count: remainingBalance })}
          />
          <InfoRow
            icon="time-outline"
            text={t('claim.expiry', {
              dateTime: formatDateTime(reward.expiresAt, campaign.timeZone),
            })}
          />
          {campaign.pickupInstructions ? (
            <InfoRow
              icon="storefront-outline"
              text={campaign.pickupInstructions}
            />
          ) : null}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  terms: { gap: spacing.md },
});
