import { type ReactNode, useEffect } from 'react';

import { BackgroundTasks } from '@/components/app/BackgroundTasks';
import { DailyPromptPrefetch } from '@/components/app/DailyPromptPrefetch';
import { DeviceProviders } from '@/components/app/DeviceProviders';
import { RecoveryBoundary } from '@/components/app/RecoveryBoundary';
import { AppLockGate } from '@/components/lock/AppLockGate';
import { ToastProvider } from '@/components/ToastProvider';
import { resolveLanguage } from '@/domain/language';
import { EditionDownloadsProvider } from '@/hooks/useEditionDownloads';
import { LocalizationProvider } from '@/hooks/useFormatters';
import { useInterfaceLanguage } from '@/hooks/useInterfaceLanguage';
import { PreferencesProvider, usePreferences } from '@/hooks/usePreferences';
import { ServicesProvider } from '@/hooks/useServices';
import { SyncProvider } from '@/hooks/useSync';
import { ThemeProvider } from '@/hooks/useTheme';
import { TodayProvider } from '@/hooks/useToday';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { PlatformServices } from '@/platform/PlatformServices';
import { RecoveryScreen } from '@/screens/RecoveryScreen';

interface AppProps {
  services: PlatformServices;
  /** Called when there is something to show in place of the splash screen. */
  onReady?: () => void;
}

/** The part of the app that uses the reader's own language and theme. */
function PersonalizedApp({ services, onReady }: AppProps): ReactNode {
  const { appearance } = usePreferences();
  const language = useInterfaceLanguage();
  const isReady = language !== null;

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  if (!isReady) return null;
  return (
    <LocalizationProvider platform={services} language={language}>
      <ThemeProvider preference={appearance.theme}>
        <TodayProvider>
          <ToastProvider>
            <EditionDownloadsProvider>
              <SyncProvider>
                <AppLockGate>
                  <RecoveryBoundary renderFallback={(retry) => <RecoveryScreen onRetry={retry} />}>
                    <BackgroundTasks />
                    <RootNavigator />
                  </RecoveryBoundary>
                </AppLockGate>
              </SyncProvider>
            </EditionDownloadsProvider>
          </ToastProvider>
        </TodayProvider>
      </ThemeProvider>
    </LocalizationProvider>
  );
}

export function App({ services, onReady }: AppProps): ReactNode {
  // The device's language is all that is known when the database fails to open.
  const renderRecovery = (retry: () => void): ReactNode => (
    <DeviceProviders platform={services}>
      <LocalizationProvider platform={services} language={resolveLanguage(services.getLanguageTags())}>
        <RecoveryScreen onShown={onReady} onRetry={retry} />
      </LocalizationProvider>
    </DeviceProviders>
  );
  // ServicesProvider comes first, so that the database opens on its own thread while the rest mounts.
  return (
    <RecoveryBoundary renderFallback={renderRecovery}>
      <ServicesProvider platform={services}>
        <DailyPromptPrefetch />
        <DeviceProviders platform={services}>
          <PreferencesProvider>
            <PersonalizedApp services={services} onReady={onReady} />
          </PreferencesProvider>
        </DeviceProviders>
      </ServicesProvider>
    </RecoveryBoundary>
  );
}
