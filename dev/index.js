import { AppRegistry, NativeModules } from 'react-native';
import { name } from '../app.json';
import { createNativeServices } from '../src/native/createNativeServices';
import { createFakeDevice } from './fakes/createFakeDevice';
import { createDevServices } from './phone/createDevServices';
import { DevApp } from './phone/DevApp';

const simulatedDevice = createFakeDevice({ position: null });
const services = createDevServices(
  createNativeServices(),
  simulatedDevice,
  NativeModules.SourceCode.getConstants().scriptURL,
);

function Root() {
  return <DevApp services={services} simulatedDevice={simulatedDevice} />;
}

AppRegistry.registerComponent(name, () => Root);
