import { findEditionForLanguage } from '@/domain/editions';
import { DEFAULT_EDITION_IDS, type Language } from '@/domain/language';

import { getActiveEdition } from '../activeEdition';
import { applyLayoutDirection } from '../interfaceLanguage';
import type { Services } from '../Services';
import { getSettings, updateSettings } from '../settings';
import { CACHED_CATALOG } from './catalog';
import { isEditionInstalled, saveEditionChoice } from './editionChoice';
import { type EditionDownloader, SCHEDULED_EDITION_ID } from './EditionDownloader';

/** Returns undefined when the server is known to offer no edition in `language`. */
async function findEditionIdForLanguage(services: Services, language: Language): Promise<string | undefined> {
  const active = await getActiveEdition(services, (await getSettings(services)).editionId);
  if (active?.edition.language === language) return active.edition.id;
  const installedEdition = findEditionForLanguage(active?.installedEditions ?? [], language);
  if (installedEdition) return installedEdition.id;
  const catalog = await services.store.getDocument(CACHED_CATALOG);
  return catalog ? findEditionForLanguage(catalog, language)?.id : DEFAULT_EDITION_IDS[language];
}

/** Switches the interface and the edition. The app reloads when the layout direction changes. */
export async function changeLanguage(
  services: Services,
  downloader: EditionDownloader,
  uiLanguage: Language,
): Promise<void> {
  if (uiLanguage !== (await getSettings(services)).uiLanguage) {
    const editionId = await findEditionIdForLanguage(services, uiLanguage);
    if (editionId === undefined) {
      await updateSettings(services, { uiLanguage });
    } else {
      await saveEditionChoice(services, { uiLanguage, editionId });
      if (!(await isEditionInstalled(services, editionId))) {
        await services.store.putDocument(SCHEDULED_EDITION_ID, editionId);
      }
    }
  }
  const isReloading = await applyLayoutDirection(services, uiLanguage);
  if (!isReloading) await downloader.downloadScheduledEdition();
}

/** Like `changeLanguage`, but only proposes the edition: onboarding downloads on Continue. */
export async function changeOnboardingLanguage(services: Services, uiLanguage: Language): Promise<void> {
  if (uiLanguage === (await getSettings(services)).uiLanguage) return;
  await updateSettings(services, { uiLanguage, editionId: DEFAULT_EDITION_IDS[uiLanguage] });
  await applyLayoutDirection(services, uiLanguage);
}
