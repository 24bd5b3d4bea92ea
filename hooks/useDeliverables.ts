import { useStore } from 'zustand';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { findDeliverables } from '@/lib/offline/deliverables';
import { queuedChanges } from '@/lib/outbox/queue';
import type { ReadArgs, ReadData } from '@/lib/reads/catalog';
import { type Read, useRead } from './useRead';

/** A filtered list. Without the server it comes from the rows on the device, and `missing` counts the others. */
export function useDeliverables(args: ReadArgs['deliverables']): {
  read: Read<ReadData['deliverables']>;
  missing: number;
} {
  const { reader, outbox } = useWorkspace();
  const read = useRead('deliverables', args, { keepPrevious: true });
  const isUnanswered = read.data === undefined && read.error !== null;
  const waiting = useStore(outbox.state, (state) => isUnanswered && state.waiting);
  const found = waiting && findDeliverables(reader.shelf, args, queuedChanges(waiting));
  if (!found) return { read, missing: 0 };
  return { read: { ...read, data: found.list, pages: [found.list] }, missing: found.missing };
}
