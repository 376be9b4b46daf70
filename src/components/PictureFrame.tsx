import { useState, type ReactNode } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface PictureFrameProps {
  uri?: string | null;
  fallback: ReactNode;
  /** The accessible name; without one the picture is decorative. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Draws `fallback` until the image at `uri` has loaded, so a slow or failed request leaves no gap. */
export function PictureFrame({
  uri,
  fallback,
  label,
  style,
  children,
}: PictureFrameProps) {
  const [loadedUri, setLoadedUri] = useState<string>();

  return (
    <View style={[styles.frame, style]}>
      <View
        accessible={Boolean(label)}
        role="img"
        aria-label={label}
        aria-hidden={!label}
        style={StyleSheet.absoluteFill}
      >
        {(!uri || uri !== loadedUri) && fallback}
        {uri ? (
          <Image
            accessibilityIgnoresInvertColors
            source={{ uri }}
            onLoad={() => setLoadedUri(uri)}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
