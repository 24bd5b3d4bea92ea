import type { Intent } from '@domain/commands';
import type { Refusal } from '@domain/refusal';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { toast } from '@/lib/toast';
import { useAction } from './useAction';

type Handlers = { onDone?(): void; onRefused?(refusal: Refusal): void };

export type CommandRunner = { busy: boolean; run(intent: Intent, done: string, handlers?: Handlers): Promise<void> };

const toastRefusal = ({ message }: Refusal): void => toast(message, 'bad');

/** An online-only command that has no form. Its outcome is a toast, which names it by `title` if it comes late. */
export function useCommand(title: string): CommandRunner {
  const { writer } = useWorkspace();
  const { busy, start } = useAction();
  return {
    busy,
    run: (intent, done, { onDone, onRefused = toastRefusal } = {}) =>
      start(async () => {
        const key = `${intent.type}:${'target' in intent ? intent.target : ''}`;
        const reply = await writer.run(intent, { key, title, program_id: null });
        if (!reply.ok) return onRefused(reply.refusal);
        toast(done);
        onDone?.();
      }),
  };
}
