import './__tests__/mockNativeLibraries';
import { render, screen } from '@testing-library/react-native';
import { createNativeServices } from './createNativeServices';
import { MAP_CENTER } from './__tests__/mapFixtures';
import { setBuildVariables } from './__tests__/platform';

it('mounts no native map without a Maps key, which would crash', () => {
  setBuildVariables({});
  const { config, views } = createNativeServices();

  render(
    <views.MapView
      initialArea={{ center: MAP_CENTER, radiusM: 100 }}
      colorScheme="dark"
      accessibilityLabel="Map"
    />,
  );

  expect(config.hasMapsKey).toBe(false);
  expect(screen.toJSON()).toBeNull();
});

it('removes trailing slashes from the configured URLs', () => {
  setBuildVariables({
    API_URL: 'https://api.perambo.test/',
    PUBLIC_URL: 'https://perambo.test/',
  });

  expect(createNativeServices().config).toMatchObject({
    apiUrl: 'https://api.perambo.test',
    publicUrl: 'https://perambo.test',
  });
});
