import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { LayoutDirection } from '@/platform/PlatformServices';

export const layoutDirection: LayoutDirection = {
  current: I18nManager.isRTL ? 'rtl' : 'ltr',

  setForNextLaunch(direction) {
    // Without allowRTL(false), a device set to Arabic would mirror a left-to-right interface language.
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },

  reloadApp: () => reloadAppAsync('The layout direction changed'),
};
