import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { App } from '@/App';

import { flushBrowserDatabase } from './preview/browserDatabase';
import { browserServices } from './preview/browserServices';
import { imitatePhone } from './preview/imitatePhone';
import { loadDemo } from './preview/loadDemo';
import { PreviewFrame } from './preview/PreviewFrame';
import { registerFonts } from './preview/registerFonts';

const direction = browserServices.layoutDirection.current;

/** I18nManager does nothing in a browser, where the `dir` attribute mirrors the layout. */
function PreviewApp(): ReactNode {
  return (
    <View {...{ dir: direction }} style={{ flex: 1 }}>
      <App services={browserServices} />
    </View>
  );
}

registerFonts(direction);
const parameters = new URLSearchParams(location.search);
if (location.pathname === '/preview') {
  registerRootComponent(PreviewFrame);
} else if (parameters.has('demo')) {
  loadDemo(parameters).catch((error: Error) => (document.body.textContent = error.message));
} else {
  imitatePhone();
  document.documentElement.dir = direction;
  window.addEventListener('pagehide', () => void flushBrowserDatabase());
  registerRootComponent(PreviewApp);
}
