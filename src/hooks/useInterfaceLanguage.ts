import { useEffect, useState } from 'react';

import { getLanguageDirection, type Language } from '@/domain/language';
import { applyLayoutDirection } from '@/services/interfaceLanguage';

import { usePreferences } from './usePreferences';
import { useServices } from './useServices';

/**
 * Returns the language to display, or null while the launch reloads into the other direction. A language
 * that arrives by sync and needs the other direction waits for the next launch.
 */
export function useInterfaceLanguage(): Language | null {
  const services = useServices();
  const { layoutDirection } = services.platform;
  const { uiLanguage } = usePreferences().settings;
  const [launchLanguage] = useState(uiLanguage);
  const [displayedLanguage, setDisplayedLanguage] = useState<Language | null>(null);

  const fitsLayout = getLanguageDirection(uiLanguage) === layoutDirection.current;
  if (fitsLayout && displayedLanguage !== uiLanguage) setDisplayedLanguage(uiLanguage);

  useEffect(() => {
    const displayLaunchLanguage = (): void => setDisplayedLanguage((language) => language ?? launchLanguage);
    applyLayoutDirection(services, launchLanguage).then((isReloading) => {
      if (!isReloading) displayLaunchLanguage();
    }, displayLaunchLanguage);
  }, [services, launchLanguage]);

  return displayedLanguage;
}
