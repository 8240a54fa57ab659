import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** True until the system reports otherwise. */
export function useIsOnline(): boolean {
  const { network } = useServices().platform;
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.subscribeToConnection(setIsOnline), [network]);
  return isOnline;
}
