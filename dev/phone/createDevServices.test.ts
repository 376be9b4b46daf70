import { createFakeDevice } from '../fakes/createFakeDevice';
import { createFakeServices } from '../fakes/createFakeServices';
import { createDevServices } from './createDevServices';

const GPS_POSITION = { lat: 1, lng: 1 };
const SIMULATED_POSITION = { lat: 2, lng: 2 };

function createServices({ apiUrl = '', metroHost = 'localhost' } = {}) {
  const phone = createFakeDevice({ position: GPS_POSITION });
  const simulatedDevice = createFakeDevice({ position: null });
  const phoneServices = createFakeServices(phone);
  const services = createDevServices(
    {
      ...phoneServices,
      config: { ...phoneServices.config, apiUrl, publicUrl: '' },
    },
    simulatedDevice,
    `http://${metroHost}:8081/dev/index.bundle?platform=ios`,
  );
  return { ...services, phone, simulatedDevice };
}

it.each([
  ['192.168.1.20', 'http://192.168.1.20:8080'],
  ['localhost', 'http://127.0.0.1:8080'],
  ['10.0.2.2', 'http://127.0.0.1:8080'],
])('reaches the API for Metro on %s at %s', (metroHost, expectedUrl) => {
  expect(createServices({ metroHost }).config).toMatchObject({
    apiUrl: expectedUrl,
    publicUrl: expectedUrl,
  });
});

it('keeps a configured API URL', () => {
  const apiUrl = 'https://staging.perambo.test';

  expect(createServices({ apiUrl }).config.apiUrl).toBe(apiUrl);
});

it('replaces the GPS only while a position is simulated', () => {
  const { location, phone, simulatedDevice } = createServices();
  const listener = { onFix: jest.fn(), onFailure: jest.fn() };
  const unsubscribe = location.watchPosition(listener);

  simulatedDevice.update({ position: SIMULATED_POSITION });
  phone.update({ accuracyM: 20 });
  simulatedDevice.update({ position: null });
  phone.update({ accuracyM: 30 });
  unsubscribe();

  expect(listener.onFix.mock.calls.map(([fix]) => fix.lat)).toEqual([1, 2, 1]);
  expect(listener.onFailure).not.toHaveBeenCalled();
});
