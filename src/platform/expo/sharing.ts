import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform, Share } from 'react-native';

import type { SharedFile, Sharing } from '@/platform/PlatformServices';

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedFile['mimeType'], string> = {
  'text/plain': 'public.plain-text',
  'application/json': 'public.json',
};

/** How long Android's share sheet may take to cover the app. */
export const SHARE_SHEET_TIMEOUT_MS = 3000;

/** Resolves at the next change of `AppState`, or after `timeoutMs` without one. */
function waitForAppStateChange(timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, timeoutMs);
    const subscription = AppState.addEventListener('change', stopWaiting);
    function stopWaiting(): void {
      clearTimeout(timer);
      subscription.remove();
      resolve();
    }
  });
}

export const sharing: Sharing = {
  async copyText(text) {
    await setStringAsync(text);
  },

  async shareText(text) {
    await Share.share({ message: text });
    // Android resolves before its sheet opens, so the app lock would take the sheet for leaving the app.
    // Without the timeout, a sheet that never covers the app would exempt the next departure from the lock.
    if (Platform.OS === 'android') await waitForAppStateChange(SHARE_SHEET_TIMEOUT_MS);
  },

  async shareFile({ name, mimeType, content }) {
    // On Android the receiving app may read the file after shareAsync resolves, so the next export deletes it.
    const directory = new Directory(Paths.cache, 'exports');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, name);
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
  },

  async pickFile() {
    // No type filter: storage providers often label a JSON file as text or as binary data.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};
