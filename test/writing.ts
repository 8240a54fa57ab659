import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addLocalDays, listLocalDates } from '@/domain/localDate';
import { describeTextVersion } from '@/domain/text';

import { addReflections } from './factories';
import { press } from './launchApp';

export function findField() {
  return screen.findByLabelText(/^Your (answer|note)$/);
}

/** Replaces the text of the open editor. */
export async function enterText(text) {
  fireEvent.changeText(await findField(), text);
}

export async function enterDraft(text) {
  await enterText(text);
  await screen.findByText('Draft kept on this phone');
}

export function waitForEditorToClose() {
  return waitFor(() => expect(screen.queryByLabelText(/^Your (answer|note)$/)).toBeNull());
}

export async function saveText(text) {
  await enterText(text);
  await press('Save');
  await waitForEditorToClose();
}

/** Starts from Today. */
export async function answerToday(text) {
  await press('Answer');
  await saveText(text);
}

export function listDrafts(device) {
  return device.services.store.listDocuments('drafts');
}

/** Adds reflections on `dayCount` consecutive dates, up to and including `lastDate`. */
export function addStreak(device, lastDate, dayCount) {
  return addReflections(device, listLocalDates(addLocalDays(lastDate, 1 - dayCount), dayCount));
}

/** Adds a TextVersion of `record` with the given fields in place of the record's own. */
export function addVersion(device, record, fields, options?) {
  const { id, content } = describeTextVersion({ ...record, ...fields });
  return device.services.store.transact((transaction) =>
    transaction.saveRecord('textVersion', id, content, options),
  );
}
