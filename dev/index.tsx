import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { App } from '@/App';

import { flushBrowserDatabase } from './preview/browserDatabase';
import { browserServices } from './preview/browserServices';
import { loadDemo } from './preview/loadDemo';
import { PreviewFrame } from './preview/PreviewFrame';

const direction = browserServices.layoutDirection.current;

/** I18nManager does nothing in a browser, where the `dir` attribute mirrors the layout. */
function PreviewApp(): ReactNode {
  return (
    <View {...{ dir: direction }} style={{ flex: 1 }}>
      <App services={browserServices} />
    </View>
  );
}

const parameters = new URLSearchParams(location.search);
if (location.pathname === '/preview') {
  registerRootComponent(PreviewFrame);
} else if (parameters.has('demo')) {
  loadDemo(parameters).catch((error: Error) => (document.body.textContent = error.message));
} else {
  // Hides inactive tabs, as a phone does by default.
  enableScreens();
  // A phone's text fields grow with their text and have no focus ring.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>textarea { field-sizing: content } textarea, input { outline: none }</style>',
  );
  document.documentElement.dir = direction;
  window.addEventListener('pagehide', () => void flushBrowserDatabase());
  registerRootComponent(PreviewApp);
}
