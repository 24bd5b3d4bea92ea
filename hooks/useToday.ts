import { useSyncExternalStore } from 'react';
import { dayIn } from '@domain/days';
import type { Day } from '@domain/model';

function everyMinute(onTick: () => void): () => void {
  const timer = setInterval(onTick, 60_000);
  return () => clearInterval(timer);
}

/** Today in a program's time zone. It comes from the clock, so a cached screen still counts days rightly. */
export const useToday = ({ time_zone }: { time_zone: string }): Day =>
  useSyncExternalStore(everyMinute, () => dayIn(time_zone, Date.now()));
