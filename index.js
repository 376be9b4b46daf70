import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/native/createNativeServices';

const services = createNativeServices();

AppRegistry.registerComponent(name, () => () => <App services={services} />);
