import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { Taken } from '@domain/consent';
import { handOver, handOverFields, type HandOverTerms, type Holding } from '@domain/handOver';
import type { Refusal } from '@domain/refusal';
import { hasLeft } from '@domain/seats';
import { CommandSheet } from '@/components/connected/form/CommandSheet';
import { SelectField } from '@/components/connected/form/SelectField';
import { NoData } from '@/components/connected/Unloaded';
import { Avatar } from '@/components/design/Avatar';
import { Button } from '@/components/design/Button';
import { Choice } from '@/components/design/Choice';
import { Row } from '@/components/design/Row';
import { Sheet } from '@/components/design/Sheet';
import { Text } from '@/components/design/Text';
import { useRead } from '@/hooks/useRead';
import { formatNumber, joined } from '@/lib/format';
import type { ReadData } from '@/lib/reads/catalog';
import type { Giver } from '@/lib/reads/members';
import { Listing } from './Listing';

const NO_TERMS: HandOverTerms = { receiver_id: null, milestone_id: null, with_objections: false };
const NOTHING_MOVES = 'There is nothing to hand over here.';
const DUTIES = { rater: 'Rates this', approver: 'Approves this', owner: 'Owns this' };

const inWords = ({ title, role, item_type, is_against }: Holding): { title: string; detail: string } => ({
  title,
  detail: joined(`${DUTIES[role]} ${item_type}`, is_against && (role === 'rater' ? 'objected' : 'rejected')),
});

function Skipped({ holdings }: { holdings: Holding[] }): ReactNode {
  return (
    <Listing
      tone="warn"
      icon="ban"
      title="Skipped"
      text="The receiver already rates or approves these."
      rows={holdings.map(inWords)}
    />
  );
}

function Preview({ holdings }: { holdings: Holding[] }): ReactNode {
  const { value, onChange } = useController<HandOverTerms, 'with_objections'>({ name: 'with_objections' }).field;
  const terms = { ...NO_TERMS, ...useWatch<HandOverTerms>() };
  const { moved, skipped } = handOver(holdings, terms);
  const against = handOver(holdings, { ...terms, receiver_id: null, with_objections: true }).moved.filter(
    (held) => held.is_against,
  );
  return (
    <>
      {against.length > 0 && (
        <Choice
          role="checkbox"
          title={`Also their objections and rejections (${formatNumber(against.length)})`}
          detail="These are set aside, and the receiver answers anew"
          checked={value}
          onPress={() => onChange(!value)}
        />
      )}
      {moved.length === 0 && <Text>{NOTHING_MOVES}</Text>}
      <Listing tone="good" icon="exchange" title="Moves" rows={moved.map(inWords)} />
      <Skipped holdings={skipped} />
    </>
  );
}

type Props = { giver: Giver; onClose(): void };

export function HandOverSheet(
  props: Props & { data: ReadData['members']; onHandedOver(terms: HandOverTerms): void },
): ReactNode {
  const { data, giver, onHandedOver, onClose } = props;
  const read = useRead('holdings', { target: giver.id });
  const holdings = read.data?.rows;
  const receivers = data.members.filter((member) => !hasLeft(member) && member.id !== giver.id);

  function check(terms: HandOverTerms): Refusal | null {
    if (!holdings) return { kind: 'invalid', message: 'Their work is not loaded yet.' };
    return handOver(holdings, terms).moved.length > 0 ? null : { kind: 'invalid', message: NOTHING_MOVES };
  }

  const isListed = ({ item_id }: Taken): boolean =>
    !!holdings?.some((held) => held.is_against && held.item_id === item_id);

  return (
    <CommandSheet
      title="Hand over work"
      fields={handOverFields}
      values={NO_TERMS}
      draftKey={`hand-over:${giver.id}`}
      programId={data.program.id}
      check={check}
      intent={(terms) => ({ type: 'member.hand_over', target: giver.id, ...terms })}
      isListed={isListed}
      submit={{ label: 'Hand over' }}
      done="Work handed over"
      onDone={(_id, terms) => terms && onHandedOver(terms)}
      onClose={onClose}
    >
      <Row
        leading={<Avatar name={giver.name} />}
        title={giver.name}
        detail="What they have not answered or finished moves. Their answers stay."
      />
      <SelectField
        name="receiver_id"
        none="Choose someone"
        options={receivers.map(({ id, name, status }) => ({
          value: id,
          label: status === 'invited' ? `${name} (invited)` : name,
        }))}
      />
      {read.data ? (
        <>
          <SelectField
            name="milestone_id"
            none="The whole program"
            options={read.data.milestones.map(({ id, name }) => ({ value: id, label: name }))}
          />
          <Preview holdings={read.data.rows} />
        </>
      ) : (
        <NoData read={read} />
      )}
    </CommandSheet>
  );
}

/** What a hand-over skipped, if anything. It is read anew, as a colleague may have acted since the preview. */
export function SkippedSheet({ giver, terms, onClose }: Props & { terms: HandOverTerms }): ReactNode {
  const { skipped } = handOver(useRead('holdings', { target: giver.id }).data?.rows ?? [], terms);
  if (skipped.length === 0) return null;
  return (
    <Sheet title="Not everything moved" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <Skipped holdings={skipped} />
      <Text>You can hand these over to someone else.</Text>
    </Sheet>
  );
}
