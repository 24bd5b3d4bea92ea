import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useOnline } from '@/hooks/useOnline';
import { counted } from '@/lib/format';
import { type OutputArgs, produce } from '@/lib/output/produce';
import type { OutputName } from '@/lib/reads/outputs';
import { toast } from '@/lib/toast';

/** The props of a button that makes a report or an export. */
export function useOutput(name: OutputName, args: OutputArgs): { busy: boolean; onPress(): void } {
  const workspace = useWorkspace();
  const online = useOnline();
  const { busy, start } = useAction();
  const noun = name.endsWith('report') ? 'report' : 'export';

  async function make(): Promise<void> {
    if (!online) return toast(`The ${noun} needs a connection. Try again when you are online.`, 'bad');
    const unsent = await produce(workspace, name, args);
    if (unsent > 0) toast(`Not in the ${noun}: ${counted(unsent, 'change')} that only this device has.`, 'bad');
  }

  return { busy, onPress: () => void start(make) };
}
