// A row's values as an item holds them. Each distinct word for a person, status or milestone is matched once.
import type { FieldValues } from '@domain/model';
import { folded } from '@domain/words';
import type { ImportRead } from '../reads/import';
import type { Columns, ImportKind } from './columns';
import { matchMilestone, matchStatus } from './matching';
import type { ImportRow } from './model';
import { type Directory, matchPerson, type Mention } from './people';

export type TermKind = 'person' | 'status' | 'milestone' | 'section';

/** A word for the lead to settle. Its `meaning` is an id, a status, an address to invite, or '' for nothing. */
export type Term = { id: string; kind: TermKind; text: string; email: string | null; meaning: string };

/** `terms` are those of its words that the lead can settle. */
export type Translation = { values: FieldValues; terms: Term[] };

type Setting = Pick<ImportRead, 'milestones'> & {
  kind: ImportKind;
  columns: Columns;
  directory: Directory;
  /** By term id. */
  meanings: Partial<Record<string, string>>;
};

export function translator(setting: Setting): (row: ImportRow) => Translation {
  const { kind, columns, directory, milestones, meanings } = setting;
  const matches = new Map<string, string | null | undefined>();

  return ({ values: cells }) => {
    const terms: Term[] = [];

    function meaningOf(term: Omit<Term, 'meaning'>, match: () => string | null | undefined): string | undefined {
      const spelling = `${term.kind} ${term.text}`;
      if (!matches.has(spelling)) matches.set(spelling, match());
      const matched = matches.get(spelling);
      // That a section has a milestone's name is only a proposal.
      if (matched && term.kind !== 'section') return matched;
      const meaning = meanings[term.id] ?? matched ?? '';
      terms.push({ ...term, meaning });
      return meaning || undefined;
    }

    const word = (termKind: TermKind, text: string | undefined): string | undefined =>
      text &&
      meaningOf({ id: `${termKind} ${folded(text)}`, kind: termKind, text, email: null }, () =>
        termKind === 'status' ? matchStatus(text) : matchMilestone(text, milestones)?.id,
      );

    const people = (mentions: Mention[] | undefined): string[] | undefined =>
      mentions?.flatMap((mention) => {
        const { key, name, email } = mention;
        const term = { id: `person ${key}`, kind: 'person', text: email ?? name, email } as const;
        return meaningOf(term, () => matchPerson(mention, directory)?.id) ?? [];
      });

    const { assignees, owner, approvers, status, milestone, ...plain } = cells;
    if (kind === 'checklist') {
      const { reference, title: statement, description: guidance } = plain;
      return { terms, values: { reference, statement, guidance, assignee_ids: people(assignees) } };
    }
    const state = word('status', status);
    const values = {
      ...plain,
      owner_id: people(owner)?.[0],
      approver_ids: people(approvers),
      working_status: state === 'verdict' ? undefined : state,
      ...(state === 'Complete' && { pct_complete: 100 }),
      milestone_id: columns.milestone === undefined ? word('section', plain.section) : word('milestone', milestone),
    };
    return { terms, values };
  };
}
