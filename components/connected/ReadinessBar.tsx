import type { ReactNode } from 'react';
import { type Breakdown, RATINGS } from '@domain/model';
import { answeredIn, READY_FROM_PCT } from '@domain/readiness';
import { Bar } from '@/components/design/Bar';
import { Chip } from '@/components/design/Chip';
import { Text } from '@/components/design/Text';
import { type Look, STATES } from '@/constants/states';
import { counted, formatPct } from '@/lib/format';
import type { MilestoneRow } from '@/lib/reads/parts';

/** A milestone, or a record of one. */
type Props = {
  score: Pick<MilestoneRow, 'state' | 'readiness_pct'> & Partial<Pick<MilestoneRow, 'open_conditions' | 'deleted_at'>>;
};

function lookOf({ state, open_conditions = 0, deleted_at }: Props['score']): Look {
  const look = STATES[deleted_at ? 'Deleted' : state];
  return state === 'Passed' && open_conditions > 0
    ? { ...look, label: `${look.label}, ${counted(open_conditions, 'condition')} open`, tone: 'warn' }
    : look;
}

export const stateInWords = (score: Props['score']): string => lookOf(score).label;

export const scoreInWords = (score: Props['score']): string =>
  `${formatPct(score.readiness_pct)}, ${stateInWords(score)}`;

export function GateChip({ score }: Props): ReactNode {
  return <Chip {...lookOf(score)} />;
}

export function ScoreFigure({ score: { readiness_pct } }: Props): ReactNode {
  return <Text kind={readiness_pct === null ? 'noFigure' : 'figure'}>{formatPct(readiness_pct)}</Text>;
}

export function ScoreAndState({ score }: Props): ReactNode {
  return (
    <>
      <Text kind="strong">{formatPct(score.readiness_pct)}</Text>
      <GateChip score={score} />
    </>
  );
}

/** A gate's score against the mark from which it is Ready. */
export function ReadinessBar({ score }: Props): ReactNode {
  return (
    <Bar
      whole={100}
      mark={READY_FROM_PCT}
      parts={[{ amount: score.readiness_pct ?? 0, tone: STATES[score.state].tone }]}
    />
  );
}

export function BreakdownBar({ breakdown }: { breakdown: Breakdown }): ReactNode {
  const parts = RATINGS.map((rating) => ({ amount: breakdown[rating], tone: STATES[rating].tone }));
  return <Bar whole={answeredIn(breakdown) + breakdown.Unrated} parts={parts} />;
}
