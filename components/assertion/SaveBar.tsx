import { type ReactNode, useEffect } from 'react';
import type { Assertion, Id } from '@domain/model';
import { Button } from '@/components/common/Button';
import { Footer } from '@/components/common/Footer';
import { Wrap } from '@/components/common/Wrap';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import type { Answers } from '@/hooks/useAnswers';
import { leave, useGo } from '@/hooks/useGo';
import { type AssertionRead, mySeat, unanswered } from '@/lib/reads/assertion';
import { toast } from '@/lib/toast';

type Props = { data: AssertionRead; answers: Answers; front: Assertion | undefined; onFront(id: Id): void };

export function SaveBar({ data, answers, front, onFront }: Props): ReactNode {
  const go = useGo();
  const { reader } = useWorkspace();
  const { start } = useAction();

  const waiting = unanswered(data);
  const position = waiting.findIndex(({ focus }) => focus === front?.id);
  const [next] = [...waiting.slice(position + 1), ...waiting.slice(0, Math.max(position, 0))].filter(
    ({ focus }) => !answers.inputs[focus],
  );
  const hasInput = Object.values(answers.inputs).some(Boolean);
  const due = front && mySeat(data, front.id)?.value === null ? front : undefined;

  // Fetched while the answer is being given, so that "Save and next" has nothing to wait for.
  const upcoming = hasInput && next?.id !== data.top_id ? next?.id : undefined;
  useEffect(() => {
    if (upcoming && !reader.cached('assertion', { target: upcoming }))
      reader.preload('assertion', { target: upcoming }).catch(() => {});
  }, [reader, upcoming]);

  async function saveAndMove(): Promise<void> {
    if (!(await answers.save(due))) return;
    if (next) return next.id === data.top_id ? onFront(next.focus) : go.replace('Assertion', next);
    toast('That was your last one for this gate');
    leave(go, { name: 'Milestone', params: { id: data.milestone.id } });
  }

  if (!hasInput && waiting.length === 0) return null;
  const moveLabel = hasInput || due ? (next ? 'Save and next' : 'Save and finish') : 'Next unanswered';
  return (
    <Footer>
      <Wrap>
        {(hasInput || due) && (
          <Button
            label="Save"
            kind={waiting.length > 0 ? 'secondary' : 'primary'}
            grow={waiting.length === 0}
            onPress={() => start(() => answers.save(due))}
          />
        )}
        {waiting.length > 0 && <Button grow label={moveLabel} onPress={() => start(saveAndMove)} />}
      </Wrap>
    </Footer>
  );
}
