import { dayIn } from '@domain/days';
import type { Day, Timestamp } from '@domain/model';

/** `time` is `HH:mm:ss`. */
export type ZonedTime = { day: Day; time: string };

/** Reads instants off the calendar and the clock of a time zone. */
export function clockIn(timeZone: string): (at: Timestamp) => ZonedTime {
  const clock = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    hourCycle: 'h23',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
  });
  return (at) => ({ day: dayIn(timeZone, Date.parse(at)), time: clock.format(Date.parse(at)) });
}
