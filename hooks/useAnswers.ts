import { useState } from 'react';
import { type CommandOf, type Intent, problemWith } from '@domain/commands';
import { seenNow } from '@domain/evidence';
import { type Assertion, type Id, type Rating, RATINGS } from '@domain/model';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { type AssertionRead, evidenceOf, mySeat } from '@/lib/reads/assertion';
import { aboutItem } from '@/lib/reads/parts';

export type Input = { value: Rating; comment: string };

/** The viewer's unsaved answers on one Assertion screen. Each is a draft until it is saved. */
export type Answers = {
  inputs: Partial<Record<Id, Input>>;
  problem: { id: Id; message: string } | null;
  /** Null takes the input back. */
  enter(id: Id, input: Input | null): void;
  /** Queues every input, or returns false when one is at fault. With no input at all, `due` is at fault. */
  save(due: Assertion | undefined): Promise<boolean>;
  /** Queues one answer as it stands. */
  send(assertion: Assertion, input: Input): Promise<void>;
};

const draftKey = (id: Id): string => `rating:${id}`;

export function useAnswers(data: AssertionRead): Answers {
  const { drafts, writer } = useWorkspace();
  const [problem, setProblem] = useState<Answers['problem']>(null);
  const [inputs, setInputs] = useState<Answers['inputs']>(() =>
    Object.fromEntries(
      data.assertions.map(({ id }) => {
        const typed = drafts.get(draftKey(id))?.values;
        const value = RATINGS.find((rating) => rating === typed?.value);
        return [id, value && { value, comment: String(typed?.comment ?? '') }];
      }),
    ),
  );

  function enter(id: Id, input: Input | null): void {
    drafts.set(draftKey(id), input && { program_id: data.program.id, values: input });
    setInputs((all) => ({ ...all, [id]: input ?? undefined }));
    setProblem(null);
  }

  const rating = (assertion: Assertion, { value, comment }: Input): Intent<CommandOf<'assertion.rate'>> => ({
    type: 'assertion.rate',
    target: assertion.id,
    version: mySeat(data, assertion.id)?.version ?? 0,
    value,
    comment: comment.trim(),
    seen: seenNow(assertion, evidenceOf(data, assertion)),
  });

  async function send(assertion: Assertion, input: Input): Promise<void> {
    await writer.queue({ about: aboutItem(data, data.top_id, assertion.statement), work: rating(assertion, input) });
    enter(assertion.id, null);
  }

  async function save(due: Assertion | undefined): Promise<boolean> {
    const entered = data.assertions.flatMap((assertion) => {
      const input = inputs[assertion.id];
      return input ? [{ assertion, input }] : [];
    });
    const [fault] = entered.flatMap(({ assertion, input }) => {
      const refusal = problemWith(rating(assertion, input));
      return refusal ? [{ id: assertion.id, message: refusal.message }] : [];
    });
    const blocker = fault ?? (due && entered.length === 0 ? { id: due.id, message: 'Choose an assessment' } : null);
    setProblem(blocker);
    if (blocker) return false;

    for (const { assertion, input } of entered) await send(assertion, input);
    return true;
  }

  return { inputs, problem, enter, save, send };
}
