import Clipboard from '@react-native-clipboard/clipboard';
import {Base64} from 'js-base64';
import {Platform} from 'react-native';
import Share from 'react-native-share';

export async function shareText(message: string): Promise<void> {
  await Share.open({message, failOnCancel: false});
}

export async function shareCsvFile(
  baseName: string,
  csv: string,
): Promise<void> {
  // An HTTP client may have removed the byte order mark, by which Excel detects UTF-8.
  const content = csv.replace(/^\uFEFF?/, '\uFEFF');
  await Share.open({
    url: `data:text/csv;base64,${Base64.encode(content)}`,
    type: 'text/csv',
    // Android appends the extension of `type`.
    filename: Platform.OS === 'android' ? baseName : `${baseName}.csv`,
    useInternalStorage: true,
    failOnCancel: false,
  });
}

export function copyText(text: string): void {
  Clipboard.setString(text);
}
