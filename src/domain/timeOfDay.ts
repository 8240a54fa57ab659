export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** `time` is `HH:MM`. */
export function parseTimeOfDay(time: string): TimeOfDay {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** Returns `time` on a fixed date without a daylight-saving transition, on which every local time exists. */
export function toReferenceDate(time: string): Date {
  const { hour, minute } = parseTimeOfDay(time);
  return new Date(2020, 0, 15, hour, minute);
}
