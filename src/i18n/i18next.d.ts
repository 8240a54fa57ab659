import 'i18next';

import type { ENGLISH } from './english';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH };
  }
}
