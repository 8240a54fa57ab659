import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in an interruptible render after the frame that shows its parent. */
export function Deferred({
  fallback = null,
  children,
}: {
  fallback?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return useDeferredValue(true, false) ? children : fallback;
}
