import { type ReactNode, useState } from 'react';
import { isOpen } from '@domain/gate';
import { awaitsAnswer } from '@domain/seats';
import { NeedsConnection } from '@/components/connected/NeedsConnection';
import { Button } from '@/components/design/Button';
import { Footer } from '@/components/design/Footer';
import { Wrap } from '@/components/design/Wrap';
import { useGo } from '@/hooks/useGo';
import { useOnline } from '@/hooks/useOnline';
import { counted } from '@/lib/format';
import { type Gate, maySteer } from '@/lib/reads/milestone';
import { addressOf, isFrozen } from '@/lib/reads/seats';
import { PassSheet } from './PassSheet';
import { ReopenSheet } from './ReopenSheet';
import { ReviewSheet } from './ReviewSheet';

const SHEETS = { review: ReviewSheet, pass: PassSheet, reopen: ReopenSheet };

/** The main actions: answering one's own open seats, and a lead's review, passing and reopening. */
export function GateBar({ gate }: { gate: Gate }): ReactNode {
  const { program, milestone, placed } = gate;
  const go = useGo();
  const disabled = !useOnline();
  const [asking, setAsking] = useState<keyof typeof SHEETS | null>(null);
  const Asked = asking && SHEETS[asking];
  const steers = maySteer(gate);
  const mine = isFrozen(gate)
    ? []
    : placed.filter(({ seat, assertion }) => seat.membership_id === program.me.id && awaitsAnswer(seat, assertion));
  const [next] = mine;
  if (!steers && !next) return null;

  return (
    <Footer>
      {next && (
        <Button
          label={
            mine.every(({ seat }) => seat.value)
              ? `Confirm ${counted(mine.length, 'answer')}`
              : `Answer ${counted(mine.length, 'assertion')}`
          }
          onPress={() => go.navigate('Assertion', addressOf(next.assertion))}
        />
      )}
      {steers && isOpen(milestone) && (
        <>
          <Wrap>
            <Button
              grow
              kind="secondary"
              label="Record a review"
              disabled={disabled}
              onPress={() => setAsking('review')}
            />
            <Button
              grow
              kind={milestone.state === 'Ready' && !next ? 'primary' : 'secondary'}
              icon="lock"
              label="Mark as Passed"
              disabled={disabled}
              onPress={() => setAsking('pass')}
            />
          </Wrap>
          <NeedsConnection action="Passing or reviewing" />
        </>
      )}
      {steers && !isOpen(milestone) && (
        <>
          <Button
            kind="secondary"
            icon="unlock"
            label="Reopen gate"
            disabled={disabled}
            onPress={() => setAsking('reopen')}
          />
          <NeedsConnection action="Reopening" />
        </>
      )}
      {Asked && <Asked gate={gate} onClose={() => setAsking(null)} />}
    </Footer>
  );
}
