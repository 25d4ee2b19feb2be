import Clipboard from '@react-native-clipboard/clipboard';
import type { ClipboardService } from '../device';

export const clipboard: ClipboardService = {
  writeText: text => Clipboard.setString(text),
  readText: () => Clipboard.getString(),
};
