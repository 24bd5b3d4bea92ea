import { type ReactNode, useState } from 'react';
import { ChecklistImportLinks } from '@/components/connected/ImportLinks';
import { GateExportRow } from '@/components/connected/output/ExportButtons';
import { Avatar } from '@/components/design/Avatar';
import { IconButton } from '@/components/design/IconButton';
import { Row } from '@/components/design/Row';
import { Sheet } from '@/components/design/Sheet';
import type { IconName } from '@/constants/states';
import { levelsOf } from '@/lib/ordering';
import { type Gate, mayRestructure, maySteer } from '@/lib/reads/milestone';

const mayReorder = (gate: Gate): boolean => mayRestructure(gate) && levelsOf(gate).length > 0;

const ENTRIES = [
  { choice: 'edit', title: 'Edit milestone', icon: 'pencil', isOffered: maySteer },
  { choice: 'assertion', title: 'Add assertion', icon: 'plus', isOffered: mayRestructure },
  { choice: 'reorder', title: 'Reorder assertions', icon: 'sort', isOffered: mayReorder },
] as const satisfies { choice: string; title: string; icon: IconName; isOffered(gate: Gate): boolean }[];

export type GateChoice = (typeof ENTRIES)[number]['choice'];

/** The header's menu: what is done to a gate only now and then. */
export function GateMenu({ gate, onChoose }: { gate: Gate; onChoose(choice: GateChoice): void }): ReactNode {
  const [open, setOpen] = useState(false);
  const entries = ENTRIES.filter(({ isOffered }) => isOffered(gate));
  const close = (): void => setOpen(false);

  function choose(choice: GateChoice): void {
    close();
    onChoose(choice);
  }

  return (
    <>
      <IconButton label="More" icon="ellipsis-h" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="This gate" onClose={close}>
          {entries.map(({ choice, title, icon }) => (
            <Row key={choice} leading={<Avatar icon={icon} />} title={title} onPress={() => choose(choice)} />
          ))}
          {mayRestructure(gate) && <ChecklistImportLinks id={gate.milestone.id} onOpen={close} />}
          <GateExportRow gateId={gate.milestone.id} />
        </Sheet>
      )}
    </>
  );
}
