import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Icon, Text, Touchable } from '../../components';
import { spacing } from '../../libs/theme';
import { useCurrentUser } from '../../stores/StoresContext';
import { NameSheet } from './NameSheet';

export function Profile() {
  const { t } = useTranslation('account');
  const { displayName, email } = useCurrentUser();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <Touchable
        accessibilityHint={t('name.edit')}
        onPress={() => setIsEditing(true)}
        style={styles.profile}
      >
        <Avatar name={displayName} size={64} />
        <View style={styles.labels}>
          <Text variant="heading" numberOfLines={2}>
            {displayName || t('name.add')}
          </Text>
          <Text variant="footnote" color="textSecondary" numberOfLines={2}>
            {email}
          </Text>
        </View>
        <Icon name="create-outline" color="textSecondary" />
      </Touchable>
      <NameSheet visible={isEditing} onClose={() => setIsEditing(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginBottom: spacing.xs,
  },
  labels: { flex: 1, gap: 2 },
});
