import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PlatformServices } from '@/platform/PlatformServices';

import { useAppStateChange } from './useAppStateChange';
import { useServices } from './useServices';

/** Reads a system setting, and reads it again on foreground, because the reader changes it outside the app. */
export function useSystemQuery<Data>(
  name: string,
  load: (platform: PlatformServices) => Promise<Data>,
): UseQueryResult<Data> {
  const { platform } = useServices();
  const query = useQuery({ queryKey: ['system', name], queryFn: () => load(platform) });
  useAppStateChange((status) => {
    if (status === 'active') void query.refetch();
  });
  return query;
}
