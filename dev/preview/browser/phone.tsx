import {createRoot} from 'react-dom/client';
import App from '../../../App';
import type {DeviceServices} from '../../../src/services/deviceServices';
import {requireValue} from '../../../src/utils/requireValue';
import {FakeDevice} from '../../device/FakeDevice';
import {createFaultyXhr} from './faultyNetwork';
import {getPhoneKey, isSwitchOn} from './phoneStorage';

const phoneName = new URLSearchParams(location.search).get('name') ?? 'parent';

const device = new FakeDevice(
  new Map(
    JSON.parse(localStorage.getItem(getPhoneKey(phoneName, 'items')) ?? '[]'),
  ),
);
device.onItemsChange = () =>
  localStorage.setItem(
    getPhoneKey(phoneName, 'items'),
    JSON.stringify([...device.items]),
  );

// The control page's offline switch reaches the phone through localStorage.
const syncConnection = (): void =>
  device.setConnected(!isSwitchOn(phoneName, 'isOffline'));
window.addEventListener('storage', syncConnection);
syncConnection();

window.XMLHttpRequest = createFaultyXhr(phoneName);

const alertsKey = getPhoneKey(phoneName, 'alerts');
Object.assign(device, JSON.parse(localStorage.getItem(alertsKey) ?? '{}'));
device.onAlertsChange = () => {
  const {hasPermission, alerts, reminders} = device;
  localStorage.setItem(
    alertsKey,
    JSON.stringify({hasPermission, alerts, reminders}),
  );
};
window.addEventListener('storage', ({key, newValue}) => {
  if (key === getPhoneKey(phoneName, 'pressedAlertId') && newValue) {
    localStorage.removeItem(key);
    device.pressAlert(newValue);
  }
});

const services: DeviceServices = {
  ...device.createServices(location.origin),
  copyText: text => void navigator.clipboard.writeText(text),
  shareText: text => navigator.clipboard.writeText(text),
  reportError: error => console.error(error),
};

createRoot(requireValue(document.getElementById('root'), '#root')).render(
  <App services={services} />,
);
