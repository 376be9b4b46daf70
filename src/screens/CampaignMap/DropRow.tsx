import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Drop } from '../../api/types';
import { Badge, Card, CoinAmount, DropKindTile, Text } from '../../components';
import type { Coordinates } from '../../libs/geo/coordinates';
import { spacing, useTheme } from '../../libs/theme';
import { getPinState, type DropStatus } from './dropStatus';
import { useCourse } from './useCourse';

interface DropRowProps {
  drop: Drop;
  status: DropStatus;
  position: Coordinates | null;
  onPress(): void;
}

export function DropRow({ drop, status, position, onPress }: DropRowProps) {
  const { t } = useTranslation(['map', 'common']);
  const { colors } = useTheme();
  const course = useCourse(position, drop);
  const state = getPinState(status);
  const kind = t(`common:dropKind.${drop.kind}`);
  const courseText = course && t('course', course);
  const label = [
    t(`pin.${state}`, { title: drop.title, kind }),
    courseText,
    state !== 'done' && t('common:coins', { count: drop.coins }),
  ];

  return (
    <Card
      aria-label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[
        styles.row,
        { borderColor: state === 'inRange' ? colors.accent : colors.surface },
      ]}
    >
      <DropKindTile kind={drop.kind} size={48} />
      <View style={styles.labels}>
        <Text
          variant="bodyStrong"
          color={state === 'done' ? 'textSecondary' : 'text'}
          numberOfLines={2}
        >
          {drop.title}
        </Text>
        <Text variant="footnote" color="textSecondary" tabular>
          {courseText ?? kind}
        </Text>
      </View>
      <View style={styles.trailing}>
        {state !== 'done' && (
          <CoinAmount amount={drop.coins} size="small" signed />
        )}
        {state === 'inRange' && (
          <Badge tone="accent" label={t('badge.inRange')} />
        )}
        {status === 'done' && (
          <Badge tone="success" icon="checkmark" label={t('badge.done')} />
        )}
        {status === 'queued' && (
          <Badge icon="cloud-upload" label={t('badge.queued')} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 2,
  },
  labels: { flex: 1, gap: 2 },
  trailing: { maxWidth: '40%', alignItems: 'flex-end', gap: spacing.xs },
});
