import type { ReactNode } from 'react';

import { WidgetPreview } from './WidgetPreview';

const DEMO_LINKS = { fresh: 'Fresh install', year: 'A year of use', streak99: 'A 99-day streak' };

/** The page that `npm run dev` prints: the app in a phone-sized frame, beside the demo data and the widget. */
export function PreviewFrame(): ReactNode {
  return (
    <main
      style={{
        display: 'flex',
        flexWrap: 'wrap',
        gap: 32,
        margin: 'auto',
        padding: 16,
        fontFamily: 'sans-serif',
      }}
    >
      <iframe
        name="app"
        title="App"
        src="/"
        style={{ width: 390, height: 'min(844px, 94vh)', border: '1px solid #ccc', borderRadius: 24 }}
      />
      <aside>
        <h2>Demo data</h2>
        <p>Each link replaces this browser’s data.</p>
        {Object.entries(DEMO_LINKS).map(([name, label]) => (
          <p key={name}>
            <a href={`/?demo=${name}`} target="app">
              {label}
            </a>
          </p>
        ))}
        <h2>Widget</h2>
        <WidgetPreview />
      </aside>
    </main>
  );
}
