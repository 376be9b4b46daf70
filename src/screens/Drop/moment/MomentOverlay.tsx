import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Logo, Text } from '../../../components';
import { buildStarPath } from '../../../components/artwork/shapes';
import {
  dropKindColors,
  fixedColors,
  radii,
  spacing,
  ThemeProvider,
} from '../../../libs/theme';
import type { DropContent } from '../dropSession';

/** Width over height of the picture, in the viewfinder and in the shared photo. */
export const PICTURE_ASPECT_RATIO = 4 / 5;

const STARS = [
  [286, 36, 22, fixedColors.coinRim],
  [256, 66, 9, fixedColors.white],
  [296, 82, 7, dropKindColors.moment],
  [34, 34, 12, fixedColors.white],
  [56, 54, 6, fixedColors.coinRim],
  [292, 330, 13, fixedColors.coinRim],
] as const;

function DefaultFrame({ title }: { title: string }) {
  return (
    <ThemeProvider name="dark">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 320 400"
        style={StyleSheet.absoluteFill}
      >
        <Rect
          x={12}
          y={12}
          width={296}
          height={376}
          rx={14}
          fill="none"
          stroke={fixedColors.white}
          strokeWidth={3}
        />
        {STARS.map(([x, y, radius, fill]) => (
          <Path key={x} d={buildStarPath(x, y, radius)} fill={fill} />
        ))}
      </Svg>
      <View style={styles.caption}>
        <Logo size={22} />
        <Text
          variant="bodyStrong"
          numberOfLines={2}
          allowFontScaling={false}
          style={styles.title}
        >
          {title}
        </Text>
      </View>
    </ThemeProvider>
  );
}

/** The organizer's overlay. The default frame stands in while it is absent, loading or unreachable. */
export function MomentOverlay({
  drop: { overlayUrl, title },
}: {
  drop: DropContent;
}) {
  const [isLoaded, setIsLoaded] = useState(false);

  return (
    <View aria-hidden style={styles.overlay}>
      {!isLoaded && <DefaultFrame title={title} />}
      {overlayUrl ? (
        <Image
          source={{ uri: overlayUrl }}
          resizeMode="contain"
          fadeDuration={0}
          onLoad={() => setIsLoaded(true)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  caption: {
    position: 'absolute',
    left: spacing.xl,
    bottom: spacing.xl,
    maxWidth: '72%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: fixedColors.scrim,
  },
  title: { flexShrink: 1 },
});
