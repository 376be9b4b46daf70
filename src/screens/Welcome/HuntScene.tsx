import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import type { DropKind } from '../../api/types';
import { DropKindIcon } from '../../components';
import {
  applyOpacity,
  dropKindColors,
  fixedColors,
  radii,
  shadows,
} from '../../libs/theme';

const RANGE_SIZE = 148;
const ENTRANCE_STAGGER_MS = 120;

const DISTANT_DROPS: { kind: DropKind; position: ViewStyle }[] = [
  { kind: 'quiz', position: { left: '10%', top: '20%' } },
  { kind: 'showcase', position: { right: '7%', top: '10%' } },
  { kind: 'moment', position: { right: '10%', bottom: '20%' } },
];

/** A player in range of a collectible, with the other drop kinds around. */
export function HuntScene() {
  return (
    <View aria-hidden style={styles.scene}>
      {DISTANT_DROPS.map(({ kind, position }, index) => (
        <Animated.View
          key={kind}
          entering={ZoomIn.delay((index + 1) * ENTRANCE_STAGGER_MS)}
          style={[styles.disc, position, { borderColor: dropKindColors[kind] }]}
        >
          <DropKindIcon kind={kind} size={20} />
        </Animated.View>
      ))}
      <View style={styles.range}>
        <View style={styles.pinTip} />
        <View style={styles.pin}>
          <DropKindIcon
            kind="collectible"
            size={28}
            tint={fixedColors.charcoal}
          />
        </View>
        <View style={styles.playerHalo}>
          <View style={styles.player} />
        </View>
      </View>
    </View>
  );
}

const circle = {
  position: 'absolute',
  alignItems: 'center',
  justifyContent: 'center',
  aspectRatio: 1,
  borderRadius: radii.full,
} as const;

const styles = StyleSheet.create({
  scene: {
    flexGrow: 1,
    minHeight: RANGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    ...circle,
    width: 42,
    borderWidth: 2,
    backgroundColor: fixedColors.charcoal,
  },
  range: {
    ...circle,
    width: RANGE_SIZE,
    borderWidth: 1,
    borderColor: dropKindColors.collectible,
    backgroundColor: applyOpacity(dropKindColors.collectible, 0.18),
  },
  pin: {
    ...circle,
    ...shadows.floating,
    top: 8,
    width: 58,
    borderWidth: 3,
    borderColor: fixedColors.white,
    backgroundColor: dropKindColors.collectible,
  },
  pinTip: {
    position: 'absolute',
    top: 52,
    width: 20,
    height: 20,
    borderRadius: 3,
    backgroundColor: fixedColors.white,
    transform: [{ rotate: '45deg' }],
  },
  playerHalo: {
    ...circle,
    left: 10,
    bottom: 8,
    width: 52,
    backgroundColor: applyOpacity(fixedColors.userPosition, 0.24),
  },
  player: {
    ...circle,
    width: 20,
    borderWidth: 3,
    borderColor: fixedColors.white,
    backgroundColor: fixedColors.userPosition,
  },
});
