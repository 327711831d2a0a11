import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import {copyText, shareText} from './sharing';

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
