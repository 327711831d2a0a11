import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';

export async function shareText(message: string): Promise<void> {
  await Share.open({message, failOnCancel: false});
}

export function copyText(text: string): void {
  Clipboard.setString(text);
}
