import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Card, IconButton, Text } from '../../../components';
import { useFormat } from '../../../libs/format';
import { groupHoursByDay } from '../../../libs/statistics/hourlyCounts';
import { spacing } from '../../../libs/theme';
import { HourlyChart } from './HourlyChart';

interface HourlyCardProps {
  counts: Schemas['HourCount'][];
  timeZone: string;
  hasEnded: boolean;
}

/** Drops found by hour, one day at a time, starting with the latest. */
export function HourlyCard({ counts, timeZone, hasEnded }: HourlyCardProps) {
  const { t } = useTranslation('matchday');
  const { formatDate, formatNumber, formatTime } = useFormat();
  const days = useMemo(
    () => groupHoursByDay(counts, timeZone),
    [counts, timeZone],
  );
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const dayIndex = selectedIndex ?? days.length - 1;
  const day = days[dayIndex];

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="footnote" color="textSecondary">
            {t('overview.byHour')}
          </Text>
          <Text variant={day ? 'bodyStrong' : 'subhead'}>
            {day
              ? formatDate(day.time, timeZone)
              : t(hasEnded ? 'overview.endedWithoutFinds' : 'overview.noFinds')}
          </Text>
        </View>
        {days.length > 1 && (
          <View style={styles.pager}>
            <IconButton
              icon="chevron-back"
              label={t('overview.previousDay')}
              disabled={dayIndex === 0}
              onPress={() => setSelectedIndex(dayIndex - 1)}
            />
            <IconButton
              icon="chevron-forward"
              label={t('overview.nextDay')}
              disabled={dayIndex === days.length - 1}
              onPress={() => setSelectedIndex(dayIndex + 1)}
            />
          </View>
        )}
      </View>
      {day && (
        <>
          <HourlyChart series={day} timeZone={timeZone} />
          <Text variant="footnote" color="textSecondary">
            {t('overview.peak', {
              total: formatNumber(day.peak.count),
              time: formatTime(day.peak.time, timeZone),
            })}
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, gap: 2 },
  pager: { flexDirection: 'row', marginRight: -spacing.sm },
});
