import Clipboard from '@react-native-clipboard/clipboard';

export const readClipboardText = (): Promise<string> => Clipboard.getString();

export const writeClipboardText = async (text: string): Promise<void> =>
  Clipboard.setString(text);
