import { useTranslation } from 'react-i18next';
import { useStaffCampaignsQuery } from '../../api/staffCampaigns';
import { useUserQuery } from '../../api/user';
import { Header, Screen, Text } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { DeleteAccountButton } from './DeleteAccountButton';
import { PrivacyGroup } from './PrivacyGroup';
import { Profile } from './Profile';
import { RolesGroup } from './RolesGroup';
import { SettingsGroup } from './SettingsGroup';
import { SignOutButton } from './SignOutButton';

/** Shows the session's cached user, so it needs no loading or offline state. */
export function AccountScreen() {
  const { t } = useTranslation('account');
  const { appVersion } = useServices().config;
  const userQuery = useUserQuery();
  const staffCampaignsQuery = useStaffCampaignsQuery();

  return (
    <Screen
      edges={['top']}
      header={<Header title={t('tabs.Account')} />}
      onRefresh={() =>
        Promise.all([userQuery.refetch(), staffCampaignsQuery.refetch()])
      }
    >
      <Profile />
      <SettingsGroup />
      <RolesGroup />
      <PrivacyGroup />
      <SignOutButton />
      <DeleteAccountButton />
      <Text variant="footnote" color="textSecondary" align="center">
        {t('version', { version: appVersion })}
      </Text>
    </Screen>
  );
}
