import { type ReactNode, useState } from 'react';
import { PlanImportLink } from '@/components/connected/ImportLinks';
import { Avatar } from '@/components/design/Avatar';
import { Row } from '@/components/design/Row';
import { Sheet } from '@/components/design/Sheet';
import { ITEM_ICONS } from '@/constants/states';
import type { ProgramFrame } from '@/lib/reads/parts';
import { NewActivity } from './ActivityEditor';
import { NewDecision } from './DecisionEditor';
import { NewDeliverable } from './DeliverableEditor';
import { NewMilestone } from './MilestoneEditor';

const CHOICES = [
  { kind: 'milestone', Form: NewMilestone },
  { kind: 'deliverable', Form: NewDeliverable },
  { kind: 'activity', Form: NewActivity },
  { kind: 'decision', Form: NewDecision },
] as const;

type Choice = (typeof CHOICES)[number];
type Props = { program: ProgramFrame; only?: Choice['kind']; onClose(): void };

export function AddMenu({ only, ...props }: Props): ReactNode {
  const [chosen, setChosen] = useState<Choice>();
  if (chosen) return <chosen.Form {...props} />;
  return (
    <Sheet title="Add to the program" onClose={props.onClose}>
      {CHOICES.filter(({ kind }) => !only || kind === only).map((choice) => (
        <Row
          key={choice.kind}
          leading={<Avatar icon={ITEM_ICONS[choice.kind]} />}
          title={`Add ${choice.kind}`}
          onPress={() => setChosen(choice)}
        />
      ))}
      <PlanImportLink id={props.program.id} onOpen={props.onClose} />
    </Sheet>
  );
}
