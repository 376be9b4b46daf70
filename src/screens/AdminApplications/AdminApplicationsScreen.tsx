import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrganizerApplicationsQuery } from '../../api/organizerApplications';
import {
  EmptyState,
  Header,
  PagedList,
  Screen,
  SectionTabs,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { ApplicationCard } from './ApplicationCard';

const STATUSES = ['pending', 'approved', 'rejected', 'revoked'] as const;

export function AdminApplicationsScreen({
  navigation,
}: ScreenProps<'AdminApplications'>) {
  const { t } = useTranslation('admin');
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('pending');
  const query = useOrganizerApplicationsQuery(status);

  return (
    <Screen
      scroll={false}
      padded={false}
      header={<Header title={t('title')} onBack={navigation.goBack} />}
    >
      <SectionTabs
        tabs={STATUSES.map(value => ({ value, label: t(`status.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
      <PagedList
        key={status}
        query={query}
        itemHeight={168}
        emptyState={
          <EmptyState
            illustration="team"
            title={t(`empty.${status}`)}
            message={t('empty.message')}
          />
        }
        renderItem={application => (
          <ApplicationCard application={application} />
        )}
      />
    </Screen>
  );
}
