import * as v from 'valibot';

import type { CatalogEdition } from '@/domain/editions';
import { LANGUAGES } from '@/domain/language';

/** The fields that a catalog entry and a pack manifest share. */
export const EDITION_METADATA = {
  // The id becomes part of a file name and of row ids.
  id: v.pipe(v.string(), v.regex(/^[a-z0-9-]+$/)),
  name: v.string(),
  abbreviation: v.string(),
  language: v.picklist(LANGUAGES),
  direction: v.picklist(['ltr', 'rtl']),
  license: v.string(),
  attribution: v.string(),
  version: v.pipe(v.number(), v.integer()),
};

const CATALOG_EDITION_SCHEMA = v.object({
  ...EDITION_METADATA,
  testaments: v.array(v.picklist(['OT', 'NT'])),
  sizeBytes: v.pipe(v.number(), v.integer(), v.minValue(1)),
  sha256: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)),
});

export function isCatalogEdition(entry: unknown): entry is CatalogEdition {
  return v.is(CATALOG_EDITION_SCHEMA, entry);
}
