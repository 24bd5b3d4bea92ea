import type { ReactNode } from 'react';
import type { Consequences } from '@domain/consent';
import { assertionFields } from '@domain/fields';
import { assertionValues } from '@domain/gate';
import type { Assertion, Id } from '@domain/model';
import { CommandSheet } from '@/components/connected/form/CommandSheet';
import { EditSheet } from '@/components/connected/form/EditSheet';
import { TextField } from '@/components/design/TextField';
import { leave, useGo } from '@/hooks/useGo';
import { type AssertionRead, overlayAssertion } from '@/lib/reads/assertion';
import { consequencesBetween } from '@/lib/reads/consequences';
import { type Change, previewOf } from '@/lib/reads/overlay';
import { aboutItem } from '@/lib/reads/parts';
import type { Seating } from '@/lib/reads/seats';
import { PeopleField } from './ChoiceFields';
import { DeleteButton } from './DeleteButton';
import { LinksField } from './LinksField';

type Linked = Partial<Pick<AssertionRead, 'deliverables' | 'decisions'>>;

function Inputs({ data, deliverables = [], decisions = [] }: { data: Seating } & Linked): ReactNode {
  const programId = data.program.id;
  return (
    <>
      <TextField
        name="statement"
        multiline
        hint="Something that must be true at the gate, like “All users are trained”."
      />
      <TextField name="guidance" multiline />
      <PeopleField name="assignee_ids" around={data} />
      <LinksField kind="deliverable" programId={programId} linked={deliverables} />
      <LinksField
        kind="decision"
        programId={programId}
        linked={decisions.map(({ id, question }) => ({ id, title: question }))}
      />
    </>
  );
}

export function NewAssertion({
  data,
  parentId,
  onClose,
}: {
  data: Seating;
  parentId?: Id;
  onClose(): void;
}): ReactNode {
  const target = parentId ?? data.milestone.id;
  return (
    <CommandSheet
      repeatable
      carried={['assignee_ids']}
      title={parentId ? 'New sub-assertion' : 'New assertion'}
      fields={assertionFields}
      values={{ statement: '', guidance: '', assignee_ids: [], linked_deliverable_ids: [], linked_decision_ids: [] }}
      draftKey={`new-assertion:${target}`}
      programId={data.program.id}
      intent={(fields) => ({ type: parentId ? 'assertion.create_sub' : 'assertion.create', target, fields })}
      done={parentId ? 'Sub-assertion added' : 'Assertion added'}
      onClose={onClose}
    >
      <Inputs data={data} />
    </CommandSheet>
  );
}

type Props = { data: AssertionRead; assertion: Assertion; onClose(): void };

export function AssertionEditor({ data, assertion, onClose }: Props): ReactNode {
  const go = useGo();
  const isTop = assertion.id === data.top_id;
  const noun = isTop ? 'assertion' : 'sub-assertion';
  const seats = data.seats.filter((seat) => seat.assertion_id === assertion.id);

  const deleting = { type: 'assertion.delete', target: assertion.id } as const;
  const consequences = (change: Change): Consequences => consequencesBetween(data, overlayAssertion(data, change));

  return (
    <EditSheet
      title={`Edit ${noun}`}
      fields={assertionFields}
      item={assertion}
      values={assertionValues(assertion, seats)}
      draftKey={`assertion:${assertion.id}`}
      about={aboutItem(data, data.top_id, assertion.statement)}
      work={(edit) => ({ type: 'assertion.update', ...edit })}
      consequences={consequences}
      onClose={onClose}
    >
      <Inputs
        data={data}
        deliverables={data.deliverables.filter(({ id }) => assertion.linked_deliverable_ids.includes(id))}
        decisions={data.decisions.filter(({ id }) => assertion.linked_decision_ids.includes(id))}
      />
      <DeleteButton
        noun={noun}
        warning={`${isTop ? 'Its sub-assertions and comments go with it. ' : ''}Its ratings stay readable in the gate’s history.`}
        intent={deleting}
        consequences={() => consequences(previewOf(deleting))}
        onDone={() => (isTop ? leave(go, { name: 'Milestone', params: { id: data.milestone.id } }) : onClose())}
      />
    </EditSheet>
  );
}
