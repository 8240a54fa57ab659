import { addDays } from 'date-fns/addDays';
import { millisecondsInMinute } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';
import { type ReactNode, useEffect, useState } from 'react';

import type { LocalDate } from '@/domain/localDate';
import { getToday } from '@/services/Services';

import { createRequiredContext } from './createRequiredContext';
import { useAppStateChange } from './useAppStateChange';
import { useServices } from './useServices';

const [TodayContext, useToday] = createRequiredContext<LocalDate>('Today');
export { useToday };

export function TodayProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [today, setToday] = useState(() => getToday(services));

  useAppStateChange(() => setToday(getToday(services)));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    // Waking each minute also notices a change of clock or time zone.
    function scheduleCheck(): void {
      const now = services.platform.clock.now();
      const timeToMidnight = startOfDay(addDays(now, 1)).getTime() - now;
      timer = setTimeout(
        () => {
          setToday(getToday(services));
          scheduleCheck();
        },
        Math.min(timeToMidnight, millisecondsInMinute),
      );
    }
    scheduleCheck();
    return () => clearTimeout(timer);
  }, [services]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
