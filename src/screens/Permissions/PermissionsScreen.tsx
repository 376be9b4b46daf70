import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Button,
  Illustration,
  ListGroup,
  ListRow,
  Screen,
  ScreenIntro,
} from '../../components';
import { useServices } from '../../services/ServicesContext';
import { usePermission } from '../../services/usePermission';
import { usePreferences } from '../../stores/StoresContext';

/** A shorter window needs all of its height for the explanation. */
const MIN_ILLUSTRATED_HEIGHT = 760;

const PERMISSIONS = [
  { name: 'location', icon: 'navigate-outline' },
  { name: 'camera', icon: 'camera-outline' },
  { name: 'notifications', icon: 'notifications-outline' },
] as const;

/** Explains the permissions before the system asks. Screens ask again where they need one. */
export function PermissionsScreen() {
  const { t } = useTranslation(['welcome', 'common']);
  const { permissions } = useServices();
  const { height } = useWindowDimensions();
  const finish = usePreferences(state => state.markPermissionsSeen);
  const [isRequesting, setIsRequesting] = useState(false);
  const statuses = [
    usePermission('location').status,
    usePermission('camera').status,
  ];
  const isChecking = statuses.includes(null);
  const isNeeded = isRequesting || statuses.includes('denied');

  useEffect(() => {
    if (!isChecking && !isNeeded) {
      finish();
    }
  }, [isChecking, isNeeded, finish]);

  async function requestPermissions() {
    setIsRequesting(true);
    try {
      for (const { name } of PERMISSIONS) {
        await permissions.requestPermission(name);
      }
    } finally {
      finish();
    }
  }

  if (!isNeeded) {
    return null;
  }
  return (
    <Screen
      footer={
        <>
          <Button
            label={t('common:continue')}
            loading={isRequesting}
            onPress={requestPermissions}
          />
          <Button
            label={t('permissions.skip')}
            variant="text"
            onPress={finish}
          />
        </>
      }
    >
      <View style={styles.illustration}>
        {height >= MIN_ILLUSTRATED_HEIGHT && <Illustration name="location" />}
      </View>
      <ScreenIntro
        title={t('permissions.title')}
        message={t('permissions.message')}
      />
      <ListGroup>
        {PERMISSIONS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`permissions.${name}.title`)}
            subtitle={t(`permissions.${name}.reason`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
