import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import type { Refusal } from '@domain/refusal';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useIsOpen } from '@/hooks/useIsOpen';
import type { ImportIntent } from '@/lib/import/intent';
import type { ImportRead } from '@/lib/reads/import';
import { toast } from '@/lib/toast';

export type Importer = {
  isSending: boolean;
  /** Sent, with no outcome yet. */
  isUnderWay: boolean;
  refused: { intent: ImportIntent; refusal: Refusal } | undefined;
  forgetRefusal(): void;
  send(intent: ImportIntent, done: string): Promise<void>;
};

/** Sends an import. `onSaved` also hears of one whose reply was lost. */
export function useImporter({ program, gate }: ImportRead, onSaved: () => void): Importer {
  const { writer, courier, drafts } = useWorkspace();
  const { busy, start } = useAction();
  const isOpen = useIsOpen();
  const [refused, setRefused] = useState<Importer['refused']>();
  const { id, name } = gate ?? program;
  const key = `import:${id}`;
  const isSending = useStore(courier.state, ({ sending }) => sending.includes(key)) || busy;
  const isUnderWay = useStore(drafts.state, (all) => all.has(key)) || isSending;

  const finish = useEffectEvent(onSaved);
  useEffect(
    () => courier.state.subscribe(({ done }, before) => done !== before.done && done?.key === key && finish()),
    [courier, key],
  );

  async function send(intent: ImportIntent, done: string): Promise<void> {
    setRefused(undefined);
    const reply = await writer.run(intent, { key, title: `Import into ${name}`, program_id: program.id });
    if (reply.ok) toast(done);
    else if (isOpen()) setRefused({ intent, refusal: reply.refusal });
    else toast(`Not imported: ${reply.refusal.message}`, 'bad');
  }

  return {
    isSending,
    isUnderWay,
    refused,
    forgetRefusal: () => setRefused(undefined),
    send: (intent, done) => start(() => send(intent, done)),
  };
}
