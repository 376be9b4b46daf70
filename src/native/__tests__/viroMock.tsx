import { useState, type ComponentType } from 'react';
import { Platform, View } from 'react-native';
import { createViewMock } from './createViewMock';

/** Android rejects with this value unless it is `SUPPORTED`; iOS always resolves. */
export const getArAvailability = jest.fn<string, []>();

beforeEach(() => {
  getArAvailability.mockReset().mockReturnValue('SUPPORTED');
});

export async function isARSupportedOnDevice() {
  const availability = getArAvailability();
  if (Platform.OS === 'android' && availability !== 'SUPPORTED') {
    throw new Error(availability);
  }
  return { isARSupported: availability === 'SUPPORTED' };
}

/** Like the real navigators, it reads `initialScene` once and forwards no props. */
function createNavigatorMock(testID: string) {
  return function NavigatorMock(props: {
    initialScene: { scene: ComponentType };
  }) {
    const [{ scene: Scene }] = useState(props.initialScene);
    return (
      <View {...props} testID={testID}>
        <Scene />
      </View>
    );
  };
}

export const ViroTrackingStateConstants = {
  TRACKING_UNAVAILABLE: 1,
  TRACKING_LIMITED: 2,
  TRACKING_NORMAL: 3,
};
export const ViroAnimations = { registerAnimations: jest.fn() };
export const ViroARSceneNavigator = createNavigatorMock('ViroARSceneNavigator');
export const Viro3DSceneNavigator = createNavigatorMock('Viro3DSceneNavigator');
export const Viro3DObject = createViewMock('Viro3DObject');
export const ViroAmbientLight = createViewMock('ViroAmbientLight');
export const ViroARScene = createViewMock('ViroARScene');
export const ViroCamera = createViewMock('ViroCamera');
export const ViroDirectionalLight = createViewMock('ViroDirectionalLight');
export const ViroLightingEnvironment = createViewMock(
  'ViroLightingEnvironment',
);
export const ViroNode = createViewMock('ViroNode');
export const ViroScene = createViewMock('ViroScene');
export const ViroSkyBox = createViewMock('ViroSkyBox');
