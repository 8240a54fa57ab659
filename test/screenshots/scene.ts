import type { Locator, Page } from '@playwright/test';

type Translate = (key: string, values?: object) => string;

export interface Scene {
  name: string;
  /** A deep link path, such as `/read/PSA/23`. */
  path: string;
  /** `fresh` is before onboarding. The default is `year`. */
  demo?: 'fresh' | 'empty' | 'year' | 'streak99';
  /** Installed beside the language's own edition. */
  extraEditionIds?: string[];
  /** Also captures the screen while the database is slow, and while it fails. */
  hasReadStates?: boolean;
  /** Brings the screen into its state. `t` translates a key. The next scene starts from clean data. */
  prepare?: (page: Page, t: Translate) => Promise<unknown>;
  /** The element that the image must show. It is scrolled into view after the text is scaled. */
  getSubject?: (page: Page, t: Translate) => Locator;
}
