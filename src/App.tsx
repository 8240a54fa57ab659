import { useFonts } from 'expo-font';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { BackgroundTasks } from '@/components/app/BackgroundTasks';
import { RecoveryBoundary } from '@/components/app/RecoveryBoundary';
import { AppLockGate } from '@/components/lock/AppLockGate';
import { ToastProvider } from '@/components/ToastProvider';
import { FONT_SOURCES } from '@/constants/fonts';
import { resolveLanguage } from '@/domain/language';
import { EditionDownloadsProvider } from '@/hooks/useEditionDownloads';
import { LocalizationProvider } from '@/hooks/useFormatters';
import { useInterfaceLanguage } from '@/hooks/useInterfaceLanguage';
import { LayoutDirectionProvider } from '@/hooks/useLayoutDirection';
import { PreferencesProvider, usePreferences } from '@/hooks/usePreferences';
import { ServicesProvider } from '@/hooks/useServices';
import { SyncProvider } from '@/hooks/useSync';
import { ThemeProvider } from '@/hooks/useTheme';
import { TodayProvider } from '@/hooks/useToday';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { PlatformServices } from '@/platform/PlatformServices';

interface AppProps {
  services: PlatformServices;
  /** Called when there is something to show in place of the splash screen. */
  onReady?: () => void;
}

/** The part of the app that uses the reader's own language and theme. */
function PersonalizedApp({
  services,
  onReady,
  areFontsSettled,
}: AppProps & { areFontsSettled: boolean }): ReactNode {
  const { appearance } = usePreferences();
  const language = useInterfaceLanguage();
  const isReady = areFontsSettled && language !== null;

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
                  <RecoveryBoundary>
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
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <LayoutDirectionProvider direction={services.layoutDirection.current}>
            {/* The device's language is all that is known when the database fails to open. */}
            <LocalizationProvider platform={services} language={resolveLanguage(services.getLanguageTags())}>
              <RecoveryBoundary onShown={onReady}>
                <ServicesProvider platform={services}>
                  <PreferencesProvider>
                    <PersonalizedApp
                      services={services}
                      onReady={onReady}
                      areFontsSettled={areFontsLoaded || fontError !== null}
                    />
                  </PreferencesProvider>
                </ServicesProvider>
              </RecoveryBoundary>
            </LocalizationProvider>
          </LayoutDirectionProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
