import 'intl-pluralrules';
import './global.css';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createDeviceServices} from './src/services/device/createDeviceServices';
import {startBackgroundRefresh} from './src/state/systemAlerts';

const services = createDeviceServices();
startBackgroundRefresh(services);
const PhoneApp = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => PhoneApp);
