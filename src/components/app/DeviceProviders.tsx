import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { LayoutDirectionProvider } from '@/hooks/useLayoutDirection';
import type { PlatformServices } from '@/platform/PlatformServices';

/** The providers that need nothing from the database. */
export function DeviceProviders({
  platform,
  children,
}: {
  platform: PlatformServices;
  children: ReactNode;
}): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <LayoutDirectionProvider direction={platform.layoutDirection.current}>
        {children}
      </LayoutDirectionProvider>
    </SafeAreaProvider>
  );
}
