import { type ReactNode, useEffect, useState } from 'react';

/** Mounts `children` after `delayMs`. */
export function Delayed({ delayMs, children }: { delayMs: number; children: ReactNode }): ReactNode {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return hasElapsed ? children : null;
}
