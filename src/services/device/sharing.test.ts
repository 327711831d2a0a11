import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import {copyText, shareCsvFile, shareText} from './sharing';

jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

test('opens a share sheet that can be dismissed without an error', async () => {
  await shareText('ABCD2345');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'ABCD2345',
    failOnCancel: false,
  });
});

test('copies text to the clipboard', () => {
  copyText('ABCD2345');

  expect(Clipboard.setString).toHaveBeenCalledWith('ABCD2345');
});

test('shares a CSV file as UTF-8 with one byte order mark', async () => {
  await shareCsvFile('potli-2027-03', '\uFEFF₹');

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      url: 'data:text/csv;base64,77u/4oK5',
      filename: 'potli-2027-03.csv',
    }),
  );
});
