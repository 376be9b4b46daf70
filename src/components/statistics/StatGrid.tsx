import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { useFormat } from '../../libs/format';
import { spacing } from '../../libs/theme';
import { StatCard } from './StatCard';

const ROWS = [
  ['playerCount', 'completionCount'],
  ['invitedPlayerCount', 'fulfilmentCount'],
] as const;

/** The four headline figures of a campaign. */
export function StatGrid({ overview }: { overview: Schemas['Overview'] }) {
  const { t } = useTranslation('matchday');
  const { formatNumber } = useFormat();
  return (
    <View style={styles.grid}>
      {ROWS.map(names => (
        <View key={names[0]} style={styles.row}>
          {names.map(name => (
            <StatCard
              key={name}
              label={t(`overview.${name}`)}
              value={formatNumber(overview[name])}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
});
