import Clipboard from '@react-native-clipboard/clipboard';
import type { ClipboardService } from '../clipboard';

export const nativeClipboard: ClipboardService = {
  getText: () => Clipboard.getString(),
  setText: text => Clipboard.setString(text),
};
