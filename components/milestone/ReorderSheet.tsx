import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod/v3';
import type { Id } from '@domain/model';
import { CommandSheet } from '@/components/connected/form/CommandSheet';
import { Capped } from '@/components/design/Capped';
import { Row } from '@/components/design/Row';
import { Sheet } from '@/components/design/Sheet';
import { Text } from '@/components/design/Text';
import { counted } from '@/lib/format';
import { arranged, idsOf, type Level, levelsOf } from '@/lib/ordering';
import { OrderList } from './OrderList';
import type { GateSheetProps } from './RecordingSheet';

const fields = z.object({ order: z.array(z.string()) });

function OrderField({ rows }: Pick<Level, 'rows'>): ReactNode {
  const { value, onChange } = useController<z.output<typeof fields>, 'order'>({ name: 'order' }).field;
  return <OrderList rows={arranged(rows, value)} onChange={(moved) => onChange(idsOf(moved))} />;
}

function LevelSheet({ gate, level: { id, title, rows }, onClose }: GateSheetProps & { level: Level }): ReactNode {
  const [startedFrom, setStartedFrom] = useState<Level['rows'] | null>(rows);
  // After a refusal the lead starts from the order that came with it.
  if (!startedFrom) setStartedFrom(rows);
  return (
    <CommandSheet
      title="Reorder"
      fields={fields}
      values={{ order: idsOf(rows) }}
      draftKey={`reorder:${id}`}
      programId={gate.program.id}
      intent={({ order }) => ({
        type: 'milestone.reorder',
        target: gate.milestone.id,
        assertion_ids: idsOf(arranged(rows, order)),
        seen: idsOf(startedFrom ?? rows),
      })}
      onRefused={() => setStartedFrom(null)}
      done="Order saved"
      onClose={onClose}
    >
      <Text kind="strong">{title}</Text>
      <OrderField rows={rows} />
    </CommandSheet>
  );
}

/** Asks first which assertions are meant, unless the gate leaves no choice. */
export function ReorderSheet({ gate, onClose }: GateSheetProps): ReactNode {
  const levels = levelsOf(gate);
  const [only] = useState(levels.length === 1 ? levels[0]?.id : undefined);
  const [chosen, setChosen] = useState<Id | undefined>(only);
  const level = levels.find(({ id }) => id === chosen);
  if (level && chosen === only) return <LevelSheet gate={gate} level={level} onClose={onClose} />;
  return (
    <Sheet title="What to reorder" onClose={onClose}>
      <Capped items={levels} first={25} noun="sections">
        {({ id, title, noun, rows }) => (
          <Row key={id} title={title} detail={counted(rows.length, noun)} onPress={() => setChosen(id)} />
        )}
      </Capped>
      {level && <LevelSheet gate={gate} level={level} onClose={() => setChosen(undefined)} />}
    </Sheet>
  );
}
