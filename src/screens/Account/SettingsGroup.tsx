import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup, ListRow, Sheet } from '../../components';
import { languages } from '../../libs/i18n';
import { usePreferences } from '../../stores/StoresContext';
import { useSettings } from '../../stores/useSettings';
import { NotificationSettingsList } from './NotificationSettingsList';
import { SwitchRow } from './SwitchRow';

export function SettingsGroup() {
  const { t } = useTranslation('account');
  const { locale, theme } = useSettings();
  const changeSettings = usePreferences(state => state.changeSettings);
  const [sheet, setSheet] = useState<'language' | 'notifications'>();
  const closeSheet = () => setSheet(undefined);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="language-outline"
          title={t('language')}
          value={t(`languageNames.${locale}`)}
          onPress={() => setSheet('language')}
        />
        <SwitchRow
          icon="sunny-outline"
          title={t('lightMode')}
          subtitle={t('lightModeDetail')}
          value={theme === 'light'}
          onChange={isOn => changeSettings({ theme: isOn ? 'light' : 'dark' })}
        />
        <ListRow
          icon="notifications-outline"
          title={t('notifications.title')}
          onPress={() => setSheet('notifications')}
        />
      </ListGroup>
      <Sheet
        visible={sheet === 'language'}
        title={t('language')}
        onClose={closeSheet}
      >
        <View role="radiogroup" aria-label={t('language')}>
          <ListGroup>
            {languages.map(language => (
              <ListRow
                key={language}
                title={t(`languageNames.${language}`)}
                selected={language === locale}
                onPress={() => {
                  changeSettings({ locale: language });
                  closeSheet();
                }}
              />
            ))}
          </ListGroup>
        </View>
      </Sheet>
      <Sheet
        visible={sheet === 'notifications'}
        title={t('notifications.title')}
        onClose={closeSheet}
      >
        <NotificationSettingsList />
      </Sheet>
    </>
  );
}
