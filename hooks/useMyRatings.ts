import { useState } from 'react';
import { useStore } from 'zustand';
import { remarkFields, remarkProblem } from '@domain/fields';
import { type Assertion, type Id, type Rating, RATINGS } from '@domain/model';
import { awaitsAnswer, mayRate } from '@domain/seats';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { type AssertionRead, mySeat } from '@/lib/reads/assertion';
import { aboutItem } from '@/lib/reads/parts';
import { isFrozen } from '@/lib/reads/seats';

export type Input = { value: Rating; comment: string };

/** The viewer's unsaved ratings on one Assertion screen. Each is a draft until it is saved. */
export type MyRatings = {
  /** Only those for which the screen has controls. */
  inputs: Partial<Record<Id, Input>>;
  problem: { id: Id; message: string } | null;
  /** What the assertion in front waits for. */
  due: 'answer' | 'confirmation' | null;
  /** Null takes the input back. */
  enter(assertion: Assertion, input: Input | null): void;
  /** Queues every input or, with none, confirms what is due. False when an input is at fault. */
  save(): Promise<boolean>;
  /** Queues the saved rating again, on the assertion as it is now. */
  confirm(assertion: Assertion): Promise<void>;
};

export const ratingDraftKey = (id: Id): string => `rating:${id}`;

const problemWith = ({ value, comment }: Input): string | undefined =>
  (remarkFields.safeParse({ comment }).error?.issues[0] ?? remarkProblem(value, comment.trim()))?.message;

export function useMyRatings(data: AssertionRead, front: Assertion | undefined): MyRatings {
  const { drafts, writer } = useWorkspace();
  const stored = useStore(drafts.state);
  const [problem, setProblem] = useState<MyRatings['problem']>(null);

  const entered = data.assertions.flatMap((assertion) => {
    const seat = mySeat(data, assertion.id);
    const hasControls = !isFrozen(data) && (assertion.id === front?.id ? mayRate(data.program.me, seat) : seat);
    const typed = stored.get(ratingDraftKey(assertion.id))?.values;
    const value = RATINGS.find((rating) => rating === typed?.value);
    return value && hasControls ? [{ assertion, input: { value, comment: String(typed?.comment ?? '') } }] : [];
  });
  const frontSeat = front && mySeat(data, front.id);
  const due =
    front && frontSeat && awaitsAnswer(frontSeat, front) ? (frontSeat.value ? 'confirmation' : 'answer') : null;

  function enter({ id, statement }: Assertion, input: Input | null): void {
    const about = { program_id: data.program.id, item_id: data.top_id, title: `Rating of “${statement}”` };
    drafts.type(ratingDraftKey(id), { ...about, values: input ?? {} });
    setProblem(null);
  }

  async function send(assertion: Assertion, { value, comment }: Input): Promise<void> {
    const { id: target, statement, basis_revision: seen } = assertion;
    const version = mySeat(data, target)?.version ?? 0;
    await writer.queue({
      about: aboutItem(data, data.top_id, statement),
      work: { type: 'assertion.rate', target, version, value, comment: comment.trim(), seen },
    });
    enter(assertion, null);
  }

  async function confirm(assertion: Assertion): Promise<void> {
    const seat = mySeat(data, assertion.id);
    if (seat?.value) await send(assertion, { value: seat.value, comment: seat.comment ?? '' });
  }

  async function save(): Promise<boolean> {
    const [fault] = entered.flatMap(({ assertion, input }) => {
      const message = problemWith(input);
      return message ? [{ id: assertion.id, message }] : [];
    });
    const untouched = entered.length === 0 ? front : undefined;
    const blocker =
      fault ?? (untouched && due === 'answer' ? { id: untouched.id, message: 'Choose an assessment' } : null);
    setProblem(blocker);
    if (blocker) return false;

    if (untouched && due === 'confirmation') await confirm(untouched);
    for (const { assertion, input } of entered) await send(assertion, input);
    return true;
  }

  const inputs = Object.fromEntries(entered.map(({ assertion, input }) => [assertion.id, input]));
  return { inputs, problem, due, enter, save, confirm };
}
