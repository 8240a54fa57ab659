import debounce from 'lodash.debounce';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { WIDGET_SOURCES, WidgetUpdater } from '@/services/WidgetUpdater';

import { useAppStateChange } from './useAppStateChange';
import { useLocalization } from './useLocalization';
import { usePreferences } from './usePreferences';
import { useServices } from './useServices';
import { useToday } from './useToday';

/** Lets the first frame, or the transition after a save, finish first. */
const UPDATE_DELAY_MS = 1000;

/** Rewrites the widget's snapshot after a relevant commit, and when the date, edition or language changes. */
export function useWidgetUpdates(): void {
  const services = useServices();
  const { activeEdition } = usePreferences();
  const today = useToday();
  const localization = useLocalization();

  const updater = useMemo(
    () => activeEdition && new WidgetUpdater(services, activeEdition, today, localization),
    [services, activeEdition, today, localization],
  );
  const scheduleUpdate = useMemo(
    () => debounce(() => void updater?.updateSnapshot().catch(console.warn), UPDATE_DELAY_MS),
    [updater],
  );

  useEffect(() => {
    if (!updater) return undefined;
    scheduleUpdate();
    const unsubscribe = services.store.subscribe((source) => {
      if (!WIDGET_SOURCES.includes(source)) return;
      scheduleUpdate();
      if (AppState.currentState === 'background') scheduleUpdate.flush();
    });
    return () => {
      unsubscribe();
      scheduleUpdate.cancel();
      updater.cancelUpdate();
    };
  }, [services, updater, scheduleUpdate]);

  // Timers stop in the background, which is when the widget is visible.
  useAppStateChange((status) => {
    if (status !== 'active') scheduleUpdate.flush();
  });
}
