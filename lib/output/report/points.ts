// What was said against a gate: its objections, what was set aside, and its concerns.
import type { Timestamp } from '@domain/model';
import { SET_ASIDE_NOUNS, STATES } from '@/constants/states';
import { isolate } from '../../bidi';
import { counted, joined } from '../../format';
import type { Report } from './report';

/** The gravest first. */
export const POINT_KINDS = ['NotReady', 'SetAside', 'Concerns'] as const;

export type Point = {
  kind: (typeof POINT_KINDS)[number];
  /** The wording that it was said of. */
  title: string;
  comment: string;
  /** Who set it aside and why, or its marks. */
  fate: string;
  author: string;
  at: Timestamp | null;
};

export function pointsOf({ sections, details, timeOf }: Report): Point[] {
  const standing = sections
    .flatMap(({ top, subs }) => [top, ...subs])
    .flatMap(({ statement, seats }) =>
      seats.flatMap(({ value, comment, holder, updated_at, rated_on, unconfirmed }): Point[] => {
        if (value === null || value === 'Ready') return [];
        const fate = joined(rated_on && STATES.ChangedSinceRated.label, unconfirmed && STATES.ToConfirm.label);
        const title = rated_on?.statement ?? statement;
        return [{ kind: value, title, comment: comment ?? '', fate, author: holder, at: updated_at }];
      }),
    );
  const setAside = details.set_aside.map(({ title, value, comment, author, given_at, by, reason, at }): Point => {
    const why = reason ? isolate(reason) : 'No reason was recorded.';
    const fate = `Was ${STATES[value].label}. Set aside by ${isolate(by)} on ${timeOf(at)}: ${why}`;
    return { kind: 'SetAside', title, comment: comment ?? '', fate, author, at: given_at };
  });
  const points = [...standing, ...setAside];
  return POINT_KINDS.flatMap((kind) => points.filter((point) => point.kind === kind));
}

/** "2 objections · 1 set aside · 4 concerns". */
export const pointsInWords = (points: readonly Point[]): string =>
  joined(
    ...POINT_KINDS.map((kind) => {
      const { length } = points.filter((point) => point.kind === kind);
      if (length === 0) return null;
      return kind === 'SetAside' ? counted(length, 'set aside', 'set aside') : counted(length, SET_ASIDE_NOUNS[kind]);
    }),
  );
