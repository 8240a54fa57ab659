import { Q } from '@nozbe/watermelondb';

import type { Reflection, TextVersion } from '@/domain/records';
import type { InstalledEdition } from '@/domain/scripture';
import type { Localization } from '@/i18n/localization';
import type { SharedFile } from '@/platform/PlatformServices';

import { locateAnchors, type Located } from './passages';
import { getToday, type Services } from './Services';

const ENTRY_SEPARATOR = `\n\n${'─'.repeat(24)}\n\n`;

function formatEntry(
  { item, passage, reference }: Located<Reflection>,
  otherVersions: readonly TextVersion[],
  { t, formatters }: Localization,
): string {
  const citation = formatters.formatReference(reference);
  return [
    `${formatters.formatDate(item.localDate, 'full')} (${item.localDate})`,
    passage
      ? `${citation} · ${passage.edition.abbreviation}\n${passage.text}`
      : `${citation}\n${t('app.verseUnavailable')}`,
    `${t('device.export.question')}\n${item.question}`,
    `${t('device.export.answer')}\n${item.answer}`,
    ...otherVersions.map(({ text }) => `${t('device.export.otherVersion')}\n${text}`),
  ].join('\n\n');
}

/** Returns every reflection as plain text, oldest first, or null for an empty journal. */
export async function createJournalExport(
  services: Services,
  editions: readonly InstalledEdition[],
  localization: Localization,
): Promise<SharedFile | null> {
  const { records } = services.store;
  const reflections = await records.listLive('reflection', Q.sortBy('local_date'));
  if (reflections.length === 0) return null;
  const versions = await records.listLive('textVersion', Q.sortBy('created_at'));
  const entries = (await locateAnchors(services, editions, reflections)).map((located) => {
    const otherVersions = versions.filter(({ recordId }) => recordId === located.item.id);
    return formatEntry(located, otherVersions, localization);
  });
  const { t } = localization;
  const heading = `${t('app.name')}\n${t('device.export.reflectionCount', { count: reflections.length })}`;
  return {
    name: `daily-bible-journal-${getToday(services)}.txt`,
    mimeType: 'text/plain',
    content: `${[heading, ...entries].join(ENTRY_SEPARATOR)}\n`,
  };
}
