import type { ReactNode } from 'react';
import type { Id } from '@domain/model';
import { Button } from '@/components/design/Button';
import { IconButton } from '@/components/design/IconButton';
import { useOutput } from './useOutput';

/** For a gate's header. It reports the gate as it stands. */
export function GateReportButton({ gateId }: { gateId: Id }): ReactNode {
  const output = useOutput('gate_report', { target: gateId });
  return <IconButton label="Print or save the gate report" icon="file-text-o" {...output} />;
}

export function RecordReportButton({ recordId }: { recordId: Id }): ReactNode {
  const output = useOutput('record_report', { target: recordId });
  return <Button kind="secondary" label="Print or save as PDF" icon="file-text-o" {...output} />;
}
