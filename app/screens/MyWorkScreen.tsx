import type { ReactNode } from 'react';
import { Bell } from '@/components/account/Bell';
import { Screen } from '@/components/connected/Screen';
import { Unloaded } from '@/components/connected/Unloaded';
import { KeptLine } from '@/components/work/KeptLine';
import { WorkTabs } from '@/components/work/WorkTabs';
import { useRead } from '@/hooks/useRead';
import { ALL_MY_LISTS } from '@/lib/reads/work';

export function MyWorkScreen(): ReactNode {
  const read = useRead('my_work', {});
  if (!read.data) return <Unloaded read={read} title="My Work" isTab />;
  return (
    <Screen read={read} title="My Work" actions={<Bell />}>
      {ALL_MY_LISTS.some((list) => read.data?.[list].total) && <KeptLine />}
      <WorkTabs read={read} data={read.data} />
    </Screen>
  );
}
