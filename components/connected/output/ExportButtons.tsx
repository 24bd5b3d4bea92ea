import type { ReactNode } from 'react';
import type { Id } from '@domain/model';
import { Avatar } from '@/components/design/Avatar';
import { IconButton } from '@/components/design/IconButton';
import { Row } from '@/components/design/Row';
import type { DeliverableFilters } from '@/constants/routes';
import { useOutput } from './useOutput';

export function GateExportRow({ gateId }: { gateId: Id }): ReactNode {
  const { busy, onPress } = useOutput('gate_export', { target: gateId });
  return (
    <Row
      leading={<Avatar icon="file-excel-o" />}
      title="Export to Excel"
      detail={busy ? 'Making the file…' : undefined}
      onPress={onPress}
    />
  );
}

type ListProps = { programId: Id; filters: DeliverableFilters };

/** For the deliverable list's header. It exports every row that the filters let through. */
export function DeliverablesExportButton({ programId, filters }: ListProps): ReactNode {
  const output = useOutput('deliverables_export', { target: programId, filters });
  return <IconButton label="Export this list to Excel" icon="download" {...output} />;
}
