import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** Returns the whole seconds left until `endTime`. It reads the clock, since timers pause in the background. */
export function useCountdown(endTime: number): number {
  const { clock } = useServices().platform;
  const [now, setNow] = useState(() => clock.now());
  const isRunning = now < endTime;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(clock.now()), millisecondsInSecond);
    return () => clearInterval(timer);
  }, [clock, isRunning]);

  return Math.max(0, Math.ceil((endTime - now) / millisecondsInSecond));
}
