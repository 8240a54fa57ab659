import type { Language } from '@/domain/language';

/** Model-written sample entries. A language without its own uses the English ones. */
export const DEMO_TEXTS: Partial<Record<Language, string[]>> & { en: string[] } = {
  en: [
    'In the car before I go inside. I usually reach for my phone there, and tomorrow I will just sit for a minute.',
    'Frost on the fence, and an hour of quiet I had not planned for.',
    'The need to have next month already solved. I rehearse it on every walk home. Tonight I will write it down once and leave it.',
    'It has been so long that I am not sure what the quarrel was about. I could be the one who calls.',
    'I keep coming back to the last few words. I have read them a hundred times and never taken them personally.',
    'A neighbor carried my bags up the stairs and asked nothing. I want to be that easy to receive help from.',
    'I do not have an answer today, and I think it is all right to say so.\n\nI will carry the question with me.',
  ],
  ar: [
    'في السيارة قبل أن أدخل البيت. عادةً أمسك هاتفي هناك، وغدًا سأجلس دقيقة في صمت.',
    'ندى الصباح على السور، وساعة من الهدوء لم أخطط لها.',
    'رغبتي في أن يكون الشهر القادم محسومًا من الآن. الليلة سأكتب ذلك مرة واحدة وأتركه.',
  ],
  de: [
    'Im Auto, bevor ich ins Haus gehe. Sonst greife ich dort zum Handy, morgen bleibe ich einfach eine Minute sitzen.',
    'Raureif auf dem Zaun und eine stille Stunde, die ich nicht geplant hatte.',
    'Der Wunsch, den nächsten Monat schon gelöst zu haben. Heute Abend schreibe ich es einmal auf und lasse es liegen.',
  ],
};
