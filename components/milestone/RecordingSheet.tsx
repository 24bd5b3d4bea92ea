import { type ComponentProps, type ReactNode, useState } from 'react';
import type { z } from 'zod/v3';
import type { Intent } from '@domain/commands';
import type { Id } from '@domain/model';
import { CommandSheet } from '@/components/connected/form/CommandSheet';
import { ScoreAndState } from '@/components/connected/ReadinessBar';
import { Callout } from '@/components/design/Callout';
import { Row } from '@/components/design/Row';
import { answersInWords } from '@/lib/format';
import { confirmationOf } from '@/lib/obstacles';
import type { Gate } from '@/lib/reads/milestone';

export type GateSheetProps = { gate: Gate; onClose(): void };

type Props<Fields extends z.AnyZodObject> = Omit<
  ComponentProps<typeof CommandSheet<Fields>>,
  'intent' | 'programId'
> & {
  gate: Gate;
  intent(values: z.output<Fields>, seen: { target: Id; seats_revision: number }): Intent;
};

/** The form of a command that records the gate as its author saw it. */
export function RecordingSheet<Fields extends z.AnyZodObject>({
  gate,
  intent,
  children,
  ...sheet
}: Props<Fields>): ReactNode {
  const { milestone, program } = gate;
  // A reload behind the open sheet must not pass for a look. After being told of the change, it does.
  const [firstSeen, setFirstSeen] = useState<number | null>(milestone.seats_revision);
  return (
    <CommandSheet
      {...sheet}
      programId={program.id}
      intent={(values) =>
        intent(values, { target: milestone.id, seats_revision: firstSeen ?? milestone.seats_revision })
      }
      onRefused={({ kind }) => kind === 'conflict' && setFirstSeen(null)}
    >
      {firstSeen === null && <Callout tone="warn" lead="Reloaded." text="This is how the gate stands now." />}
      <Row
        title={milestone.name}
        detail={[answersInWords(milestone.breakdown), confirmationOf(gate)].join('\n').trim()}
        trailing={<ScoreAndState score={milestone} />}
      />
      {children}
    </CommandSheet>
  );
}
