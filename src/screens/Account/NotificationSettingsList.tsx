import { useTranslation } from 'react-i18next';
import { Banner, ListGroup, Text } from '../../components';
import { usePermission } from '../../services/usePermission';
import { usePreferences } from '../../stores/StoresContext';
import { useSettings } from '../../stores/useSettings';
import { SwitchRow } from './SwitchRow';

const TOPICS = [
  { name: 'friendJoined', icon: 'people-outline' },
  { name: 'prizeUpdates', icon: 'gift-outline' },
  { name: 'reminders', icon: 'alarm-outline' },
] as const;

export function NotificationSettingsList() {
  const { t } = useTranslation(['account', 'common']);
  const { notifications } = useSettings();
  const changeSettings = usePreferences(state => state.changeSettings);
  const { status, request, openSettings } = usePermission('notifications');

  return (
    <>
      {(status === 'denied' || status === 'blocked') && (
        <Banner
          tone="accent"
          icon="notifications-off-outline"
          message={t('notifications.disabled')}
          action={
            status === 'blocked'
              ? { label: t('common:openSettings'), onPress: openSettings }
              : { label: t('notifications.allow'), onPress: request }
          }
        />
      )}
      <ListGroup>
        {TOPICS.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            title={t(`notifications.${name}.title`)}
            subtitle={t(`notifications.${name}.detail`)}
            value={notifications[name]}
            onChange={isOn =>
              changeSettings({
                notifications: { ...notifications, [name]: isOn },
              })
            }
          />
        ))}
      </ListGroup>
      <Text variant="footnote" color="textSecondary">
        {t('notifications.footnote')}
      </Text>
    </>
  );
}
