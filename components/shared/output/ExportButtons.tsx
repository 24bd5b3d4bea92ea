import type { ReactNode } from 'react';
import type { Id } from '@domain/model';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import type { DeliverableFilters } from '@/constants/routes';
import { useOutput } from './useOutput';

export function GateExportButton({ gateId }: { gateId: Id }): ReactNode {
  const output = useOutput('gate_export', { target: gateId });
  return <Button kind="secondary" label="Export to Excel" icon="file-excel-o" {...output} />;
}

type ListProps = { programId: Id; filters: DeliverableFilters };

/** For the deliverable list's header. It exports every row that the filters let through. */
export function DeliverablesExportButton({ programId, filters }: ListProps): ReactNode {
  const output = useOutput('deliverables_export', { target: programId, filters });
  return <IconButton label="Export this list to Excel" icon="download" {...output} />;
}
