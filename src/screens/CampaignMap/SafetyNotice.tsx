import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  Header,
  InfoRow,
  Screen,
} from '../../components';
import { StyleSheet } from 'react-native';
import { spacing } from '../../libs/theme';

export function SafetyNotice({ onAccept }: { onAccept(): void }) {
  const { t } = useTranslation('map');
  const navigation = useNavigation();

  return (
    <Screen
      header={<Header onBack={navigation.goBack} />}
      footer={<Button label={t('safety.accept')} onPress={onAccept} />}
    >
      <EmptyState
        illustration="location"
        title={t('safety.title')}
        message={t('safety.message')}
      >
        <Card style={styles.rules}>
          <InfoRow icon="eye" text={t('safety.lookUp')} />
          <InfoRow icon="car" text={t('safety.noDriving')} />
          <InfoRow icon="hand-left" text={t('safety.publicPlaces')} />
        </Card>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rules: { alignSelf: 'stretch', gap: spacing.lg },
});
