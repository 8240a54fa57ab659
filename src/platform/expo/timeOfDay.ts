export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** `time` is `HH:MM`. */
export function parseTimeOfDay(time: string): TimeOfDay {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}
