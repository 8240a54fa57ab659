import { type CSSProperties, type ReactNode, useSyncExternalStore } from 'react';

import { FONT_FAMILY } from '@/constants/fonts';
import { toLocalDate } from '@/domain/localDate';
import type { WidgetSnapshot } from '@/domain/widgetSnapshot';

import { WIDGET_SNAPSHOT_KEY } from './browserServices';

const SUN_COLOR = '#FFDE9C';
/** The colors of targets/widget/expo-target.config.js. */
const PALETTES = {
  light: { sky: '#00494F, #076B6A', farHill: '#0B7773', nearHill: '#045A5B', pill: '#003C41' },
  dark: { sky: '#0B2429, #124042', farHill: '#174A4B', nearHill: '#0F3335', pill: '#081D20' },
};
const BUILT_IN_VERSE = {
  text: 'Come unto me, all ye that labour and are heavy laden, and I will give you rest.',
  reference: 'Matthew 11:28',
};

const WIDGET_STYLE: CSSProperties = {
  position: 'relative',
  isolation: 'isolate',
  display: 'flex',
  flexDirection: 'column',
  gap: 6,
  boxSizing: 'border-box',
  width: 338,
  minHeight: 158,
  padding: 16,
  borderRadius: 22,
  overflow: 'hidden',
  color: '#FFFFFF',
  font: '600 12px system-ui, sans-serif',
  textDecoration: 'none',
};
const VERSE_STYLE: CSSProperties = {
  display: '-webkit-box',
  WebkitBoxOrient: 'vertical',
  WebkitLineClamp: 3,
  overflow: 'hidden',
  marginBlock: 'auto',
  paddingTop: 4,
  font: `17px/23px Georgia, ${FONT_FAMILY.arabicSerif.regular}, serif`,
};

/** The app's frame writes the snapshot, and a `storage` event reaches every other frame. */
function subscribeToStorage(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

/** Selects today's values as the native widgets do. */
function Widget({
  snapshot,
  theme,
}: {
  snapshot: WidgetSnapshot | null;
  theme: keyof typeof PALETTES;
}): ReactNode {
  const palette = PALETTES[theme];
  const today = toLocalDate(new Date());
  const verse = snapshot?.verses.find(({ localDate }) => localDate === today);
  const { text, reference } = verse ?? BUILT_IN_VERSE;
  const labels = snapshot
    ? [
        today < snapshot.streakLapseDate ? snapshot.streakLabel : snapshot.lapsedStreakLabel,
        snapshot.percentageLabel,
      ]
    : ['0-day streak'];
  const scale = snapshot?.layoutDirection === 'rtl' ? '-1 1' : undefined;

  return (
    <a
      href="/today"
      target="app"
      title={`Widget, ${theme}`}
      dir={snapshot?.layoutDirection}
      style={{ ...WIDGET_STYLE, background: `linear-gradient(${palette.sky})` }}
    >
      <svg
        aria-hidden
        viewBox="0 0 338 158"
        style={{ position: 'absolute', inset: 'auto 0 0', zIndex: -1, scale }}
      >
        <circle cx={286} cy={110} r={22} fill={SUN_COLOR} opacity={0.4} style={{ filter: 'blur(8px)' }} />
        <circle cx={286} cy={112} r={16} fill={SUN_COLOR} />
        <path d="M0 115C101 131 203 101 338 115V158H0z" fill={palette.farHill} />
        <path d="M0 127C101 133 203 117 338 127V158H0z" fill={palette.nearHill} />
      </svg>
      <span dir={verse ? snapshot?.verseDirection : 'ltr'} style={VERSE_STYLE}>
        {text}
      </span>
      <span style={{ color: SUN_COLOR }}>{reference}</span>
      <span style={{ display: 'flex', gap: 6 }}>
        {labels.map((label) => (
          <span key={label} style={{ padding: '4px 8px', borderRadius: 12, background: palette.pill }}>
            {label}
          </span>
        ))}
      </span>
    </a>
  );
}

export function WidgetPreview(): ReactNode {
  const json = useSyncExternalStore(subscribeToStorage, () => localStorage.getItem(WIDGET_SNAPSHOT_KEY));
  const snapshot = json === null ? null : (JSON.parse(json) as WidgetSnapshot);
  return (
    <div style={{ display: 'grid', gap: 16 }}>
      <Widget snapshot={snapshot} theme="light" />
      <Widget snapshot={snapshot} theme="dark" />
    </div>
  );
}
