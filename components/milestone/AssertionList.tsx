import type { ReactNode } from 'react';
import type { Id } from '@domain/model';
import { ChecklistImportLinks } from '@/components/connected/ImportLinks';
import { Button } from '@/components/design/Button';
import { Capped } from '@/components/design/Capped';
import { Section } from '@/components/design/Section';
import { Text } from '@/components/design/Text';
import { formatNumber } from '@/lib/format';
import { type Gate, mayRestructure } from '@/lib/reads/milestone';
import { isFrozen } from '@/lib/reads/seats';
import type { GateChoice } from './GateMenu';
import { SectionRow } from './SectionRow';

type Props = { gate: Gate; onChoose(choice: GateChoice): void; onAssign(section: Id): void };

export function AssertionList({ gate, onChoose, onAssign }: Props): ReactNode {
  const { families } = gate;
  const advice = mayRestructure(gate)
    ? 'Add what must be true at this gate, and who vouches for it.'
    : 'A lead adds them.';
  return (
    <Section title={`Assertions (${formatNumber(families.length)})`} icon="list-ul">
      {families.length === 0 && (
        <Text>{isFrozen(gate) ? 'This gate has no assertions.' : `No assertions yet. ${advice}`}</Text>
      )}
      {families.length === 0 && mayRestructure(gate) && <ChecklistImportLinks id={gate.milestone.id} />}
      <Capped items={families} first={20} noun="assertions">
        {(family) => (
          <SectionRow key={family.top.id} gate={gate} family={family} onAssign={() => onAssign(family.top.id)} />
        )}
      </Capped>
      {mayRestructure(gate) && (
        <Button kind="secondary" icon="plus" label="Add assertion" onPress={() => onChoose('assertion')} />
      )}
    </Section>
  );
}
