import { clear } from 'idb-keyval';

import { THEME_PREFERENCES } from '@/domain/appearance';
import { DEFAULT_EDITION_IDS, getLanguageDirection, resolveLanguage } from '@/domain/language';
import { installPack } from '@/services/editions/installPack';
import { createServices, type Services } from '@/services/Services';
import { updateAppearance, updateSettings } from '@/services/settings';

import { DEMO_NAMES, seedDemoData } from '../demo/seedDemoData';
import { DATABASE_NAME, flushBrowserDatabase } from './browserDatabase';
import { browserServices } from './browserServices';

async function installFromServer(services: Services, editionId: string): Promise<void> {
  const response = await fetch(`${services.platform.apiUrl}/editions/${editionId}/pack`);
  if (!response.ok) throw new Error(`The pack of edition ${editionId} returned status ${response.status}`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  await installPack(services, bytes, await services.platform.computeSha256(bytes));
}

function deleteDatabase(): Promise<unknown> {
  return new Promise((resolve, reject) => {
    Object.assign(indexedDB.deleteDatabase(DATABASE_NAME), { onsuccess: resolve, onerror: reject });
  });
}

/**
 * Replaces the preview's data as the address asks, then reloads without the request:
 * `?demo=year&language=ar&theme=dark&editions=ar-svd,en-kjv`. Any other demo name gives a fresh install.
 */
export async function loadDemo(parameters: URLSearchParams): Promise<void> {
  await Promise.all([deleteDatabase(), clear()]);
  Object.keys(localStorage)
    .filter((key) => key !== 'apiUrl')
    .forEach((key) => localStorage.removeItem(key));
  const demoName = DEMO_NAMES.find((name) => name === parameters.get('demo'));
  if (demoName) {
    const services = createServices(browserServices, console.error);
    const uiLanguage = resolveLanguage([parameters.get('language') ?? 'en']);
    const editionIds = parameters.get('editions')?.split(',') ?? [DEFAULT_EDITION_IDS[uiLanguage]];
    const theme = THEME_PREFERENCES.find((name) => name === parameters.get('theme')) ?? 'system';
    for (const editionId of editionIds) await installFromServer(services, editionId);
    await updateSettings(services, { uiLanguage, editionId: editionIds[0] });
    await updateAppearance(services, { theme });
    await seedDemoData(services, demoName);
    await flushBrowserDatabase();
    browserServices.layoutDirection.setForNextLaunch(getLanguageDirection(uiLanguage));
  }
  location.replace(location.pathname);
}
