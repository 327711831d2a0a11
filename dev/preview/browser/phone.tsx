import {DEFAULT_LOCALE, localeSchema} from '@potli/common';
import {createRoot} from 'react-dom/client';
import App from '../../../App';
import type {DeviceServices} from '../../../src/services/deviceServices';
import {startBackgroundRefresh} from '../../../src/state/systemAlerts';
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
device.locale = localeSchema
  .catch(DEFAULT_LOCALE)
  .parse(navigator.language.slice(0, 2));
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
    localStorage.removeItem(getPhoneKey(phoneName, 'isClosed'));
    renderApp();
    device.pressAlert(newValue);
  }
});

const services: DeviceServices = {
  ...device.createServices(location.origin),
  copyText: text => void navigator.clipboard.writeText(text),
  shareText: text => navigator.clipboard.writeText(text),
  async shareCsvFile(baseName, csv) {
    Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(new Blob(['\uFEFF', csv])),
      download: `${baseName}.csv`,
    }).click();
  },
  reportError: error => console.error(error),
};

const root = createRoot(requireValue(document.getElementById('root'), '#root'));
const appElement = <App services={services} />;

function renderApp(): void {
  root.render(isSwitchOn(phoneName, 'isClosed') ? null : appElement);
}

window.addEventListener('storage', renderApp);
renderApp();

startBackgroundRefresh(services);
setInterval(
  () => isSwitchOn(phoneName, 'isClosed') && device.runBackgroundTask?.(),
  2_000,
);
