import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Drop } from '../../api/types';
import { Card, Icon, Text } from '../../components';
import { radii, sizes, spacing, useTheme } from '../../libs/theme';
import { useCourse } from './useCourse';
import type { Hunt } from './useHunt';
import { useStartDrop } from './useStartDrop';

interface NextDropCardProps {
  hunt: Hunt;
  drop: Drop;
  /** Not called while the drop is in range: the card then starts it. */
  onSelect(): void;
}

/** Answers "where next?". North is always up on the map, so the arrow needs no compass. */
export function NextDropCard({ hunt, drop, onSelect }: NextDropCardProps) {
  const { t } = useTranslation(['map', 'common']);
  const { colors } = useTheme();
  const course = useCourse(hunt.location.fix, drop);
  const startDrop = useStartDrop(hunt, drop);
  if (!course) {
    return null;
  }
  const isInRange = hunt.getStatus(drop) === 'inRange';
  const caption = t(isInRange ? 'next.inRange' : 'next.nearest', {
    kind: t(`common:dropKind.${drop.kind}`),
  });
  const discStyle = isInRange
    ? { backgroundColor: colors.accent }
    : {
        backgroundColor: colors.inverse,
        transform: [{ rotate: `${course.bearingDegrees}deg` }],
      };

  return (
    <Card
      floating
      aria-label={t('next.label', { caption, title: drop.title, ...course })}
      onPress={isInRange ? startDrop : onSelect}
      style={styles.card}
    >
      <View style={[styles.disc, discStyle]}>
        {isInRange ? (
          <Icon name="play" size={24} color="onAccent" />
        ) : (
          <Icon name="arrow-up" size={26} color="onInverse" />
        )}
      </View>
      <View style={styles.labels}>
        <Text
          variant="footnote"
          color={isInRange ? 'accentText' : 'textSecondary'}
          numberOfLines={2}
        >
          {caption}
        </Text>
        <Text variant="bodyStrong" numberOfLines={2}>
          {drop.title}
        </Text>
      </View>
      <View>
        <Text
          variant="heading"
          align="right"
          tabular
          maxFontSizeMultiplier={1.4}
        >
          {course.distance}
        </Text>
        <Text
          variant="footnote"
          color="textSecondary"
          align="right"
          maxFontSizeMultiplier={1.4}
        >
          {course.direction}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  disc: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  labels: { flex: 1 },
});
