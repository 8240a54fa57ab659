import type { Language } from '@/domain/language';

import ar from './locales/ar.json';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import hr from './locales/hr.json';
import pt from './locales/pt.json';

export const TRANSLATIONS: Record<Language, typeof en> = { en, hr, ar, pt, fr, de, es };
