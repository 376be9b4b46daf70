import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMembershipQuery } from '../../api/memberships';
import { REFERRAL_COINS, useReferralQuery } from '../../api/referrals';
import {
  Button,
  CoinAmount,
  Header,
  LinkCard,
  ListGroup,
  ListRow,
  QueryState,
  Screen,
  Skeleton,
  Text,
  useErrorToast,
} from '../../components';
import { formatCode } from '../../libs/format';
import { radii, spacing } from '../../libs/theme';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';

export function InviteScreen({ route, navigation }: ScreenProps<'Invite'>) {
  const { campaignId } = route.params;
  const { t } = useTranslation(['invite', 'common']);
  const { share } = useServices();
  const showErrorToast = useErrorToast();
  const referralQuery = useReferralQuery(campaignId);
  const { data: membership, refetch } = useMembershipQuery(campaignId);
  const campaign = membership?.campaign.name ?? t('common:appName');
  const friendCount = membership?.referralCount ?? 0;
  const url = referralQuery.data?.url;

  function shareInvitation() {
    share.shareText(t('shareMessage', { campaign, url })).catch(showErrorToast);
  }

  return (
    <Screen
      header={<Header title={t('title')} onClose={navigation.goBack} />}
      onRefresh={refetch}
      footer={
        url && (
          <Button
            label={t('share')}
            icon="share-outline"
            onPress={shareInvitation}
          />
        )
      }
    >
      <QueryState
        query={referralQuery}
        skeleton={<Skeleton height={480} radius={radii.card} />}
      >
        {referral => (
          <>
            <View style={styles.offer}>
              <Text role="heading" variant="title" align="center">
                {t('offer', { coins: REFERRAL_COINS })}
              </Text>
              <Text variant="subhead" color="textSecondary" align="center">
                {t('offerDetail', { campaign })}
              </Text>
            </View>
            <LinkCard
              url={referral.url}
              qrLabel={t('qrLabel')}
              code={formatCode(referral.token)}
              hint={t('codeHint')}
            />
            <ListGroup>
              <ListRow
                icon="people-outline"
                title={
                  friendCount > 0
                    ? t('friendsJoined', { count: friendCount })
                    : t('noFriendsJoined')
                }
                trailing={
                  friendCount > 0 && (
                    <CoinAmount amount={friendCount * REFERRAL_COINS} signed />
                  )
                }
              />
            </ListGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  offer: { gap: spacing.xs },
});
