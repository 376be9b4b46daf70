import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text } from '../../../components';
import { useFormat } from '../../../libs/format';
import type { DailySeries } from '../../../libs/statistics/hourlyCounts';
import { spacing, useTheme } from '../../../libs/theme';

const CHART_HEIGHT = 96;
const MIN_BAR_HEIGHT = 4;
const BAR_GAP = 4;

interface HourlyChartProps {
  series: DailySeries;
  timeZone: string;
}

/** One bar for each hour of a day, with the peak highlighted. */
export function HourlyChart({ series, timeZone }: HourlyChartProps) {
  const { t } = useTranslation('matchday');
  const { colors } = useTheme();
  const { formatDate, formatNumber, formatTime } = useFormat();
  const [width, setWidth] = useState(0);
  const { hours, peak } = series;
  const barPitch = (width + BAR_GAP) / hours.length;
  const axisHours = [
    hours[0],
    hours[Math.floor(hours.length / 2)],
    hours.at(-1),
  ];
  const summary = t('overview.chartSummary', {
    date: formatDate(series.time, timeZone),
    counts: hours
      .filter(({ count }) => count > 0)
      .map(
        ({ time, count }) =>
          `${formatTime(time, timeZone)}: ${formatNumber(count)}`,
      )
      .join('; '),
  });

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        {hours.map(({ time, count }, index) => {
          const height = Math.max(
            MIN_BAR_HEIGHT,
            (count / peak.count) * CHART_HEIGHT,
          );
          return (
            <Rect
              key={time}
              x={index * barPitch}
              y={CHART_HEIGHT - height}
              width={Math.max(0, barPitch - BAR_GAP)}
              height={height}
              rx={Math.min(4, height / 2)}
              fill={count > 0 ? colors.accent : colors.border}
              fillOpacity={count > 0 && count < peak.count ? 0.55 : 1}
            />
          );
        })}
      </Svg>
      <View style={styles.axis}>
        {axisHours.map(
          hour =>
            hour && (
              <Text
                key={hour.time}
                variant="caption"
                color="textSecondary"
                maxFontSizeMultiplier={1.5}
                tabular
              >
                {formatTime(hour.time, timeZone)}
              </Text>
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
