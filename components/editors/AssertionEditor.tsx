import type { ReactNode } from 'react';
import { assertionFields } from '@domain/fields';
import { assertionValues } from '@domain/gate';
import type { Assertion, Id } from '@domain/model';
import { Callout } from '@/components/common/Callout';
import { TextField } from '@/components/common/TextField';
import { CommandSheet } from '@/components/shared/form/CommandSheet';
import { EditSheet } from '@/components/shared/form/EditSheet';
import { leave, useGo } from '@/hooks/useGo';
import { counted, listed, nameOf } from '@/lib/format';
import type { AssertionRead } from '@/lib/reads/assertion';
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

  function droppedObjections(assignees: Id[] | undefined): ReactNode {
    const dropped = seats.filter(
      (seat) => seat.value === 'NotReady' && assignees?.includes(seat.membership_id) === false,
    );
    if (dropped.length === 0) return null;
    const names = listed(dropped.map((seat) => nameOf(data.people, seat.membership_id)));
    return (
      <Callout
        tone="warn"
        lead={`Saving drops ${counted(dropped.length, 'objection')}.`}
        text={`Not ready from ${names} will stop counting.`}
      />
    );
  }

  return (
    <EditSheet
      title={`Edit ${noun}`}
      fields={assertionFields}
      item={assertion}
      values={assertionValues(assertion, seats)}
      draftKey={`assertion:${assertion.id}`}
      about={aboutItem(data, data.top_id, assertion.statement)}
      work={(edit) => ({ type: 'assertion.update', ...edit })}
      warning={(changes) => droppedObjections(changes.assignee_ids)}
      onClose={onClose}
    >
      <Inputs
        data={data}
        deliverables={data.deliverables.filter(({ id }) => assertion.linked_deliverable_ids.includes(id))}
        decisions={data.decisions.filter(({ id }) => assertion.linked_decision_ids.includes(id))}
      />
      <DeleteButton
        noun={noun}
        warning={`Its ${isTop ? 'sub-assertions, comments and ratings' : 'ratings'} go with it, objections included.`}
        intent={{ type: 'assertion.delete', target: assertion.id }}
        onDone={() => (isTop ? leave(go, { name: 'Milestone', params: { id: data.milestone.id } }) : onClose())}
      />
    </EditSheet>
  );
}
