import { requireNativeModule } from 'expo';

import type { WidgetStorage } from '@/platform/PlatformServices';

/** Implemented in modules/verse-widget. Both functions also refresh the placed widgets. */
interface VerseWidgetModule {
  writeSnapshot(json: string): Promise<void>;
  clearSnapshot(): Promise<void>;
}

export function createWidgetStorage(): WidgetStorage {
  const nativeModule = requireNativeModule<VerseWidgetModule>('VerseWidget');
  return {
    write: (snapshot) => nativeModule.writeSnapshot(JSON.stringify(snapshot)),
    clear: () => nativeModule.clearSnapshot(),
  };
}
