import { Q } from '@nozbe/watermelondb';

import type { LocalDate } from '@/domain/localDate';

/** Both dates are included. */
export function whereDateBetween(firstDate: LocalDate, lastDate: LocalDate): Q.Clause {
  return Q.and(Q.where('local_date', Q.gte(firstDate)), Q.where('local_date', Q.lte(lastDate)));
}
