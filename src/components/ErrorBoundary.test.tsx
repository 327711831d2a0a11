import {render} from '@testing-library/react-native';
import {FakeDevice} from '../../dev/device/FakeDevice';
import {expectText, pressButton} from '../../dev/testing/app/userActions';
import App from '../../App';

const error = new Error('storage is unavailable');

function launchWithFailingStorage() {
  const device = new FakeDevice();
  const services = device.createServices('');
  jest.spyOn(services.storage, 'getAllItems').mockRejectedValueOnce(error);
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  render(<App services={services} />);
  return device;
}

test('shows a message and reports the error', async () => {
  const device = launchWithFailingStorage();

  await expectText('Something went wrong');
  expect(device.reportedErrors).toEqual([error]);
});

test('starts the app again on retry', async () => {
  launchWithFailingStorage();

  await pressButton('Try again');

  await expectText('Get started');
});
