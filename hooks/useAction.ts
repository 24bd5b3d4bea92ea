import { useRef, useState } from 'react';
import { Refused } from '@domain/refusal';
import { reportError } from '@/lib/crash/reports';
import { Failure, failedWith, messageFor } from '@/lib/failure';
import { toast } from '@/lib/toast';

export type Action = { busy: boolean; start(work: () => Promise<unknown>): Promise<void> };

/** Runs what a tap starts: once at a time, with progress, and with a toast when it fails. */
export function useAction(): Action {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function start(work: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await work();
    } catch (error) {
      if (!(error instanceof Failure || error instanceof Refused)) reportError(error);
      toast(messageFor(error), failedWith(error, 'unknown') ? 'info' : 'bad');
    }
    running.current = false;
    setBusy(false);
  }

  return { busy, start };
}
