import type { ReactNode } from 'react';
import { choiceProblem, decisionValues } from '@domain/decision';
import { decisionFields, MAX_OPTIONS } from '@domain/fields';
import { CommandSheet } from '@/components/connected/form/CommandSheet';
import { DateField } from '@/components/connected/form/DateField';
import { EditSheet } from '@/components/connected/form/EditSheet';
import { SelectField } from '@/components/connected/form/SelectField';
import { Labelled } from '@/components/design/Labelled';
import { TextBox } from '@/components/design/TextBox';
import { TextField } from '@/components/design/TextField';
import { useField } from '@/hooks/useField';
import { leave, useGo } from '@/hooks/useGo';
import { consequencesBetween } from '@/lib/reads/consequences';
import { type DecisionRead, overlayDecision } from '@/lib/reads/decision';
import { aboutItem, type ProgramFrame } from '@/lib/reads/parts';
import { MilestoneField, PeopleField, type Surroundings } from './ChoiceFields';
import { DeleteButton } from './DeleteButton';

/** There is always one empty box for the next option. Emptying a box drops its option. */
function OptionFields(): ReactNode {
  const { value: options, set, error } = useField<readonly string[]>('options');
  const { value: chosen } = useField<string | null>('chosen_option');
  const boxes = options.at(-1) === '' || options.length >= MAX_OPTIONS ? options : [...options, ''];
  const offered = [...new Set(options.map((option) => option.trim()))].filter(Boolean);
  const orphan =
    chosen && !offered.includes(chosen) ? [{ value: chosen, label: `${chosen} (no longer an option)` }] : [];
  return (
    <>
      <Labelled label="Options" error={error}>
        {boxes.map((option, index) => (
          <TextBox
            key={index}
            label={`Option ${index + 1}`}
            placeholder="Add an option"
            value={option}
            onChangeText={(text) => set(boxes.map((other, at) => (at === index ? text : other)))}
          />
        ))}
      </Labelled>
      <SelectField
        name="chosen_option"
        none="Not chosen yet"
        options={[...offered.map((option) => ({ value: option, label: option })), ...orphan]}
        hint="Approvers are asked once an option is chosen."
      />
    </>
  );
}

function Inputs({ around }: { around: Surroundings }): ReactNode {
  return (
    <>
      <TextField name="question" multiline />
      <OptionFields />
      <TextField name="rationale" multiline />
      <DateField name="decision_date" hint="Left blank, it becomes the day of approval." />
      <MilestoneField around={around} />
      <PeopleField name="approver_ids" around={around} />
      <TextField name="approval_guidance" multiline />
    </>
  );
}

export function NewDecision({ program, onClose }: { program: ProgramFrame; onClose(): void }): ReactNode {
  const go = useGo();
  return (
    <CommandSheet
      repeatable
      title="New decision"
      fields={decisionFields}
      values={{
        question: '',
        options: [],
        chosen_option: null,
        rationale: '',
        decision_date: null,
        milestone_id: null,
        approver_ids: [],
        approval_guidance: '',
      }}
      draftKey={`new-decision:${program.id}`}
      programId={program.id}
      check={choiceProblem}
      intent={(fields) => ({ type: 'decision.create', target: program.id, fields })}
      done="Decision added"
      onDone={(id) => go.navigate('Decision', { id })}
      onClose={onClose}
    >
      <Inputs around={{ program }} />
    </CommandSheet>
  );
}

export function DecisionEditor({ data, onClose }: { data: DecisionRead; onClose(): void }): ReactNode {
  const go = useGo();
  const { decision, approvals } = data;
  return (
    <EditSheet
      title="Edit decision"
      fields={decisionFields}
      item={decision}
      values={decisionValues(decision, approvals)}
      draftKey={`decision:${decision.id}`}
      about={aboutItem(data, decision.id, decision.question)}
      work={(edit) => ({ type: 'decision.update', ...edit })}
      check={(changes) => choiceProblem({ ...decision, ...changes })}
      consequences={(change) => consequencesBetween(data, overlayDecision(data, change))}
      onClose={onClose}
    >
      <Inputs around={data} />
      <DeleteButton
        noun="decision"
        warning="Its approvals and comments go with it, and assertions lose their link to it."
        intent={{ type: 'decision.delete', target: decision.id }}
        consequences={() => consequencesBetween(data, null)}
        onDone={() => leave(go, { name: 'Decisions', params: { id: data.program.id } })}
      />
    </EditSheet>
  );
}
