import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSetDropActiveMutation } from '../../api/organizerDrops';
import type { Drop } from '../../api/types';
import {
  Badge,
  Card,
  DropKindTile,
  IconButton,
  Text,
  Touchable,
  useErrorToast,
} from '../../components';
import { spacing } from '../../libs/theme';

function PauseButton({ drop }: { drop: Drop }) {
  const { t } = useTranslation('organizer');
  const showErrorToast = useErrorToast();
  const { mutate, isPending } = useSetDropActiveMutation(drop);

  return (
    <IconButton
      icon={drop.active ? 'pause-circle-outline' : 'play-circle'}
      color={drop.active ? 'textSecondary' : 'accentText'}
      label={t(drop.active ? 'drops.pause' : 'drops.resume', {
        title: drop.title,
      })}
      disabled={isPending}
      onPress={() =>
        mutate(!drop.active, {
          onError: showErrorToast,
        })
      }
      style={styles.pauseButton}
    />
  );
}

interface DropRowProps {
  drop: Drop;
  isPausable: boolean;
  onPress(drop: Drop): void;
}

export const DropRow = memo(({ drop, isPausable, onPress }: DropRowProps) => {
  const { t } = useTranslation(['organizer', 'common']);
  const lacksQuestions = drop.kind === 'quiz' && drop.questions.length === 0;
  const facts = [
    t(`common:dropKind.${drop.kind}`),
    t('common:coins', { count: drop.coins }),
    drop.completionCount && t('drops.found', { total: drop.completionCount }),
  ];

  return (
    <Card padded={false} style={styles.row}>
      <Touchable onPress={() => onPress(drop)} style={styles.summary}>
        <View style={!drop.active && styles.paused}>
          <DropKindTile kind={drop.kind} size={44} />
        </View>
        <View style={styles.labels}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {drop.title}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {facts.filter(Boolean).join(' · ')}
          </Text>
          {!drop.active && (
            <Badge
              tone="accent"
              label={t(
                lacksQuestions ? 'drops.needsQuestions' : 'drops.paused',
              )}
            />
          )}
        </View>
      </Touchable>
      {isPausable && !lacksQuestions && <PauseButton drop={drop} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  labels: { flex: 1, gap: 2 },
  paused: { opacity: 0.4 },
  pauseButton: { marginRight: spacing.sm },
});
