import {createRoot} from 'react-dom/client';
import App from '../../../App';
import type {DeviceServices} from '../../../src/services/deviceServices';
import {requireValue} from '../../../src/utils/requireValue';
import {FakeDevice} from '../../device/FakeDevice';
import {getItemsKey, isPhoneOffline} from './phoneStorage';

const phoneName = new URLSearchParams(location.search).get('name') ?? 'parent';

const device = new FakeDevice(
  new Map(JSON.parse(localStorage.getItem(getItemsKey(phoneName)) ?? '[]')),
);
device.onItemsChange = () =>
  localStorage.setItem(
    getItemsKey(phoneName),
    JSON.stringify([...device.items]),
  );

// The control page's offline switch reaches the phone through localStorage.
const syncConnection = (): void =>
  device.setConnected(!isPhoneOffline(phoneName));
window.addEventListener('storage', syncConnection);
syncConnection();

/** Fails every request of an offline phone, as a real network would. */
window.XMLHttpRequest = class extends XMLHttpRequest {
  override send(body?: XMLHttpRequestBodyInit | null): void {
    if (isPhoneOffline(phoneName)) {
      setTimeout(() => this.dispatchEvent(new ProgressEvent('error')), 0);
    } else {
      super.send(body);
    }
  }
};

const services: DeviceServices = {
  ...device.createServices(location.origin),
  copyText: text => void navigator.clipboard.writeText(text),
  shareText: text => navigator.clipboard.writeText(text),
  reportError: error => console.error(error),
};

createRoot(requireValue(document.getElementById('root'), '#root')).render(
  <App services={services} />,
);
