import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { BACKDROP_URI } from './backdrop';
import './scene.css';

interface SceneProps extends PropsWithChildren {
  testID: string;
  hasBackdrop: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Scene({ testID, hasBackdrop, style, children }: SceneProps) {
  return (
    <View testID={testID} style={[styles.scene, style]}>
      {hasBackdrop && (
        <img className="scene-backdrop" src={BACKDROP_URI} alt="" />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
