import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';

import type { Appearance } from '@/domain/appearance';
import type { Settings } from '@/domain/records';
import { type ActiveEdition, getActiveEdition, LAST_READY_EDITION_ID } from '@/services/activeEdition';
import { IS_APP_LOCK_ENABLED } from '@/services/appLock';
import type { Services } from '@/services/Services';
import { APPEARANCE, getSettings } from '@/services/settings';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './useServices';
import { createStoreQuery } from './useStoreQuery';

interface Preferences {
  settings: Settings;
  appearance: Appearance;
  isAppLockEnabled: boolean;
  /** Null during onboarding. */
  activeEdition: ActiveEdition | null;
}

const [PreferencesContext, usePreferences] = createRequiredContext<Preferences>('Preferences');
export { usePreferences };

async function loadPreferences(services: Services): Promise<Preferences> {
  const [settings, appearance, isAppLockEnabled] = await Promise.all([
    getSettings(services),
    services.store.getDocument(APPEARANCE),
    services.store.getDocument(IS_APP_LOCK_ENABLED),
  ]);
  const activeEdition = await getActiveEdition(services, settings.editionId);
  return { settings, appearance, isAppLockEnabled, activeEdition };
}

export function createPreferencesQuery(services: Services): UseQueryOptions<Preferences> {
  return createStoreQuery(['preferences'], ['settings', 'editions', 'local_values'], () =>
    loadPreferences(services),
  );
}

/** Renders nothing, behind the splash screen, until the preferences are read. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { store } = services;
  const { data, error } = useQuery(createPreferencesQuery(services));
  const activeEditionId = data?.activeEdition?.edition.id;

  useEffect(() => {
    if (!activeEditionId) return;
    store
      .transact(async (transaction) => {
        const lastReadyId = await store.getDocument(LAST_READY_EDITION_ID);
        if (lastReadyId !== activeEditionId) transaction.putDocument(LAST_READY_EDITION_ID, activeEditionId);
      })
      .catch(console.warn);
  }, [store, activeEditionId]);

  if (!data && error) throw error;
  return data ? <PreferencesContext value={data}>{children}</PreferencesContext> : null;
}

/** For screens after onboarding, when an edition is always installed. */
export function useActiveEdition(): ActiveEdition {
  const { activeEdition } = usePreferences();
  if (!activeEdition) throw new Error('useActiveEdition was called before an edition was installed');
  return activeEdition;
}

/** The part of a query key that changes when the active edition, or any installed text, changes. */
export function getEditionsKey({ installedEditions }: ActiveEdition): string {
  return installedEditions.map(({ sha256 }) => sha256).join();
}
