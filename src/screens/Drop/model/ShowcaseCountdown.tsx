import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text } from '../../../components';
import { spacing } from '../../../libs/theme';
import { useIsAppActive } from '../../../services/useIsAppActive';
import { useIsFocused } from '@react-navigation/native';

const VIEWING_DURATION_MS = 10_000;
const TICK_MS = 250;

interface ShowcaseCountdownProps {
  isModelVisible: boolean;
  onFinish(): void;
}

/** Counts timer ticks rather than clock time, so that time spent suspended adds nothing. */
export function ShowcaseCountdown({
  isModelVisible,
  onFinish,
}: ShowcaseCountdownProps) {
  const { t } = useTranslation('drop');
  const isAppActive = useIsAppActive();
  const isFocused = useIsFocused();
  const [viewedMs, setViewedMs] = useState(0);
  const isFinished = viewedMs >= VIEWING_DURATION_MS;
  const isCounting = isModelVisible && isAppActive && isFocused && !isFinished;
  const remainingText = t('showcase.remaining', {
    seconds: Math.max(0, Math.ceil((VIEWING_DURATION_MS - viewedMs) / 1000)),
  });

  useEffect(() => {
    if (isCounting) {
      const timer = setInterval(
        () => setViewedMs(current => current + TICK_MS),
        TICK_MS,
      );
      return () => clearInterval(timer);
    }
  }, [isCounting]);

  const reportFinish = useEffectEvent(onFinish);
  useEffect(() => {
    if (isFinished) {
      reportFinish();
    }
  }, [isFinished]);

  return (
    <View style={styles.row}>
      <ProgressBar
        value={viewedMs}
        max={VIEWING_DURATION_MS}
        height={12}
        label={t('showcase.label')}
        valueText={remainingText}
        style={styles.bar}
      />
      <Text
        aria-hidden
        variant="title"
        color={isCounting ? 'text' : 'textSecondary'}
        align="right"
        tabular
        style={styles.seconds}
      >
        {remainingText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
  seconds: { minWidth: 60 },
});
