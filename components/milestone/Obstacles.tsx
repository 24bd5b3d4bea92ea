// The parts of "What stands in the way". The confirmation for passing shows them too, without links.
import type { ReactNode } from 'react';
import type { Assertion, Id } from '@domain/model';
import { FollowUps } from '@/components/connected/FollowUps';
import { Remark } from '@/components/connected/Remark';
import { AfterFirstPaint } from '@/components/design/AfterFirstPaint';
import { Avatar } from '@/components/design/Avatar';
import { Capped } from '@/components/design/Capped';
import { Row } from '@/components/design/Row';
import { type IconName, STATES } from '@/constants/states';
import { holderOf } from '@/lib/format';
import type { Obstacles } from '@/lib/obstacles';
import type { Gate, PlacedSeat } from '@/lib/reads/milestone';

const IN_VIEW = 2;

export type ObstacleProps = { gate: Gate; obstacles: Obstacles; onOpen?(assertion: Assertion, rater?: Id): void };

export function Remarks({ gate, obstacles: { objections, concerns }, onOpen }: ObstacleProps): ReactNode {
  const isLinked = onOpen !== undefined;
  const remark = ({ seat, assertion }: PlacedSeat): ReactNode => (
    <Remark
      key={assertion.id + seat.membership_id}
      data={gate}
      seat={seat}
      brief={isLinked}
      onPress={onOpen && (() => onOpen(assertion, seat.membership_id))}
    >
      <FollowUps data={gate} seat={seat} listed={isLinked} />
    </Remark>
  );
  return (
    <>
      {objections.slice(0, IN_VIEW).map(remark)}
      <AfterFirstPaint unless={!isLinked || objections.length < IN_VIEW}>
        <Capped items={objections.slice(IN_VIEW)} first={1} noun="objections">
          {remark}
        </Capped>
        <Capped items={concerns} first={isLinked && objections.length > 0 ? 1 : 3} noun="concerns">
          {remark}
        </Capped>
      </AfterFirstPaint>
    </>
  );
}

type Flag = [icon: IconName | undefined, title: string, assertion: Assertion];

/** Sections without an answer, assertions that need a person, and ratings that need a second look. */
export function Flagged({ gate: { people, program }, obstacles, onOpen }: ObstacleProps): ReactNode {
  const holder = ({ seat }: PlacedSeat): string => holderOf(people, seat.membership_id, program.me.id, seat);
  const { Unassigned, ChangedSinceRated } = STATES;
  const list = <Item,>(items: Item[], noun: string, flag: (item: Item) => Flag): ReactNode => (
    <Capped items={items} first={2} noun={noun}>
      {(item, index) => {
        const [icon = 'flag', title, assertion] = flag(item);
        return (
          <Row
            key={index}
            leading={<Avatar icon={icon} tone="warn" />}
            title={title}
            detail={assertion.statement}
            onPress={onOpen && (() => onOpen(assertion))}
          />
        );
      }}
    </Capped>
  );
  return (
    <>
      {list(obstacles.silent, 'unanswered sections', (top) => ['question', 'Nobody has answered', top])}
      {list(obstacles.unassigned, 'unassigned', (assertion) => [Unassigned.icon, Unassigned.label, assertion])}
      {list(obstacles.vacated, 'seats of leavers', (one) => [Unassigned.icon, holder(one), one.assertion])}
      {list(obstacles.changed, 'changed since rated', (one) => [
        ChangedSinceRated.icon,
        `${holder(one)}: changed since rated`,
        one.assertion,
      ])}
    </>
  );
}
