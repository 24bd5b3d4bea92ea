import { type ReactNode, useState } from 'react';
import type { Id } from '@domain/model';
import { mayRate } from '@domain/seats';
import { FamilyList, FrontCard } from '@/components/assertion/Assessments';
import { Discussion } from '@/components/assertion/Discussion';
import { Evidence } from '@/components/assertion/Evidence';
import { SaveBar } from '@/components/assertion/SaveBar';
import { Statement } from '@/components/assertion/Statement';
import { Body } from '@/components/connected/Body';
import { ProgramStrip } from '@/components/connected/ProgramStrip';
import { Screen } from '@/components/connected/Screen';
import { SetAsideList } from '@/components/connected/SetAsideList';
import { StrandedDrafts } from '@/components/connected/sync/DraftList';
import { Unloaded } from '@/components/connected/Unloaded';
import { Columns } from '@/components/design/Columns';
import { IconButton } from '@/components/design/IconButton';
import { AssertionEditor, NewAssertion } from '@/components/editors/AssertionEditor';
import { FollowUpHost } from '@/components/editors/FollowUpHost';
import { useLookAhead } from '@/hooks/useLookAhead';
import { ratingDraftKey, useMyRatings } from '@/hooks/useMyRatings';
import { type Read, useRead } from '@/hooks/useRead';
import { type AssertionRead, awaited, firstInFront, mySeat } from '@/lib/reads/assertion';
import type { ReadKey } from '@/lib/reads/catalog';
import { isLead } from '@/lib/reads/parts';
import { type AssertionRow, isFrozen } from '@/lib/reads/seats';
import type { ScreenProps } from './props';

type Props = ScreenProps<'Assertion'> & { read: Read<AssertionRead>; data: AssertionRead; top: AssertionRow };

// The gate has my next assertions, and lets a rating move the score before the server answers.
const myGate = (data: AssertionRead): ReadKey[] =>
  awaited(data).length > 0 && !isFrozen(data) ? [['my_gate', { target: data.milestone.id }]] : [];

function Family({ route, navigation, read, data, top }: Props): ReactNode {
  const { program, milestone, assertions } = data;
  useLookAhead(data, myGate);
  const [usualFront] = useState(() => firstInFront(data, route.params.id));
  const [editing, setEditing] = useState<Id | 'new' | null>(null);

  const front =
    assertions.find(({ id }) => id === (route.params.focus ?? usualFront)) ??
    (assertions.length === 1 ? top : undefined);
  const ratings = useMyRatings(data, front);
  const edited = assertions.find(({ id }) => id === editing);
  const frozen = isFrozen(data);
  const waiting = frozen ? 0 : awaited(data).length + data.ahead.beyond;
  const editor = (id: Id | 'new'): (() => void) | undefined =>
    isLead(program) && !frozen ? (): void => setEditing(id) : undefined;
  const editTop = editor(top.id);

  const hasForm = (id: Id, key: string): boolean =>
    assertions.some((assertion) => assertion.id === id) &&
    (key.startsWith('comment:') || (!frozen && (key !== ratingDraftKey(id) || mayRate(program.me, mySeat(data, id)))));

  const bringToFront = (focus: Id): void => navigation.setParams({ focus, rater: undefined });

  return (
    <Screen
      read={read}
      eyebrow={waiting > 0 ? `${waiting} waiting for you` : milestone.name}
      title="Assertion"
      parent={{ name: 'Milestone', params: { id: milestone.id } }}
      actions={editTop && <IconButton label="Edit assertion" icon="pencil" onPress={editTop} />}
    >
      <ProgramStrip program={program} milestone={milestone} />
      <Body read={read} subject={front?.id} wide>
        <Columns
          main={
            <>
              <Statement top={top} milestone={milestone} isSection={!!front?.parent_assertion_id} />
              <StrandedDrafts itemId={top.id} isReachable={hasForm} />
              {front ? (
                <FrontCard
                  data={data}
                  assertion={front}
                  ratings={ratings}
                  rater={route.params.rater}
                  onEdit={editor(front.id)}
                />
              ) : (
                <Evidence data={data} of={[top]} />
              )}
              <FamilyList
                data={data}
                ratings={ratings}
                front={front}
                onPick={({ id }) => bringToFront(id)}
                onAdd={editor('new')}
              />
              <SetAsideList answers={data.set_aside} />
            </>
          }
          side={<Discussion data={data} top={top} isLoading={!read.error} />}
        />
      </Body>
      {!frozen && <SaveBar data={data} ratings={ratings} front={front} onFront={bringToFront} />}
      {editing === 'new' && <NewAssertion data={data} parentId={top.id} onClose={() => setEditing(null)} />}
      {edited && <AssertionEditor data={data} assertion={edited} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

export function AssertionScreen(props: ScreenProps<'Assertion'>): ReactNode {
  const read = useRead('assertion', { target: props.route.params.id });
  const { data } = read;
  const top = data?.assertions.find(({ id }) => id === data.top_id);
  if (!data || !top) return <Unloaded read={read} title="Assertion" />;
  return (
    <FollowUpHost key={top.id} data={data}>
      <Family {...props} read={read} data={data} top={top} />
    </FollowUpHost>
  );
}
