import { useTranslation } from 'react-i18next';
import { useCampaignQuery } from '../../api/campaigns';
import { hasErrorCode } from '../../api/errors';
import { useMembershipsQuery } from '../../api/memberships';
import {
  EmptyState,
  Header,
  QueryState,
  Screen,
  Skeleton,
  SkeletonList,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { CampaignDetails } from './CampaignDetails';

export function CampaignJoinScreen({
  route,
  navigation,
}: ScreenProps<'CampaignJoin'>) {
  const { slug, referralToken } = route.params;
  const { t } = useTranslation('join');
  const query = useCampaignQuery(slug);
  const membership = useMembershipsQuery().data?.find(
    ({ campaign }) => campaign.slug === slug,
  );
  // A member who scans the poster again can continue without a connection.
  const campaign = query.data ?? membership?.campaign;

  if (campaign) {
    return (
      <CampaignDetails
        campaign={campaign}
        isMember={membership !== undefined}
        referralToken={referralToken}
      />
    );
  }
  return (
    <Screen header={<Header onClose={navigation.goBack} />}>
      {hasErrorCode(query.error, 'not_found') ? (
        <EmptyState
          illustration="search"
          title={t('notFoundTitle')}
          message={t('notFoundMessage')}
          action={{
            label: t('scanAnother'),
            icon: 'qr-code',
            onPress: () => navigation.replace('ScanQr'),
          }}
        />
      ) : (
        <QueryState
          query={query}
          skeleton={
            <>
              <Skeleton height={160} />
              <Skeleton height={32} width="70%" />
              <SkeletonList count={2} itemHeight={104} />
            </>
          }
        >
          {() => null}
        </QueryState>
      )}
    </Screen>
  );
}
