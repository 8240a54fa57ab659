import createClient, { type Client } from 'openapi-fetch';

import type { PlatformServices } from '@/platform/PlatformServices';

import type { components, paths } from './schema';

export type ApiClient = Client<paths>;
export type ApiSchemas = components['schemas'];

export function createApiClient({ apiUrl, network }: PlatformServices): ApiClient {
  return createClient<paths>({ baseUrl: apiUrl, fetch: (request) => network.fetch(request) });
}
