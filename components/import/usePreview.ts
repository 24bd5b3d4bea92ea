import { useMemo } from 'react';
import { day } from '@domain/input/day';
import type { Reading } from '@domain/input/reading';
import type { Day } from '@domain/model';
import { useToday } from '@/hooks/useToday';
import type { DateChoice } from '@/lib/import/dates';
import { type Layout, proposeLayout } from '@/lib/import/layout';
import type { Choices, Question, Role } from '@/lib/import/model';
import { directoryOf } from '@/lib/import/people';
import { type Decisions, type Preview, previewOf } from '@/lib/import/preview';
import { readRows } from '@/lib/import/rows';
import type { Sheet } from '@/lib/import/sheet';
import { type ImportRead, kindOf } from '@/lib/reads/import';

/** All that the lead has chosen. */
export type Picks = Omit<Choices, 'roles'> &
  Omit<Decisions, 'dates'> & {
    layout?: Layout;
    /** By row key: the role that the row had before the lead made it an item. */
    madeItems?: Partial<Record<string, Role>>;
    leftOut?: string[];
    dating?: { typed?: string; leaveOut?: boolean; dropsOld?: boolean };
  };

export type Picking = { picks: Picks; onPick(picked: Picks): void };

function dateChoiceOf(date: Day | undefined, { leaveOut, dropsOld }: Picks['dating'] = {}): DateChoice | undefined {
  if (leaveOut) return 'leaveOut';
  return date ? { date, keepOldAsBaseline: !dropsOld } : undefined;
}

/** Each step is worked out again only when a choice bears on it. */
export function usePreview(
  stored: ImportRead,
  sheets: Sheet[],
  { layout: picked, madeItems, leftOut, answers, moveRest, meanings, identities, takesFile, dating }: Picks,
): { layout: Layout; reading: Reading<Preview & { questions: Question[] }> } {
  const kind = kindOf(stored);
  const today = useToday(stored.program);
  const layout = useMemo(() => picked ?? proposeLayout(kind, sheets), [kind, sheets, picked]);

  const written = useMemo(() => {
    const roles: Choices['roles'] = {};
    for (const [key, was] of Object.entries(madeItems ?? {})) roles[key] = was && 'item';
    for (const key of leftOut ?? []) roles[key] = 'leftOut';
    return readRows(kind, sheets, layout, { roles, answers, moveRest }, directoryOf(stored.members));
  }, [kind, sheets, layout, madeItems, leftOut, answers, moveRest, stored.members]);

  const { typed = '', leaveOut, dropsOld } = dating ?? {};
  const date = day.safeParse(typed).data;
  const reading = useMemo(() => {
    if ('problem' in written) return written;
    const { table, rows, questions } = written.value;
    const decisions = { meanings, identities, takesFile, dates: dateChoiceOf(date, { leaveOut, dropsOld }) };
    return { value: { ...previewOf(table, rows, stored, decisions, today), questions } };
  }, [written, stored, meanings, identities, takesFile, date, leaveOut, dropsOld, today]);

  return { layout, reading };
}
