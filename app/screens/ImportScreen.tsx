import type { ReactNode } from 'react';
import { Unloaded } from '@/components/connected/Unloaded';
import { usePart } from '@/hooks/usePart';
import { useRead } from '@/hooks/useRead';
import type { ScreenProps } from './props';

const loadFlow = (): Promise<typeof import('@/components/import/ImportFlow')> =>
  import('@/components/import/ImportFlow');

export function ImportScreen({ route }: Pick<ScreenProps<'ImportChecklist' | 'ImportPlan'>, 'route'>): ReactNode {
  const { name, params } = route;
  const read = useRead('import', { target: params.id, kind: name === 'ImportPlan' ? 'plan' : 'checklist' });
  const part = usePart(loadFlow);
  if (!read.data) return <Unloaded read={read} title="Import" />;
  if (!part) return <Unloaded read={{ ...read, data: undefined }} title="Import" />;
  return (
    <part.ImportFlow read={read} stored={read.data} startsWithGates={'from' in params && params.from === 'gate'} />
  );
}
