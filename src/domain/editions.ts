import type { Testament } from './books';
import { DEFAULT_EDITION_IDS, type Language } from './language';
import type { InstalledEdition } from './scripture';

/** An edition that the server offers. */
export interface CatalogEdition extends InstalledEdition {
  testaments: Testament[];
}

type EditionIdentity = Pick<InstalledEdition, 'id' | 'language'>;

/** Prefers the language's default edition. Returns undefined when `editions` has none in `language`. */
export function findEditionForLanguage<Edition extends EditionIdentity>(
  editions: readonly Edition[],
  language: Language,
): Edition | undefined {
  return (
    editions.find(({ id }) => id === DEFAULT_EDITION_IDS[language]) ??
    editions.find((edition) => edition.language === language)
  );
}

/** Returns the chosen edition or, when `catalog` lacks it, the closest one that it has. */
export function proposeEdition<Edition extends EditionIdentity>(
  catalog: readonly Edition[],
  chosenId: string,
  language: Language,
): Edition | undefined {
  return (
    catalog.find(({ id }) => id === chosenId) ??
    findEditionForLanguage(catalog, language) ??
    findEditionForLanguage(catalog, 'en') ??
    catalog[0]
  );
}

/** Moves the editions in `language` to the front and otherwise keeps the order. */
export function sortByLanguage<Edition extends EditionIdentity>(
  editions: readonly Edition[],
  language: Language,
): Edition[] {
  return [
    ...editions.filter((edition) => edition.language === language),
    ...editions.filter((edition) => edition.language !== language),
  ];
}
