import { defineLocalValue } from '@/database/documents';
import { findEditionForLanguage } from '@/domain/editions';
import { DEFAULT_EDITION_IDS, type Language } from '@/domain/language';
import { getSettingsId, type Settings } from '@/domain/records';

import { getActiveEdition } from '../activeEdition';
import { applyLayoutDirection } from '../interfaceLanguage';
import type { Services } from '../Services';
import { getSettings, updateSettings } from '../settings';
import { CACHED_CATALOG } from './catalog';
import { type EditionDownloader, SCHEDULED_EDITION_ID } from './EditionDownloader';

/** The last edition that was chosen on this device, as opposed to one that arrived by sync. */
const LOCALLY_CHOSEN_EDITION_ID = defineLocalValue<string | null>('locallyChosenEditionId', null);

export interface MissingEdition {
  id: string;
  isChosenLocally: boolean;
}

async function isInstalled({ store }: Services, editionId: string): Promise<boolean> {
  return (await store.scripture.listEditions()).some(({ id }) => id === editionId);
}

/** Returns the edition of Settings while another is read in its place, and null otherwise. */
export async function getMissingEdition(services: Services): Promise<MissingEdition | null> {
  const { editionId } = await getSettings(services);
  const editions = await services.store.scripture.listEditions();
  if (editions.length === 0 || editions.some(({ id }) => id === editionId)) return null;
  const locallyChosenId = await services.store.getDocument(LOCALLY_CHOSEN_EDITION_ID);
  return { id: editionId, isChosenLocally: editionId === locallyChosenId };
}

/** One commit, so that the choice is never mistaken for one that arrived by sync. */
function saveChoice(
  services: Services,
  changes: Pick<Settings, 'editionId'> & Partial<Pick<Settings, 'uiLanguage'>>,
): Promise<void> {
  return services.store.transact(async (transaction) => {
    await transaction.saveRecord('settings', getSettingsId(), {
      ...(await getSettings(services)),
      ...changes,
    });
    transaction.putDocument(LOCALLY_CHOSEN_EDITION_ID, changes.editionId);
  });
}

/** Starts the edition's download when it is not installed. */
export async function chooseEdition(
  services: Services,
  downloader: EditionDownloader,
  editionId: string,
): Promise<void> {
  await saveChoice(services, { editionId });
  if (!(await isInstalled(services, editionId))) void downloader.download(editionId);
}

/** Cancelling the download of the chosen edition also returns the choice to the edition being read. */
export async function cancelDownload(
  services: Services,
  downloader: EditionDownloader,
  editionId: string,
): Promise<void> {
  void downloader.cancel(editionId);
  const missingEdition = await getMissingEdition(services);
  if (missingEdition?.id !== editionId || !missingEdition.isChosenLocally) return;
  const active = await getActiveEdition(services, editionId);
  if (active) await saveChoice(services, { editionId: active.edition.id });
}

export async function deleteEdition(
  services: Services,
  downloader: EditionDownloader,
  editionId: string,
): Promise<void> {
  const { store } = services;
  const active = await getActiveEdition(services, (await getSettings(services)).editionId);
  if (active?.edition.id === editionId)
    throw new Error(`Edition ${editionId} is active and cannot be deleted`);
  await store.scripture.unpublishEdition(editionId);
  // This stops an update that would install the edition again, and frees its text.
  void downloader.cancel(editionId);
  if ((await store.getDocument(LOCALLY_CHOSEN_EDITION_ID)) === editionId) {
    await store.putDocument(LOCALLY_CHOSEN_EDITION_ID, null);
  }
}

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
      await saveChoice(services, { uiLanguage, editionId });
      if (!(await isInstalled(services, editionId))) {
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
