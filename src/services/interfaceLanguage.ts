import { defineLocalValue } from '@/database/documents';
import { type Direction, getLanguageDirection, type Language } from '@/domain/language';

import type { Services } from './Services';

/** The direction that the app last reloaded for. It stops a loop where the system ignores the request. */
const RELOADED_DIRECTION = defineLocalValue<Direction | null>('reloadedDirection', null);

/** Reloads the app, once, when `language` needs the other layout direction. Returns whether it does. */
export async function applyLayoutDirection(
  { store, platform }: Services,
  language: Language,
): Promise<boolean> {
  const direction = getLanguageDirection(language);
  const reloadedDirection = await store.getDocument(RELOADED_DIRECTION);
  platform.layoutDirection.setForNextLaunch(direction);
  if (direction === platform.layoutDirection.current) {
    if (reloadedDirection) await store.putDocument(RELOADED_DIRECTION, null);
    return false;
  }
  if (reloadedDirection === direction) return false;
  await store.putDocument(RELOADED_DIRECTION, direction);
  await platform.layoutDirection.reloadApp();
  return true;
}
