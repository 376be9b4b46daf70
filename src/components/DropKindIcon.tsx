import { StyleSheet, View } from 'react-native';
import type { DropKind } from '../api/types';
import {
  applyOpacity,
  dropKindColors,
  fixedColors,
  useTheme,
} from '../libs/theme';
import { Icon, type IconName } from './Icon';

const dropKindIcons: Record<DropKind, IconName> = {
  collectible: 'diamond',
  quiz: 'help',
  showcase: 'cube',
  moment: 'camera',
};

interface DropKindIconProps {
  kind: DropKind;
  size?: number;
  tint?: string;
}

/** The glyph of a drop kind, in that kind's color by default. */
export function DropKindIcon({
  kind,
  size,
  tint = dropKindColors[kind],
}: DropKindIconProps) {
  return <Icon name={dropKindIcons[kind]} size={size} tint={tint} />;
}

/** The glyph of a drop kind on a rounded tile, solid in the light theme for contrast in sunlight. */
export function DropKindTile({
  kind,
  size = 56,
}: Omit<DropKindIconProps, 'tint'>) {
  const isLight = useTheme().name === 'light';
  const color = dropKindColors[kind];

  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: isLight ? color : applyOpacity(color, 0.18),
        },
      ]}
    >
      <DropKindIcon
        kind={kind}
        size={size / 2}
        tint={isLight ? fixedColors.charcoal : color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
