import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  Text,
  useAnnouncement,
  type IconName,
} from '../../../components';
import { spacing } from '../../../libs/theme';
import type { SceneState } from './useModelScene';

const HINT_ICONS = {
  findingSurface: 'scan',
  outOfView: 'sync',
  collectible: 'hand-left',
  collectibleWithoutAr: 'hand-left',
  showcase: 'walk',
  showcaseWithoutAr: 'cube',
} satisfies Record<string, IconName>;

interface StageHintProps {
  kind: 'collectible' | 'showcase';
  scene: SceneState;
}

function selectHint({ kind, scene }: StageHintProps): keyof typeof HINT_ICONS {
  if (scene.mode !== 'ar') {
    return `${kind}WithoutAr`;
  }
  if (!scene.isModelPlaced) {
    return 'findingSurface';
  }
  return scene.isModelVisible ? kind : 'outOfView';
}

/** Tells the player what to do next. */
export function StageHint(props: StageHintProps) {
  const { t } = useTranslation('drop');
  const hint = selectHint(props);
  const title = t(`hint.${hint}.title`);
  useAnnouncement(title);

  return (
    <View style={styles.hint}>
      <Icon name={HINT_ICONS[hint]} size={28} color="accentText" />
      <View style={styles.labels}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="footnote" color="textSecondary">
          {t(`hint.${hint}.message`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
