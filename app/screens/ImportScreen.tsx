import type { ReactNode } from 'react';
import { Unloaded } from '@/components/connected/Unloaded';
import { ImportFlow } from '@/components/import/ImportFlow';
import { useRead } from '@/hooks/useRead';
import type { ScreenProps } from './props';

export function ImportScreen({ route }: Pick<ScreenProps<'ImportChecklist' | 'ImportPlan'>, 'route'>): ReactNode {
  const { name, params } = route;
  const read = useRead('import', { target: params.id, kind: name === 'ImportPlan' ? 'plan' : 'checklist' });
  if (!read.data) return <Unloaded read={read} title="Import" />;
  return <ImportFlow read={read} stored={read.data} startsWithGates={'from' in params && params.from === 'gate'} />;
}
