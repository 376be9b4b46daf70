import { useTranslation } from 'react-i18next';
import { Header, Screen, SkeletonList } from '../../components';

export function PrizesScreen() {
  const { t } = useTranslation('account');
  return (
    <Screen edges={['top']} header={<Header title={t('tabs.Prizes')} />}>
      <SkeletonList />
    </Screen>
  );
}
