import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, CoinAmount, Header } from '../../components';
import { spacing } from '../../libs/theme';
import type { DropSession } from './dropSession';

/** The drop's title and coins, and the way out. */
export function DropHeader({ session }: { session: DropSession }) {
  const { t } = useTranslation('drop');

  return (
    <Header
      title={session.drop.title}
      onClose={session.close}
      right={
        <View style={styles.right}>
          {session.campaignId === null ? (
            <Badge tone="accent" icon="eye" label={t('preview.badge')} />
          ) : (
            <CoinAmount amount={session.drop.coins} size="small" signed />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  right: { paddingRight: spacing.sm },
});
