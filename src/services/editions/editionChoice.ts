import { defineLocalValue } from '@/database/documents';
import { getSettingsId, type Settings } from '@/domain/records';

import { getActiveEdition } from '../activeEdition';
import type { Services } from '../Services';
import { getSettings } from '../settings';
import type { EditionDownloader } from './EditionDownloader';

/** The last edition that was chosen on this device, as opposed to one that arrived by sync. */
const LOCALLY_CHOSEN_EDITION_ID = defineLocalValue<string | null>('locallyChosenEditionId', null);

export interface MissingEdition {
  id: string;
  isChosenLocally: boolean;
}

export async function isEditionInstalled({ store }: Services, editionId: string): Promise<boolean> {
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
export function saveEditionChoice(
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
  await saveEditionChoice(services, { editionId });
  if (!(await isEditionInstalled(services, editionId))) void downloader.download(editionId);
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
  if (active) await saveEditionChoice(services, { editionId: active.edition.id });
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
