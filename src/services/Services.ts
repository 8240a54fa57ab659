import { migrations } from '@/database/migrations';
import { schema } from '@/database/schema';
import { Store } from '@/database/Store';
import { type LocalDate, toLocalDate } from '@/domain/localDate';
import type { PlatformServices } from '@/platform/PlatformServices';

import { type ApiClient, createApiClient } from './api/client';

/** What a use case works with. */
export interface Services {
  platform: PlatformServices;
  store: Store;
  api: ApiClient;
}

export function createServices(
  platform: PlatformServices,
  onDatabaseError: (error: Error) => void,
): Services {
  const adapter = platform.createDatabaseAdapter({ schema, migrations, onSetUpError: onDatabaseError });
  return { platform, store: new Store(adapter, platform.clock), api: createApiClient(platform) };
}

export function getToday({ platform }: Services): LocalDate {
  return toLocalDate(platform.clock.now());
}
