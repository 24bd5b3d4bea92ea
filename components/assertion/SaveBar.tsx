import { type ReactNode, useEffect } from 'react';
import { isEmpty } from '@domain/changes';
import type { Assertion, Id } from '@domain/model';
import { Button } from '@/components/design/Button';
import { Footer } from '@/components/design/Footer';
import { Wrap } from '@/components/design/Wrap';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { leave, useGo } from '@/hooks/useGo';
import type { MyRatings } from '@/hooks/useMyRatings';
import { useSettling } from '@/hooks/useSettling';
import { type AssertionRead, awaited } from '@/lib/reads/assertion';
import { toast } from '@/lib/toast';

type Props = { data: AssertionRead; ratings: MyRatings; front: Assertion | undefined; onFront(id: Id): void };

export function SaveBar({ data, ratings, front, onFront }: Props): ReactNode {
  const go = useGo();
  const { reader } = useWorkspace();
  const { start } = useAction();
  // One tap confirms, so the second half of a double tap must not confirm the next one.
  const settling = useSettling(front?.id);

  const waiting = awaited(data);
  const position = waiting.findIndex(({ focus }) => focus === front?.id);
  // From the one in front, which is next itself when only others were rated.
  const ahead = [...waiting.slice(Math.max(position, 0)), ...waiting.slice(0, Math.max(position, 0))];
  const hasInput = !isEmpty(ratings.inputs);
  const next = ahead.find(({ focus }) => (hasInput ? !ratings.inputs[focus] : focus !== front?.id));

  // Fetched while the answer is being given, so that moving on has nothing to wait for.
  const upcoming = (hasInput || ratings.due === 'confirmation') && next?.id !== data.top_id ? next?.id : undefined;
  useEffect(() => {
    if (upcoming && !reader.cached('assertion', { target: upcoming }))
      reader.preload('assertion', { target: upcoming }).catch(() => {});
  }, [reader, upcoming]);

  async function saveAndMove(): Promise<void> {
    if (!(await ratings.save())) return;
    if (next) return next.id === data.top_id ? onFront(next.focus) : go.replace('Assertion', next);
    toast(
      data.ahead.beyond > 0 ? 'More of this gate waits for you in My Work' : 'That was your last one for this gate',
    );
    leave(go, { name: 'Milestone', params: { id: data.milestone.id } });
  }

  if (!hasInput && waiting.length === 0) return null;
  const confirms = !hasInput && ratings.due === 'confirmation';
  const saves = hasInput || ratings.due === 'answer';
  const moveLabel =
    saves || confirms ? `${confirms ? 'Confirm' : 'Save'} and ${next ? 'next' : 'finish'}` : 'Next unanswered';
  return (
    <Footer>
      <Wrap>
        {saves && (
          <Button
            label="Save"
            kind={waiting.length > 0 ? 'secondary' : 'primary'}
            grow={waiting.length === 0}
            onPress={() => start(ratings.save)}
          />
        )}
        {waiting.length > 0 && (
          <Button grow label={moveLabel} disabled={confirms && settling} onPress={() => start(saveAndMove)} />
        )}
      </Wrap>
    </Footer>
  );
}
