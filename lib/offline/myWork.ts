// What must be on the device for all of My Work to open there.
import { groupBy, without } from '@domain/lists';
import type { ApprovableType, Id } from '@domain/model';
import type { MyGateRead } from '../reads/myGate';
import { ALL_MY_LISTS, detailTypeOf, type MyList, type WorkRow } from '../reads/work';
import { restArgs } from './lists';
import { cacheKey, type Shelf } from './shelf';

/** A read that some rows need. Each row gives a mark, which changes when the read is worth fetching again. */
export type Need = {
  key: string;
  name: ApprovableType | 'my_gate' | 'assertion';
  target: Id;
  program: Id;
  marks: string[];
};

export const restKey = (list: MyList): string => cacheKey('my_list', restArgs({ list }));

export const LIST_KEYS = [cacheKey('my_work', {}), ...ALL_MY_LISTS.map(restKey)];

/** The kept rows of a list, and whether they are all that it has. */
export function keptRows(shelf: Shelf, list: MyList): { rows: WorkRow[]; isWhole: boolean } {
  const first = shelf.get('my_work', {})?.data?.[list];
  const rest = first?.next ? shelf.get('my_list', restArgs({ list }))?.data : undefined;
  const rows = [...(first?.rows ?? []), ...(rest?.rows ?? [])];
  return { rows, isWhole: rows.length === first?.total };
}

const myRows = (shelf: Shelf): WorkRow[] =>
  ALL_MY_LISTS.flatMap((list) => keptRows(shelf, list).rows).sort((a, b) =>
    (a.date ?? '9').localeCompare(b.date ?? '9'),
  );

function need(name: Need['name'], target: Id, program: Id, mark: unknown[]): Need {
  return { key: cacheKey(name, { target }), name, target, program, marks: [mark.join()] };
}

const merged = (needs: Need[]): Need[] =>
  [...groupBy(needs, ({ key }) => key).values()].flatMap((same) =>
    same[0] ? { ...same[0], marks: same.flatMap(({ marks }) => marks) } : [],
  );

function needOf(row: WorkRow): Need {
  const mark = [row.id, row.version, row.status];
  // Rows that release 0.1.0 kept do not name their milestone.
  if (row.kind !== 'assertion' || !row.milestone_id) return need(detailTypeOf(row), row.item_id, row.program_id, mark);
  const { asked_again, changed = false } = row.answer ?? {};
  return need('my_gate', row.milestone_id, row.program_id, [...mark, row.section, asked_again, changed]);
}

/** The screens that the rows open, soonest first. */
export const screensNeeded = (shelf: Shelf): Need[] => merged(myRows(shelf).map(needOf));

/** The kept gates of the listed assertions, each with the top-level assertions that the rows open. */
const keptGates = (shelf: Shelf): { gate: MyGateRead; tops: Id[] }[] =>
  [...groupBy(myRows(shelf), (row) => row.kind === 'assertion' && row.milestone_id)].flatMap(([target, rows]) => {
    const gate = target && shelf.get('my_gate', { target })?.data;
    return gate ? { gate, tops: rows.map(({ item_id }) => item_id) } : [];
  });

/** Whether the kept lists have all their rows, and the kept gates all their listed assertions. */
export const hasNoGaps = (shelf: Shelf): boolean =>
  ALL_MY_LISTS.every((list) => keptRows(shelf, list).isWhole) &&
  keptGates(shelf).every(
    ({ gate, tops }) =>
      without(
        tops,
        gate.assertions.map(({ id }) => id),
      ).length === 0,
  );

/** The evidence of the listed assertions, as far as their gates are kept. */
export const evidenceNeeded = (shelf: Shelf): Need[] =>
  merged(
    keptGates(shelf).flatMap(({ gate, tops }) => {
      const families = groupBy(gate.assertions, ({ id, parent_assertion_id }) => parent_assertion_id ?? id);
      const listed = [...new Set(tops)].flatMap((top) => families.get(top) ?? []);
      return (['deliverable', 'decision'] as const).flatMap((type) => {
        const linked = new Set(listed.flatMap((assertion) => assertion[`linked_${type}_ids`]));
        return gate[`${type}s`].flatMap(({ id, version, status }) =>
          linked.has(id) ? need(type, id, gate.program.id, [id, version, status]) : [],
        );
      });
    }),
  );

export const allNeeded = (shelf: Shelf): Need[] => [...screensNeeded(shelf), ...evidenceNeeded(shelf)];
