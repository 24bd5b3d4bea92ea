import type { Intent } from '@domain/commands';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { toast } from '@/lib/toast';
import { useAction } from './useAction';

export type CommandRunner = { busy: boolean; run(intent: Intent, done: string, onDone?: () => void): Promise<void> };

/** An online-only command that has no form. Its outcome is a toast. */
export function useCommand(): CommandRunner {
  const { writer } = useWorkspace();
  const { busy, start } = useAction();
  return {
    busy,
    run: (intent, done, onDone) =>
      start(async () => {
        const reply = await writer.run(intent, onDone);
        toast(reply.ok ? done : reply.refusal.message, reply.ok ? 'good' : 'bad');
      }),
  };
}
