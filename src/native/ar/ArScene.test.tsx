import '../__tests__/mockNativeLibraries';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { fixedColors } from '../../libs/theme';
import type { ArSceneProps } from '../../services/ar.service';
import { advanceTimers } from '../../__tests__/advanceTimers';
import { ViroTrackingStateConstants } from '../__tests__/viroMock';
import { TEARDOWN_DELAY_MS } from '../useExclusiveSession';
import { ArScene } from './ArScene';
import { ModelViewer } from './ModelViewer';

const { TRACKING_LIMITED, TRACKING_NORMAL, TRACKING_UNAVAILABLE } =
  ViroTrackingStateConstants;
const COIN = { type: 'bundled', name: 'coin' } as const;

function buildScene(props: Partial<ArSceneProps> = {}) {
  return <ArScene model={COIN} modelSizeM={0.5} {...props} />;
}

function emitTracking(state: number) {
  fireEvent(screen.getByTestId('ViroARScene'), 'trackingUpdated', state);
}

function emitModelEvent(name: string, nativeEvent = {}) {
  fireEvent(screen.getByTestId('Viro3DObject'), name, { nativeEvent });
}

function renderTrackedScene(props: Partial<ArSceneProps> = {}) {
  render(buildScene(props));
  emitTracking(TRACKING_NORMAL);
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => advanceTimers(TEARDOWN_DELAY_MS));

it('uses no hosted anchor service', () => {
  render(buildScene());

  expect(screen.getByTestId('ViroARSceneNavigator')).toHaveProp(
    'provider',
    'none',
  );
});

it('mounts no model before tracking is normal', () => {
  render(buildScene());

  emitTracking(TRACKING_LIMITED);

  expect(screen.queryByTestId('Viro3DObject')).toBeNull();
});

it('keeps the model when tracking alternates afterwards', async () => {
  const onTrackingStateChange = jest.fn();
  renderTrackedScene({ onTrackingStateChange });

  [TRACKING_UNAVAILABLE, TRACKING_NORMAL, TRACKING_UNAVAILABLE].forEach(
    emitTracking,
  );
  await advanceTimers(60_000);

  expect(screen.getByTestId('Viro3DObject')).toBeOnTheScreen();
  expect(onTrackingStateChange.mock.calls).toEqual([
    ['initializing'],
    ['tracking'],
  ]);
});

it('fails when no tracking event arrives, as after a declined ARCore install', async () => {
  const onTrackingStateChange = jest.fn();
  render(buildScene({ onTrackingStateChange }));

  await advanceTimers(15_000);

  expect(onTrackingStateChange).toHaveBeenLastCalledWith('failed');
});

it('scales and centers a downloaded model', () => {
  renderTrackedScene({
    model: {
      type: 'file',
      uri: 'file:///cache/models/a.glb',
      boundingBoxSize: [100, 50, 50],
      boundingBoxCenter: [100, 200, 400],
    },
  });

  expect(screen.getByTestId('Viro3DObject').props).toMatchObject({
    type: 'GLB',
    source: { uri: 'file:///cache/models/a.glb' },
    scale: [0.005, 0.005, 0.005],
    position: [-0.5, -1, -2],
  });
});

it('gives metallic materials an environment to reflect', () => {
  render(buildScene());

  expect(screen.getByTestId('ViroLightingEnvironment')).toBeOnTheScreen();
});

it('reports the model as visible only while loaded and in view', () => {
  const onModelVisibilityChange = jest.fn();
  renderTrackedScene({ onModelVisibilityChange });
  expect(onModelVisibilityChange).not.toHaveBeenCalled();

  emitModelEvent('loadEnd');
  fireEvent(screen.getByTestId('ViroARScene'), 'cameraTransformUpdate', {
    position: [0, 0, 0],
    forward: [0, 0, 1],
  });

  expect(onModelVisibilityChange.mock.calls).toEqual([[true], [false]]);
});

it('reports a model that failed to load as an error alone', () => {
  const callbacks = { onModelLoad: jest.fn(), onModelError: jest.fn() };
  renderTrackedScene(callbacks);

  emitModelEvent('error', { error: 'Failed to load model' });
  emitModelEvent('loadEnd', { success: false });

  expect(callbacks.onModelError).toHaveBeenCalledWith(expect.any(Error));
  expect(callbacks.onModelLoad).not.toHaveBeenCalled();
});

it('passes new props to the scene that the navigator mounted', () => {
  const onModelPress = jest.fn();
  renderTrackedScene();

  screen.rerender(buildScene({ onModelPress }));
  emitModelEvent('click');

  expect(onModelPress).toHaveBeenCalledTimes(1);
});

it('starts the next navigator only after the previous one is torn down', async () => {
  render(buildScene()).unmount();

  render(<ModelViewer model={COIN} />);
  expect(screen.queryByTestId('Viro3DSceneNavigator')).toBeNull();

  await advanceTimers(TEARDOWN_DELAY_MS);
  expect(screen.getByTestId('Viro3DSceneNavigator')).toBeOnTheScreen();
});

it('paints the viewer’s opaque background in the backdrop’s color', async () => {
  render(<ModelViewer model={COIN} />);
  await advanceTimers(TEARDOWN_DELAY_MS);

  expect(screen.getByTestId('ViroSkyBox')).toHaveProp(
    'color',
    fixedColors.charcoal,
  );
});
